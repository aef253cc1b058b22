import {
  getChangedFields,
  type CollectionName,
  type Draft,
  type RecordMetadata,
  type RecordOf,
} from '@servitakt/domain';

/** The expected effect of a queued write on one record. It is shown until the server's result arrives. */
export interface PendingChange {
  collection: CollectionName;
  /** The whole record after the change, for lists that do not contain it yet. */
  record: RecordMetadata;
  /** Null if the record is created. */
  changedFields: object | null;
  isDeleted?: boolean;
}

export function predictCreate<Name extends CollectionName>(
  collection: Name,
  tenantId: string,
  draft: Draft<RecordOf<Name>>,
): PendingChange {
  const now = Date.now();
  return {
    collection,
    record: {...draft, tenantId, createdAt: now, updatedAt: now},
    changedFields: null,
  };
}

export function predictUpdate<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name> & RecordMetadata,
  values: Partial<RecordOf<Name>>,
): PendingChange {
  const changedFields = getChangedFields(record, values);
  return {collection, record: {...record, ...changedFields}, changedFields};
}

export function predictDelete<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name> & RecordMetadata,
): PendingChange {
  return {collection, record, changedFields: {}, isDeleted: true};
}
