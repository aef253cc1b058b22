import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme, type Tone} from '@app/theme';
import {useStyles} from './styles';

interface Props {
  label: string;
  /** From 0 to 1. Larger values fill the bar. */
  fraction: number;
  /** Gold by default. */
  tone?: Tone;
}

export function ProgressBar({label, fraction, tone}: Props): ReactElement {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: tone ? tones[tone].solid : colors.accent,
          },
        ]}
      />
    </View>
  );
}
