import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement, ReactNode} from 'react';
import {useToggle} from '@app/hooks/useToggle';
import {useTheme} from '@app/theme';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {Field} from '.';
import {useStyles} from './styles';

interface Props {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  leading?: ReactNode;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  /** Renders the sheet that the field opens. */
  renderSheet: (close: () => void) => ReactNode;
}

export function PickerField({
  label,
  value,
  placeholder,
  leading,
  hint,
  error,
  isDisabled,
  renderSheet,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const sheet = useToggle();
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        disabled={isDisabled}
        onPress={sheet.open}
        style={[
          styles.control,
          styles.picker,
          error !== undefined && styles.invalid,
        ]}>
        {leading}
        <Text
          color={value ? 'text' : 'secondaryText'}
          numberOfLines={1}
          style={styles.pickerValue}>
          {value ?? placeholder}
        </Text>
        <ChevronDown size={18} color={colors.secondaryText} />
      </Touchable>
      {sheet.isOpen && renderSheet(sheet.close)}
    </Field>
  );
}
