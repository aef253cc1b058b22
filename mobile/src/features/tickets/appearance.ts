import type {Priority} from '@servitakt/domain';
import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import type {Tone} from '@app/theme';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const PRIORITY_APPEARANCES: Record<Priority, Appearance> = {
  low: {icon: ArrowDown, tone: 'neutral'},
  normal: {icon: Equal, tone: 'neutral'},
  high: {icon: ArrowUp, tone: 'warning'},
  critical: {icon: Flame, tone: 'danger'},
};
