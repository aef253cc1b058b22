export {useApplyPreferences} from './hooks/usePreferences';
export {SettingsScreen} from './screens/SettingsScreen';
