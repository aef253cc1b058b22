import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {selectIsOnline} from '../connection';
import {isPending, type QueueEntry} from '../queueEntry';
import {useSyncClient} from '../SyncContext';

/** Online, a write that is confirmed within this time shows no "pending sync" mark. */
const PENDING_MARK_DELAY_MS = 1000;

export function useIsOnline(): boolean {
  return useStore(useSyncClient().connection, selectIsOnline);
}

export function useQueueEntries(): readonly QueueEntry[] {
  return useStore(useSyncClient().queue.store, ({entries}) => entries);
}

/** Whether to mark the record `recordId` as "pending sync". */
export function useIsPendingSync(recordId: string): boolean {
  const isOnline = useIsOnline();
  const entryId = useStore(
    useSyncClient().queue.store,
    ({entries}) =>
      entries.find(
        entry =>
          isPending(entry) &&
          entry.changes.some(({record}) => record.id === recordId),
      )?.id,
  );
  const [delayedEntryId, setDelayedEntryId] = useState<string>();

  useEffect(() => {
    if (!entryId) return;
    const timer = setTimeout(
      () => setDelayedEntryId(entryId),
      PENDING_MARK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [entryId]);

  return entryId !== undefined && (!isOnline || delayedEntryId === entryId);
}
