import {isAssignable, type Ticket} from '@servitakt/domain';
import type {NotifyOptions} from '../notifications/notifyUsers';
import {notifyOfAssignment} from '../notifications/ticketNotifications';
import type {RecordTransaction} from '../records/RecordTransaction';
import {recordHistory} from './recordHistory';

/** If the assignee can no longer work `ticket`, assigns it to their successor, or else unassigns it. */
export async function replaceUnavailableAssignee(
  records: RecordTransaction,
  ticket: Ticket,
  options?: NotifyOptions,
): Promise<Ticket> {
  if (ticket.assigneeId === null) return ticket;
  const user = await records.get('users', ticket.assigneeId);
  if (isAssignable(user, ticket.departmentId)) return ticket;
  const successor = user.successorId
    ? await records.get('users', user.successorId)
    : null;
  const assignee =
    successor && isAssignable(successor, ticket.departmentId)
      ? successor
      : null;
  const assigneeName = assignee?.name ?? null;
  const updated = records.update('tickets', ticket, {
    assigneeId: assignee?.id ?? null,
    assigneeName,
  });
  recordHistory(records, updated, [{type: 'assigneeChanged', assigneeName}]);
  await notifyOfAssignment(records, updated, options);
  return updated;
}
