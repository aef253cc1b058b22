import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ListRow} from '../list-row';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

interface Props {
  label: string;
  hint?: string;
  leading?: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  leading,
  isOn,
  isDisabled,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <ListRow
        title={label}
        subtitle={hint}
        leading={leading}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}
