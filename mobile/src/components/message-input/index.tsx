import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {IconButton} from '../icon-button';
import {Input, type InputProps} from '../input';
import {Row} from '../row';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

interface Props extends InputProps {
  sendLabel: string;
  canSend: boolean;
  /** Gives the row the colours and the lock of an internal note. */
  isNote?: boolean;
  leading?: ReactNode;
  onAttach: () => void;
  onSend: () => void;
}

/** A growing text field with an attach button and a send button. */
export function MessageInput({
  sendLabel,
  canSend,
  isNote = false,
  leading,
  onAttach,
  onSend,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  return (
    <Row style={styles.row}>
      {leading}
      <View style={[styles.field, isNote && styles.noteSurface]}>
        <Input multiline {...inputProps} style={styles.input} />
        <IconButton
          icon={Camera}
          label={t('attachments.attach')}
          color="secondaryText"
          onPress={onAttach}
        />
      </View>
      <Touchable
        aria-label={sendLabel}
        disabled={!canSend}
        onPress={onSend}
        style={[styles.sendButton, isNote && styles.noteButton]}>
        {isNote ? (
          <Lock size={20} color={tones.warning.text} />
        ) : (
          <SendHorizontal size={20} color={colors.onPrimary} />
        )}
      </Touchable>
    </Row>
  );
}
