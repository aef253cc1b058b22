import type {NotificationKind} from '@servitakt/domain';
import type {LucideIcon} from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Reply from 'lucide-react-native/icons/reply';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {Tone} from '@app/theme';

export const KIND_APPEARANCE: Record<
  NotificationKind,
  {icon: LucideIcon; tone: Tone}
> = {
  ticketAssigned: {icon: UserCheck, tone: 'info'},
  customerReplied: {icon: Reply, tone: 'success'},
  mailBounced: {icon: MailWarning, tone: 'danger'},
  noteAdded: {icon: StickyNote, tone: 'warning'},
  trialEnding: {icon: Hourglass, tone: 'progress'},
  trialEnded: {icon: Lock, tone: 'danger'},
};
