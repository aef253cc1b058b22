import {
  matchesFilters,
  parseSearchText,
  type CollectionName,
  type Filter,
  type RecordOf,
  type RecordQuery,
} from '@servitakt/domain';
import {useEffect, useMemo} from 'react';
import {useStableValue} from '@app/hooks/useStableValue';
import {useRecords} from './useRecords';
import type {RecordList} from './useSource';

/** Pages are loaded without scrolling until this many rows match… */
const MIN_MATCH_COUNT = 10;
/** …or this many have been read. */
const MAX_AUTOMATIC_ROW_COUNT = 200;

/**
 * Finds the records that have every word of `text` and pass `localFilters`.
 * Firestore allows one `array-contains` per query, so `buildTokenQuery` gets the
 * longest word, or undefined for a blank text, and the device checks the rest.
 */
export function useSearch<Name extends CollectionName>(
  text: string,
  buildTokenQuery: (token: string | undefined) => RecordQuery<Name> | null,
  localFilters: readonly Filter[] = [],
): RecordList<RecordOf<Name>> {
  const [longestToken, ...otherTokens] = parseSearchText(text).sort(
    (left, right) => right.length - left.length,
  );
  const filters = useStableValue<Filter[]>([
    ...localFilters,
    ...otherTokens.map(value => ({
      field: 'searchTokens',
      operator: 'array-contains' as const,
      value,
    })),
  ]);
  const candidates = useRecords(buildTokenQuery(longestToken));
  const rows = useMemo(
    () => candidates.rows.filter(row => matchesFilters(row, filters)),
    [candidates.rows, filters],
  );

  const needsMore =
    candidates.hasMore &&
    rows.length < MIN_MATCH_COUNT &&
    candidates.rows.length < MAX_AUTOMATIC_ROW_COUNT;
  useEffect(() => {
    if (needsMore) candidates.loadMore();
  }, [needsMore, candidates]);

  return {...candidates, rows};
}
