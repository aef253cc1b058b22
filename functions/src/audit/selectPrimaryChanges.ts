import {collectionDefinitions, getFieldValue} from '@servitakt/domain';
import type {Actor, RecordChange} from '../records/buildAuditEntry';

function isReadableByClients({collection}: RecordChange): boolean {
  return collectionDefinitions[collection].readableBy !== 'server';
}

/** A record that belongs to a ticket counts as part of that ticket. */
function getSubjectId({id, before, after}: RecordChange): unknown {
  return getFieldValue(after ?? before ?? {}, 'ticketId') ?? id;
}

/**
 * Returns the changes of one transaction that the audit log lists by default:
 * the first change of a user's action, or the first of each subject of a job
 * without `actor`. The other changes are derived from these.
 */
export function selectPrimaryChanges(
  changes: readonly RecordChange[],
  actor: Actor | null,
): RecordChange[] {
  const directChanges = changes.filter(
    ({collection, isDerived}) =>
      !isDerived && !collectionDefinitions[collection].isAuditDetail,
  );
  const readableChanges = directChanges.filter(isReadableByClients);
  if (actor) return [...readableChanges, ...directChanges].slice(0, 1);
  const subjectIds = readableChanges.map(getSubjectId);
  return readableChanges.filter(
    (change, index) => subjectIds.indexOf(getSubjectId(change)) === index,
  );
}
