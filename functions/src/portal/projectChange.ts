import {isDeepStrictEqual} from 'node:util';
import {
  projectCallback,
  projectEntry,
  projectTenant,
  projectTicket,
  type CollectionName,
  type RecordMetadata,
  type RecordOf,
} from '@servitakt/domain';
import type {RecordChange} from '../records/buildAuditEntry';

const projectionsBySource = {
  callbacks: {target: 'portalCallbacks', project: projectCallback},
  tenants: {target: 'portalTenants', project: projectTenant},
  ticketEntries: {target: 'portalMessages', project: projectEntry},
  tickets: {target: 'portalTickets', project: projectTicket},
} as const satisfies {
  [Name in CollectionName]?: Projection<RecordOf<Name>>;
};

interface Projection<Source> {
  target: CollectionName;
  project: (source: Source) => object | null;
}

/** Only `projectChange` determines the documents of these collections. */
export type ProjectedCollection =
  (typeof projectionsBySource)[keyof typeof projectionsBySource]['target'];

interface ProjectionWrite {
  collection: CollectionName;
  /** Null deletes the document. */
  document: object | null;
}

/** Returns the write that keeps the portal's copy of a record in step with `change`, or null if the copy stays the same. */
export function projectChange({
  collection,
  before,
  after,
}: RecordChange): ProjectionWrite | null {
  const projection = (
    projectionsBySource as Partial<Record<CollectionName, Projection<object>>>
  )[collection];
  if (!projection) return null;
  const previousFields = before && projection.project(before);
  const fields = after && projection.project(after);
  if (isDeepStrictEqual(previousFields, fields)) return null;
  if (!fields) return {collection: projection.target, document: null};
  const {tenantId, createdAt, updatedAt} = after as RecordMetadata;
  return {
    collection: projection.target,
    document: {...fields, tenantId, createdAt, updatedAt},
  };
}
