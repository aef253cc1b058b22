import type {NotificationKind} from '@servitakt/domain';
import type {LucideIcon} from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Reply from 'lucide-react-native/icons/reply';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type {Tone} from '@app/theme';

export const KIND_APPEARANCE: Record<
  NotificationKind,
  {icon: LucideIcon; tone: Tone}
> = {
  ticketAssigned: {icon: UserCheck, tone: 'info'},
  customerReplied: {icon: Reply, tone: 'success'},
  mailBounced: {icon: MailWarning, tone: 'danger'},
  followUpDue: {icon: CalendarClock, tone: 'info'},
  noteAdded: {icon: StickyNote, tone: 'warning'},
  slaBreached: {icon: AlarmClock, tone: 'danger'},
  dispatchFailed: {icon: UserX, tone: 'warning'},
  ticketUnassigned: {icon: UserX, tone: 'warning'},
  trialEnding: {icon: Hourglass, tone: 'progress'},
  trialEnded: {icon: Lock, tone: 'danger'},
  callbackRequested: {icon: PhoneCall, tone: 'warning'},
};
