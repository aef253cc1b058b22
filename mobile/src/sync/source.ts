import {
  getScopeFilters,
  type CollectionName,
  type RecordMetadata,
  type RecordQuery,
  type User,
} from '@servitakt/domain';
import {hashKey} from '@tanstack/react-query';

/** What a listener watches: a scoped query, or one record if `recordId` is set. */
export interface Source<
  Name extends CollectionName = CollectionName,
> extends RecordQuery<Name> {
  recordId?: string;
}

/** The last known result of a source. */
export interface SourceResult {
  rows: RecordMetadata[];
  hasMore: boolean;
  /** Device time of the server snapshot. */
  receivedAt: number;
  /** `stored`: no listener has confirmed the rows yet, or it has ended. */
  status: 'live' | 'stored' | 'forbidden' | 'failed';
}

/** `reader` is needed only for collections whose rules have a scope. */
export function buildRecordSource<Name extends CollectionName>(
  collection: Name,
  id: string,
  reader?: User,
): Source<Name> {
  return {
    collection,
    recordId: id,
    filters: [
      {field: 'id', operator: '==', value: id},
      ...(reader ? getScopeFilters(collection, reader) : []),
    ],
    orderBy: [],
    pageSize: 1,
  };
}

export function getCollectionKey(
  collection: CollectionName,
): readonly unknown[] {
  return ['records', collection];
}

export function getSourceKey(source: Source): readonly unknown[] {
  return [...getCollectionKey(source.collection), source];
}

export function getSourceHash(source: Source): string {
  return hashKey([source]);
}
