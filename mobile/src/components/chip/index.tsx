import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsPendingSync} from '@app/sync';
import {useTheme, type Tone} from '@app/theme';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {styles} from './styles';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the chip a button that opens a picker. */
  action?: {label: string; onPress: () => void};
}

export function Chip({
  label,
  tone = 'neutral',
  icon: Icon,
  action,
}: Props): ReactElement {
  const {background, text} = useTheme().tones[tone];
  const chip = (
    <View style={[styles.chip, {backgroundColor: background}]}>
      {Icon && <Icon size={13} color={text} />}
      <Text
        variant="chip"
        numberOfLines={1}
        style={[styles.label, {color: text}]}>
        {label}
      </Text>
      {action && <ChevronDown size={13} color={text} />}
    </View>
  );
  if (!action) return chip;
  return (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      hitSlop={10}
      style={styles.button}>
      {chip}
    </Touchable>
  );
}

/** Renders nothing unless a write to the record `recordId` is waiting. */
export function PendingSyncChip({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  return useIsPendingSync(recordId) ? (
    <Chip label={t('sync.pending')} tone="warning" icon={CloudUpload} />
  ) : null;
}
