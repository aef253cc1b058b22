import {
  buildPermittedUsersQuery,
  deriveStatusFields,
  type Ticket,
  type WorkflowStatus,
} from '@servitakt/domain';
import {recordTicketClosure} from '../history/recordCustomerEvent';
import type {NotifyOptions} from '../notifications/notifyUsers';
import {notifyOfTicket} from '../notifications/ticketNotifications';
import type {RecordTransaction} from '../records/RecordTransaction';
import {recordHistory} from './recordHistory';
import {replaceUnavailableAssignee} from './replaceUnavailableAssignee';

/** A closed ticket keeps an assignee who has left or lost its department, so reopening checks them. */
async function reassignReopenedTicket(
  records: RecordTransaction,
  ticket: Ticket,
  options?: NotifyOptions,
): Promise<Ticket> {
  if (ticket.assigneeId === null) return ticket;
  const updated = await replaceUnavailableAssignee(records, ticket, options);
  if (updated.assigneeId !== null) return updated;
  const dispatchers = await records.listAll(
    buildPermittedUsersQuery('assignTickets'),
  );
  const dispatcherIds = dispatchers.map(({id}) => id);
  const event = {kind: 'ticketUnassigned'} as const;
  await notifyOfTicket(records, dispatcherIds, updated, event, options);
  return updated;
}

/**
 * The only writer of a ticket's status: SLA clocks, history and the customer's
 * history follow. The caller checks whether the transition is allowed.
 */
export async function applyTicketStatus(
  records: RecordTransaction,
  ticket: Ticket,
  status: WorkflowStatus,
  options?: NotifyOptions,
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
  if (ticket.isClosed && !status.isClosed)
    return reassignReopenedTicket(records, updated, options);
  return updated;
}
