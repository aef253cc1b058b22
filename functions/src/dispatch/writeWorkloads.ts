import {getRecordPath, type Ticket} from '@servitakt/domain';
import {FieldValue} from 'firebase-admin/firestore';
import type {RecordChange} from '../records/buildAuditEntry';
import type {WriteTarget} from '../records/writeChanges';

/** Applies the ticket changes among `changes` to the assignees' workloads. Increments need no read. */
export function writeWorkloads(
  {firestore, transaction, tenantId}: WriteTarget,
  changes: readonly RecordChange[],
): void {
  const deltas = new Map<string, {minutes: number; count: number}>();
  function addTicket(ticket: Ticket | null, sign: 1 | -1): void {
    if (!ticket?.assigneeId || ticket.isClosed) return;
    const {minutes = 0, count = 0} = deltas.get(ticket.assigneeId) ?? {};
    deltas.set(ticket.assigneeId, {
      minutes: minutes + sign * ticket.estimatedMinutes,
      count: count + sign,
    });
  }
  for (const {collection, before, after} of changes) {
    if (collection !== 'tickets') continue;
    addTicket(before as Ticket | null, -1);
    addTicket(after as Ticket | null, 1);
  }

  for (const [id, {minutes, count}] of deltas) {
    if (minutes === 0 && count === 0) continue;
    transaction.set(
      firestore.doc(getRecordPath(tenantId, 'workloads', id)),
      {
        id,
        tenantId,
        openMinutes: FieldValue.increment(minutes),
        openTicketCount: FieldValue.increment(count),
      },
      {merge: true},
    );
  }
}
