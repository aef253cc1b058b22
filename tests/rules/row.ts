import type {collectionDefinitions, CollectionName} from '@servitakt/domain';
import type {Actor} from './actors';

export type Access = Pick<
  (typeof collectionDefinitions)[CollectionName],
  | 'readableBy'
  | 'isTopLevel'
  | 'isDepartmentScoped'
  | 'isCustomerScoped'
  | 'hasPortalUsers'
  | 'isOwnerWritable'
  | 'isOwnerUpdatable'
>;

/** One collection in the rules matrix. */
export interface Row {
  /** Returns the document that an actor accesses, with the fields that the rules read. */
  buildDocument: (actor: Pick<Actor, 'tenantId' | 'ownerId'>) => {
    id: string;
    [field: string]: unknown;
  };
  /** A change that passes the collection's field validation. */
  changes: Record<string, unknown>;
  /** Only for a collection that is not in `collectionDefinitions`. */
  access?: Access;
}

export type Rows = Record<string, Row>;

export function buildStoredDocument(row: Row, actor: Actor) {
  const now = new Date();
  return {
    tenantId: actor.tenantId,
    createdAt: now,
    updatedAt: now,
    ...row.buildDocument(actor),
  };
}
