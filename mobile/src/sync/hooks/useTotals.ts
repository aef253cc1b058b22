import {getFieldValue, scopeQuery, type RecordQuery} from '@servitakt/domain';
import {useQuery} from '@tanstack/react-query';
import {useCurrentUser} from '@app/providers/AccountContext';
import {getAggregatesKey} from '../SyncClient';
import {useSyncClient} from '../SyncContext';
import {useIsOnline} from './useQueueState';
import {useRecords} from './useRecords';

const AGGREGATE_RETENTION_MS = 10 * 60_000;

export interface Totals {
  count: number;
  /** The total of the query's `sumField`. */
  sum: number;
  /** More records exist than were counted, because the server's totals are unavailable. */
  isPartial: boolean;
}

function addUpRows(
  rows: readonly object[],
  {sumField}: RecordQuery,
): Omit<Totals, 'isPartial'> {
  const sum = sumField
    ? rows.reduce(
        (total, row) => total + Number(getFieldValue(row, sumField)),
        0,
      )
    : 0;
  return {count: rows.length, sum};
}

/**
 * Counts and sums all matches of `query`, queued writes included. It shares the
 * listener of a list with the same query, and asks for an aggregate only if
 * that list is incomplete. Returns null while nothing is known.
 */
export function useTotals(query: RecordQuery | null): Totals | null {
  const {records} = useSyncClient();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const {rows, serverRows, hasMore, status} = useRecords(query);
  const scopedQuery = query && scopeQuery(query, user);
  const {data: aggregate} = useQuery({
    queryKey: scopedQuery
      ? [...getAggregatesKey(scopedQuery.collection), scopedQuery]
      : ['none', 'aggregate'],
    queryFn: () => scopedQuery && records.fetchAggregate(scopedQuery),
    enabled: hasMore && isOnline,
    gcTime: AGGREGATE_RETENTION_MS,
  });

  if (!query || status !== 'ready') return null;
  const visible = addUpRows(rows, query);
  if (!hasMore || !aggregate) return {...visible, isPartial: hasMore};
  const loaded = addUpRows(serverRows, query);
  return {
    count: aggregate.count + visible.count - loaded.count,
    sum: aggregate.sum + visible.sum - loaded.sum,
    isPartial: false,
  };
}

export function formatCount(
  totals: Pick<Totals, 'count' | 'isPartial'> | null,
): string {
  if (!totals) return '–';
  return totals.isPartial ? `${totals.count}+` : String(totals.count);
}
