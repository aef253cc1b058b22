import type {WorkflowStatus} from '@servitakt/domain';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type {Tone} from '@app/theme';

export function getStatusAppearance({
  isClosed,
  pausesSla,
  order,
  color,
}: WorkflowStatus): {icon: LucideIcon; tone: Tone} {
  if (isClosed) return {icon: Check, tone: color};
  if (pausesSla) return {icon: Pause, tone: color};
  return {icon: order === 0 ? Inbox : Play, tone: color};
}
