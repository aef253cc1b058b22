import {
  scopeQuery,
  type CollectionName,
  type RecordOf,
  type RecordQuery,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';
import {buildRecordSource} from '../source';
import {useSource, type LoadStatus, type SourceState} from './useSource';

/** The live, paged result of `query` within the user's scope. Null reads nothing. */
export function useRecords<Name extends CollectionName>(
  query: RecordQuery<Name> | null,
): SourceState<RecordOf<Name>> {
  const user = useCurrentUser();
  return useSource(query && scopeQuery(query, user));
}

export interface RecordState<Row> {
  /** Null with status `ready` means that the record does not exist. */
  record: Row | null;
  status: LoadStatus;
  retry: () => void;
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): RecordState<RecordOf<Name>> {
  const user = useCurrentUser();
  const {rows, status, retry} = useSource(
    id === null ? null : buildRecordSource(collection, id, user),
  );
  return {record: rows[0] ?? null, status, retry};
}
