import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

/** The box alone, for a row that is itself the control. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && (
        <Check size={16} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
}

interface Props {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({label, isChecked, onChange}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}
