export {useProblemToasts} from './hooks/useProblemToasts';
export {SyncScreen} from './screens/SyncScreen';
