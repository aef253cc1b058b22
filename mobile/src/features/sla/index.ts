export {SlaChip} from './components/sla-chip';
export {SlaPanel} from './components/sla-panel';
export {predictResponse} from './predictResponse';
export {SlaSettingsScreen} from './screens/SlaSettingsScreen';
