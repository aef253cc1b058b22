import {MAX_NAME_LENGTH} from '@servitakt/domain';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@app/components/bottom-bar';
import {Input} from '@app/components/input';
import {Row} from '@app/components/row';
import {Touchable} from '@app/components/touchable';
import {useTheme} from '@app/theme';
import {useStyles} from './styles';

interface Props {
  label: string;
  autoFocus?: boolean;
  /** Resolves to whether the row was added. If not, the text returns to the field. */
  onAdd: (text: string) => Promise<boolean>;
}

/** Adds one row per return key and keeps the keyboard open for the next. */
export function AddBar({label, autoFocus, onAdd}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';

  async function addRow(): Promise<void> {
    if (isBlank) return;
    setText('');
    if (!(await onAdd(text.trim()))) setText(text);
  }

  return (
    <BottomBar>
      <Row>
        <Input
          aria-label={label}
          placeholder={label}
          autoFocus={autoFocus}
          maxLength={MAX_NAME_LENGTH}
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => void addRow()}
          style={styles.input}
        />
        <Touchable
          aria-label={t('tasks.add')}
          disabled={isBlank}
          onPress={() => void addRow()}
          style={styles.button}>
          <Plus size={22} color={colors.onPrimary} />
        </Touchable>
      </Row>
    </BottomBar>
  );
}
