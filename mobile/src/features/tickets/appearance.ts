import type {Priority, WorkflowStatus} from '@servitakt/domain';
import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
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

export function getStatusAppearance({
  isClosed,
  pausesSla,
  order,
  color,
}: WorkflowStatus): Appearance {
  if (isClosed) return {icon: Check, tone: color};
  if (pausesSla) return {icon: Pause, tone: color};
  return {icon: order === 0 ? Inbox : Play, tone: color};
}
