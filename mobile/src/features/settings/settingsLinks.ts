import type {Permission} from '@servitakt/domain';
import type {ParseKeys} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Gem from 'lucide-react-native/icons/gem';
import Network from 'lucide-react-native/icons/network';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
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
    group: 'company',
    route: 'Plan',
    icon: Gem,
    tone: 'progress',
    titleKey: 'plans.title',
    hintKey: 'plans.settingsHint',
  },
];
