import type {MessageContent, PortalTicket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@app/components/bottom-bar';
import {MessageInput} from '@app/components/message-input';
import {Text} from '@app/components/text';
import {AttachmentList, AttachSheet} from '@app/features/attachments';
import {useToggle} from '@app/hooks/useToggle';
import {usePortalAccount} from '@app/providers/AccountContext';
import {useDraft} from '@app/sync';
import {usePortalCommands} from '../../hooks/usePortalCommands';
import {ReadOnlyNotice} from '../read-only-notice';

type ReplyDraft = Required<MessageContent>;

const EMPTY_DRAFT: ReplyDraft = {body: '', attachments: []};

export function ReplyBar({
  ticket,
  onSent,
}: {
  ticket: PortalTicket;
  onSent: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {isReadOnly} = usePortalAccount().portalTenant;
  const {addMessage} = usePortalCommands();
  const attachSheet = useToggle();
  const [draftJson, setDraftJson] = useDraft(`message:${ticket.id}`);
  const draft = draftJson ? (JSON.parse(draftJson) as ReplyDraft) : EMPTY_DRAFT;
  const {body, attachments} = draft;
  const hasContent = body.trim() !== '' || attachments.length > 0;

  function changeDraft(changes: Partial<ReplyDraft>): void {
    setDraftJson(JSON.stringify({...draft, ...changes}));
  }

  async function sendMessage(): Promise<void> {
    // Clearing first keeps a double tap from sending twice.
    setDraftJson('');
    if (await addMessage(ticket, {body: body.trim(), attachments})) onSent();
    else setDraftJson(draftJson);
  }

  if (isReadOnly)
    return (
      <BottomBar>
        <ReadOnlyNotice />
      </BottomBar>
    );
  return (
    <BottomBar>
      {ticket.isClosed && hasContent && (
        <Text variant="caption" color="secondaryText">
          {t('portal.replyReopens')}
        </Text>
      )}
      <AttachmentList
        attachments={attachments}
        onChange={remaining => changeDraft({attachments: remaining})}
      />
      <MessageInput
        aria-label={t('portal.yourReply')}
        placeholder={t('portal.yourReply')}
        sendLabel={t('tickets.sendReply')}
        value={body}
        canSend={hasContent}
        onChangeText={text => changeDraft({body: text})}
        onAttach={attachSheet.open}
        onSend={() => void sendMessage()}
      />
      {attachSheet.isOpen && (
        <AttachSheet
          attachments={attachments}
          onChange={picked => changeDraft({attachments: picked})}
          onClose={attachSheet.close}
        />
      )}
    </BottomBar>
  );
}
