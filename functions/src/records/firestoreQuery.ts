import {
  decodeValue,
  encodeValue,
  getCollectionPath,
  type CollectionName,
  type RecordOf,
  type RecordQuery,
} from '@servitakt/domain';
import type {
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

/** The `tenantId` of a query over a top-level collection, whose path has none. */
export const ALL_TENANTS = '';

/** Translates the filters and the order of `query`. The caller sets the limit. */
export function buildFirestoreQuery(
  firestore: Firestore,
  tenantId: string,
  query: RecordQuery,
): Query {
  let firestoreQuery: Query = firestore.collection(
    getCollectionPath(tenantId, query.collection),
  );
  for (const {field, operator, value} of query.filters) {
    firestoreQuery = firestoreQuery.where(
      field,
      operator,
      encodeValue(field, value),
    );
  }
  for (const {field, direction} of query.orderBy) {
    firestoreQuery = firestoreQuery.orderBy(field, direction);
  }
  return firestoreQuery;
}

export function decodeRecord<Name extends CollectionName>(
  snapshot: DocumentSnapshot,
): RecordOf<Name> {
  return decodeValue(snapshot.data()) as RecordOf<Name>;
}

/** Returns one page of a top-level collection, outside a transaction. */
export async function listPageOfAllTenants<Name extends CollectionName>(
  firestore: Firestore,
  query: RecordQuery<Name>,
): Promise<RecordOf<Name>[]> {
  const {docs} = await buildFirestoreQuery(firestore, ALL_TENANTS, query)
    .limit(query.pageSize)
    .get();
  return docs.map(snapshot => decodeRecord<Name>(snapshot));
}
