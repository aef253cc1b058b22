import type {Permission} from '@servitakt/domain';
import type {ParseKeys} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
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
];
