export {useApplyPreferences} from './hooks/usePreferences';
export {ProfileScreen} from './screens/ProfileScreen';
export {SettingsScreen} from './screens/SettingsScreen';
