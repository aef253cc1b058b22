import type {CollectionName, RecordMetadata, RecordOf} from '@servitakt/domain';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useStableValue} from '@app/hooks/useStableValue';
import {createsRecord, isPending, isQueued} from '../queueEntry';
import {applyPendingChanges, estimateRows} from '../resolveRows';
import {getSourceKey, type Source, type SourceResult} from '../source';
import {useSyncClient} from '../SyncContext';
import {useIsOnline} from './useQueueState';

/** `offline` means that the device holds nothing for this source and cannot fetch it. */
export type LoadStatus =
  'loading' | 'ready' | 'offline' | 'forbidden' | 'failed';

export interface RecordList<Row> {
  /** The server's rows with the queued writes applied. */
  rows: Row[];
  status: LoadStatus;
  hasMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

export interface SourceState<Row> extends RecordList<Row> {
  /** The rows without the queued writes. */
  serverRows: Row[];
  isLive: boolean;
}

const NO_ROWS: RecordMetadata[] = [];

function getLoadStatus(
  result: SourceResult | undefined,
  hasRows: boolean,
  isOnline: boolean,
): LoadStatus {
  if (result?.status === 'forbidden') return 'forbidden';
  if (hasRows) return 'ready';
  if (result) return result.status === 'failed' ? 'failed' : 'ready';
  return isOnline ? 'loading' : 'offline';
}

/** Watches `requestedSource`. Null watches nothing and yields no rows. */
export function useSource<Name extends CollectionName>(
  requestedSource: Source<Name> | null,
): SourceState<RecordOf<Name>> {
  const {sources, cache, queue} = useSyncClient();
  const source = useStableValue(requestedSource);
  const isOnline = useIsOnline();

  // A record whose creation is still queued does not exist on the server, so there is nothing to watch.
  const isUnsent = useStore(queue.store, ({entries}) =>
    entries.some(
      entry => isQueued(entry) && createsRecord(entry, source?.recordId),
    ),
  );
  useEffect(
    () => (source && !isUnsent ? sources.subscribe(source) : undefined),
    [sources, source, isUnsent],
  );
  const {data: result} = useQuery<SourceResult>({
    queryKey: source ? getSourceKey(source) : ['none'],
    queryFn: skipToken,
  });
  const changes = useStore(
    queue.store,
    useShallow(({entries}) =>
      entries
        .filter(isPending)
        .flatMap(entry => entry.changes)
        .filter(({collection}) => collection === source?.collection),
    ),
  );

  return useMemo(() => {
    const isLive = result?.status === 'live';
    let serverRows = NO_ROWS;
    let rows = NO_ROWS;
    if (source && result?.status !== 'forbidden') {
      serverRows = isLive
        ? result.rows
        : estimateRows(source, result, cache.listResults(source.collection));
      rows = applyPendingChanges(source, serverRows, changes);
    }
    return {
      rows: rows as RecordOf<Name>[],
      serverRows: serverRows as RecordOf<Name>[],
      isLive,
      status: source
        ? getLoadStatus(result, rows.length > 0, isOnline)
        : 'ready',
      hasMore: result?.hasMore ?? false,
      loadMore: () => {
        if (source) sources.loadNextPage(source);
      },
      retry: () => {
        if (source) sources.restart(source);
      },
    };
  }, [source, result, changes, isOnline, cache, sources]);
}
