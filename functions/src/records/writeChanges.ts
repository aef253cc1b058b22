import {
  collectionDefinitions,
  encodeFields,
  getChangedFields,
  getRecordPath,
  type CollectionName,
} from '@servitakt/domain';
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {selectPrimaryChanges} from '../audit/selectPrimaryChanges';
import {writeWorkloads} from '../dispatch/writeWorkloads';
import {projectChange} from '../portal/projectChange';
import {
  buildAuditEntry,
  type Actor,
  type RecordChange,
} from './buildAuditEntry';

export interface WriteTarget {
  firestore: Firestore;
  transaction: Transaction;
  tenantId: string;
  now: number;
}

interface ChangeOrigin {
  actor: Actor | null;
  cause: string;
}

export function generateId(firestore: Firestore): string {
  return firestore.collection('tenants').doc().id;
}

export function addMetadata(
  {tenantId, now}: WriteTarget,
  draft: object,
): object {
  return {...draft, tenantId, createdAt: now, updatedAt: now};
}

function getReference(
  {firestore, tenantId}: WriteTarget,
  collection: CollectionName,
  id: string,
): DocumentReference {
  return firestore.doc(getRecordPath(tenantId, collection, id));
}

function writeRecord(
  target: WriteTarget,
  {collection, id, before, after}: RecordChange,
): void {
  const {transaction, now} = target;
  const reference = getReference(target, collection, id);
  if (!after) {
    transaction.delete(reference);
  } else if (before) {
    transaction.update(
      reference,
      encodeFields({...getChangedFields(before, after), updatedAt: now}),
    );
  } else {
    transaction.create(reference, encodeFields(after));
  }
}

function writeProjection(target: WriteTarget, change: RecordChange): void {
  const write = projectChange(change);
  if (!write) return;
  const reference = getReference(target, write.collection, change.id);
  if (write.document)
    target.transaction.set(reference, encodeFields(write.document));
  else target.transaction.delete(reference);
}

function writeAuditEntries(
  target: WriteTarget,
  changes: RecordChange[],
  {actor, cause}: ChangeOrigin,
): void {
  const auditedChanges = changes.filter(
    ({collection}) => !collectionDefinitions[collection].isUnaudited,
  );
  const primaryChanges = selectPrimaryChanges(auditedChanges, actor);
  const transactionId = generateId(target.firestore);
  for (const change of auditedChanges) {
    const id = generateId(target.firestore);
    const isDerived = !primaryChanges.includes(change);
    const entry = buildAuditEntry(change, {
      id,
      actor,
      cause,
      transactionId,
      isDerived,
      at: target.now,
    });
    writeRecord(target, {
      collection: 'auditEntries',
      id,
      before: null,
      after: addMetadata(target, entry),
    });
  }
}

/** Writes `changes` and what follows from them: portal projections, workloads and audit entries. */
export function writeChanges(
  target: WriteTarget,
  changes: RecordChange[],
  origin: ChangeOrigin,
): void {
  for (const change of changes) {
    writeRecord(target, change);
    writeProjection(target, change);
  }
  writeWorkloads(target, changes);
  writeAuditEntries(target, changes, origin);
}
