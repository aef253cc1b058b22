import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement, ReactNode} from 'react';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useTheme, type Tone} from '@app/theme';
import {useStyles} from './styles';

interface Props {
  icon: LucideIcon;
  label: ReactNode;
  time: string;
  tone?: Tone;
  /** Shows that tapping the header opens more. */
  hasDetails?: boolean;
}

export function EntryHeader({
  icon: Icon,
  label,
  time,
  tone = 'neutral',
  hasDetails = false,
}: Props): ReactElement {
  const styles = useStyles();
  const color = useTheme().tones[tone].text;
  return (
    <Row style={styles.header}>
      <Icon size={15} color={color} style={styles.headerIcon} />
      <Text variant="caption" style={[styles.headerLabel, {color}]}>
        {label}
      </Text>
      <Text variant="caption" style={{color}}>
        {time}
      </Text>
      {hasDetails && (
        <ChevronDown size={15} color={color} style={styles.headerIcon} />
      )}
    </Row>
  );
}
