import type {Ticket} from '@servitakt/domain';
import Lock from 'lucide-react-native/icons/lock';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@app/components/bottom-bar';
import {Input} from '@app/components/input';
import {Row} from '@app/components/row';
import {Touchable} from '@app/components/touchable';
import {useDraft} from '@app/sync';
import {useTheme} from '@app/theme';
import {useTicketCommands} from '../../hooks/useTicketCommands';
import {useStyles} from './styles';

export function NoteComposer({
  ticket,
  onAdded,
}: {
  ticket: Ticket;
  onAdded: () => void;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const {addNote} = useTicketCommands();
  const [text, setText] = useDraft(`note:${ticket.id}`);

  async function sendNote(): Promise<void> {
    // Clearing first keeps a double tap from sending the note twice.
    setText('');
    if (await addNote(ticket, text.trim())) onAdded();
    else setText(text);
  }

  return (
    <BottomBar>
      <Row style={styles.row}>
        <Row style={styles.field}>
          <Lock size={16} color={tones.warning.text} />
          <Input
            multiline
            aria-label={t('tickets.internalNote')}
            placeholder={t('tickets.internalNote')}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </Row>
        <Touchable
          aria-label={t('tickets.addNote')}
          disabled={text.trim() === ''}
          onPress={() => void sendNote()}
          style={styles.sendButton}>
          <SendHorizontal size={20} color={colors.onPrimary} />
        </Touchable>
      </Row>
    </BottomBar>
  );
}
