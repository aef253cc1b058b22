import {
  collectionDefinitions,
  getChangedFields,
  getFieldValue,
  pickFields,
  type AuditEntry,
  type CollectionName,
  type Draft,
} from '@servitakt/domain';

/** Bookkeeping fields and fields that are computed from audited ones. */
const UNAUDITED_FIELDS = [
  'id',
  'tenantId',
  'createdAt',
  'updatedAt',
  'searchTokens',
  'sortName',
  'priorityRank',
  'slaRiskAt',
  'slaAlertAt',
  'events',
];

const LABEL_FIELDS = ['title', 'name', 'subject', 'email', 'text'];

export interface RecordChange {
  collection: CollectionName;
  id: string;
  /** Null if the record is created. */
  before: object | null;
  /** Null if the record is deleted. */
  after: object | null;
  /** Made by a step of a long job. */
  isDerived?: boolean;
}

export interface Actor {
  id: string;
  name: string;
}

interface AuditOrigin {
  id: string;
  actor: Actor | null;
  cause: string;
  transactionId: string;
  isDerived: boolean;
  at: number;
}

function getAction({before, after}: RecordChange): AuditEntry['action'] {
  if (!before) return 'create';
  return after ? 'update' : 'delete';
}

export function buildAuditEntry(
  change: RecordChange,
  {id, actor, cause, transactionId, isDerived, at}: AuditOrigin,
): Draft<AuditEntry> {
  const {collection, before, after} = change;
  const {isSecret} = collectionDefinitions[collection];
  const record = after ?? before ?? {};
  const fields = Object.keys(
    before && after ? getChangedFields(before, after) : record,
  ).filter(field => !UNAUDITED_FIELDS.includes(field));
  const label = LABEL_FIELDS.map(field => getFieldValue(record, field)).find(
    value => typeof value === 'string',
  );
  return {
    id,
    userId: actor?.id ?? null,
    userName: actor?.name ?? null,
    cause,
    transactionId,
    isDerived,
    entity: collection,
    entityId: change.id,
    entityLabel: isSecret ? null : (label ?? null),
    action: getAction(change),
    before: before && !isSecret ? pickFields(before, fields) : null,
    after: after && !isSecret ? pickFields(after, fields) : null,
    at,
  };
}
