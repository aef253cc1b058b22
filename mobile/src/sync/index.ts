export {useDraft} from './hooks/useDraft';
export {
  useIsOnline,
  useIsPendingSync,
  useQueueEntries,
} from './hooks/useQueueState';
export {useOnlineCommand} from './hooks/useOnlineCommand';
export {useRecord, useRecords} from './hooks/useRecords';
export {useSearch} from './hooks/useSearch';
export type {LoadStatus, RecordList} from './hooks/useSource';
export {useSubmit, type Prediction} from './hooks/useSubmit';
export {formatCount, useTotals} from './hooks/useTotals';
export {
  predictCreate,
  predictDelete,
  predictUpdate,
  type PendingChange,
} from './pendingChange';
