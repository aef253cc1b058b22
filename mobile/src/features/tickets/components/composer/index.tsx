import type {Ticket} from '@servitakt/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomBar} from '@app/components/bottom-bar';
import {IconButton} from '@app/components/icon-button';
import {MessageInput} from '@app/components/message-input';
import {Row} from '@app/components/row';
import {AttachmentList, AttachSheet} from '@app/features/attachments';
import {CannedReplyPickerSheet} from '@app/features/mail';
import {useToggle} from '@app/hooks/useToggle';
import {useComposer} from '../../hooks/useComposer';
import {Audience, MissingMailboxNotice} from './Audience';
import {ModeButton} from './ModeButton';
import {useStyles} from './styles';

const TEXT_KEYS = {
  reply: {
    field: 'tickets.replyToCustomer',
    placeholder: 'tickets.message',
    send: 'tickets.sendReply',
  },
  note: {
    field: 'tickets.internalNote',
    placeholder: 'tickets.internalNote',
    send: 'tickets.addNote',
  },
} as const;

/** One row at rest. While the user writes, a second row says who will read the message. */
export function Composer({
  ticket,
  onSent,
}: {
  ticket: Ticket;
  onSent: () => void;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const composer = useComposer(ticket);
  const {mode, body, attachments, obstacle, hasContent, changeDraft} = composer;
  const [isStarted, setIsStarted] = useState(false);
  const attachSheet = useToggle();
  const cannedReplySheet = useToggle();
  const isNote = mode === 'note';
  const isExpanded = isStarted || hasContent || obstacle !== null;
  const textKeys = TEXT_KEYS[mode];
  const modeButton = (
    <ModeButton
      mode={mode}
      onChange={nextMode => changeDraft({mode: nextMode})}
    />
  );

  async function sendMessage(): Promise<void> {
    if (await composer.sendMessage()) onSent();
  }

  return (
    <BottomBar>
      <View style={styles.composer}>
        {obstacle === 'noMailbox' && <MissingMailboxNotice />}
        {isExpanded && (
          <Row>
            {modeButton}
            <Audience composer={composer} />
            <IconButton
              icon={MessageSquareText}
              label={t('tickets.insertCannedReply')}
              color="secondaryText"
              onPress={cannedReplySheet.open}
            />
          </Row>
        )}
        <AttachmentList
          attachments={attachments}
          onChange={remaining => changeDraft({attachments: remaining})}
        />
        <MessageInput
          aria-label={t(textKeys.field)}
          placeholder={t(textKeys.placeholder)}
          sendLabel={t(textKeys.send)}
          value={body}
          isNote={isNote}
          canSend={hasContent && obstacle === null}
          leading={!isExpanded && modeButton}
          onChangeText={text => changeDraft({body: text})}
          onFocus={() => setIsStarted(true)}
          onAttach={attachSheet.open}
          onSend={() => void sendMessage()}
        />
      </View>
      {attachSheet.isOpen && (
        <AttachSheet
          attachments={attachments}
          onChange={picked => changeDraft({attachments: picked})}
          onClose={attachSheet.close}
        />
      )}
      {cannedReplySheet.isOpen && (
        <CannedReplyPickerSheet
          onSelect={text =>
            changeDraft({body: `${body.trimEnd()}\n\n${text}`.trim()})
          }
          onClose={cannedReplySheet.close}
        />
      )}
    </BottomBar>
  );
}
