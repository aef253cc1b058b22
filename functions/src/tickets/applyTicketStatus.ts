import {
  deriveStatusFields,
  type Ticket,
  type WorkflowStatus,
} from '@servitakt/domain';
import {recordTicketClosure} from '../history/recordCustomerEvent';
import type {RecordTransaction} from '../records/RecordTransaction';
import {recordHistory} from './recordHistory';

/**
 * The only writer of a ticket's status: SLA clocks, history and the customer's
 * history follow. The caller checks whether the transition is allowed.
 */
export async function applyTicketStatus(
  records: RecordTransaction,
  ticket: Ticket,
  status: WorkflowStatus,
): Promise<Ticket> {
  const tenant = await records.get('tenants', records.tenantId);
  const updated = records.update(
    'tickets',
    ticket,
    deriveStatusFields(ticket, status, {tenant, now: records.now}),
  );
  if (status.id !== ticket.statusId) {
    recordHistory(records, updated, [
      {type: 'statusChanged', statusName: status.name},
    ]);
  }
  if (status.isClosed && !ticket.isClosed)
    recordTicketClosure(records, updated);
  return updated;
}
