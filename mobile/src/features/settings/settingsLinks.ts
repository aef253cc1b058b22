import type {Permission} from '@servitakt/domain';
import type {ParseKeys} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gem from 'lucide-react-native/icons/gem';
import Network from 'lucide-react-native/icons/network';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import UserRound from 'lucide-react-native/icons/user-round';
import Workflow from 'lucide-react-native/icons/workflow';
import type {ParameterlessRoute} from '@app/navigation/routes';
import type {Tone} from '@app/theme';

export const SETTINGS_GROUPS = [
  'personal',
  'team',
  'serviceDesk',
  'company',
] as const;

interface SettingsLink {
  group: (typeof SETTINGS_GROUPS)[number];
  route: ParameterlessRoute;
  icon: LucideIcon;
  tone: Tone;
  titleKey: ParseKeys;
  hintKey: ParseKeys;
  /** Without it, the link is absent. */
  permission?: Permission;
}

export const SETTINGS_LINKS: SettingsLink[] = [
  {
    group: 'personal',
    route: 'Profile',
    icon: UserRound,
    tone: 'info',
    titleKey: 'settings.profile',
    hintKey: 'settings.profileHint',
  },
  {
    group: 'team',
    route: 'Team',
    icon: Users,
    tone: 'success',
    titleKey: 'organisation.team',
    hintKey: 'organisation.teamHint',
    permission: 'manageUsers',
  },
  {
    group: 'team',
    route: 'Departments',
    icon: Network,
    tone: 'progress',
    titleKey: 'organisation.departments',
    hintKey: 'organisation.departmentsHint',
    permission: 'manageDepartments',
  },
  {
    group: 'team',
    route: 'Roles',
    icon: ShieldCheck,
    tone: 'warning',
    titleKey: 'organisation.roles',
    hintKey: 'organisation.rolesHint',
  },
  {
    group: 'personal',
    route: 'NotificationSettings',
    icon: Bell,
    tone: 'warning',
    titleKey: 'notifications.title',
    hintKey: 'notifications.settingsHint',
  },
  {
    group: 'serviceDesk',
    route: 'Workflow',
    icon: Workflow,
    tone: 'info',
    titleKey: 'workflow.title',
    hintKey: 'workflow.settingsHint',
    permission: 'manageWorkflow',
  },
  {
    group: 'serviceDesk',
    route: 'Categories',
    icon: Tags,
    tone: 'progress',
    titleKey: 'workflow.categories',
    hintKey: 'workflow.categoriesHint',
    permission: 'manageWorkflow',
  },
  {
    group: 'serviceDesk',
    route: 'SlaSettings',
    icon: AlarmClock,
    tone: 'danger',
    titleKey: 'sla.title',
    hintKey: 'sla.settingsHint',
    permission: 'manageWorkflow',
  },
  {
    group: 'serviceDesk',
    route: 'DispatchSettings',
    icon: Sparkles,
    tone: 'warning',
    titleKey: 'dispatch.title',
    hintKey: 'dispatch.settingsHint',
    permission: 'manageWorkflow',
  },
  {
    group: 'serviceDesk',
    route: 'RecurringTickets',
    icon: Repeat,
    tone: 'warning',
    titleKey: 'recurring.title',
    hintKey: 'recurring.settingsHint',
    permission: 'manageRecurringTickets',
  },
  {
    group: 'company',
    route: 'Company',
    icon: Building,
    tone: 'success',
    titleKey: 'company.title',
    hintKey: 'company.settingsHint',
    permission: 'manageCompany',
  },
  {
    group: 'company',
    route: 'Holidays',
    icon: CalendarDays,
    tone: 'warning',
    titleKey: 'company.holidays',
    hintKey: 'company.holidaysHint',
    permission: 'manageCompany',
  },
  {
    group: 'company',
    route: 'AuditLog',
    icon: ScrollText,
    tone: 'neutral',
    titleKey: 'audit.title',
    hintKey: 'audit.settingsHint',
    permission: 'readAuditLog',
  },
  {
    group: 'company',
    route: 'Plan',
    icon: Gem,
    tone: 'progress',
    titleKey: 'plans.title',
    hintKey: 'plans.settingsHint',
  },
  {
    group: 'personal',
    route: 'Signature',
    icon: Signature,
    tone: 'progress',
    titleKey: 'records.fields.signature',
    hintKey: 'mail.signatureHint',
  },
  {
    group: 'serviceDesk',
    route: 'Mailboxes',
    icon: Inbox,
    tone: 'info',
    titleKey: 'mail.mailboxes',
    hintKey: 'mail.mailboxesHint',
    permission: 'manageMailboxes',
  },
  {
    group: 'serviceDesk',
    route: 'CannedReplies',
    icon: MessageSquareText,
    tone: 'success',
    titleKey: 'mail.cannedReplies',
    hintKey: 'mail.cannedRepliesHint',
    permission: 'manageCannedReplies',
  },
];
