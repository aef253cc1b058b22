export {DecisionSheet} from './components/decision-sheet';
export {DispatchIcon} from './components/dispatch-icon';
export {DispatchSettingsScreen} from './screens/DispatchSettingsScreen';
