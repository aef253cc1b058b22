import {hasPermission, planDispatch} from '@servitakt/domain';
import {readRecipient} from '../notifications/notifyUsers';
import {
  notifyAssignee,
  notifyOfTicket,
} from '../notifications/ticketNotifications';
import type {RecordTransaction} from '../records/RecordTransaction';
import {recordHistory} from '../tickets/recordHistory';
import {readTeam} from './readTeam';

/**
 * Assigns each ticket to its best candidate and stores the decision in its history.
 * If nobody is eligible, the ticket stays as it is and the dispatchers are notified.
 */
export async function dispatchTickets(
  records: RecordTransaction,
  ticketIds: readonly string[],
): Promise<void> {
  if (ticketIds.length === 0) return;
  const tickets = await Promise.all(
    ticketIds.map(id => records.get('tickets', id)),
  );
  const team = await readTeam(records, tickets);
  const dispatcherIds = team
    .filter(({user}) => hasPermission(user.role, 'assignTickets'))
    .map(({user}) => user.id);
  const plan = planDispatch(tickets, team);
  const assigneeIds = plan.map(({decision}) => decision.candidates[0]?.userId);
  await Promise.all(
    [...new Set(assigneeIds.flatMap(id => id ?? dispatcherIds))].map(id =>
      readRecipient(records, id),
    ),
  );

  for (const [index, {ticket, decision}] of plan.entries()) {
    const [assignee] = decision.candidates;
    // Only a recipient's first ticket of the batch is also announced by mail.
    const options = {isBulk: assigneeIds.indexOf(assignee?.userId) < index};
    const updated = records.update('tickets', ticket, {
      assigneeId: assignee?.userId,
      assigneeName: assignee?.name,
    });
    recordHistory(records, updated, [{type: 'dispatched', decision}]);
    if (!assignee) {
      const event = {kind: 'dispatchFailed'} as const;
      await notifyOfTicket(records, dispatcherIds, updated, event, options);
    } else if (assignee.userId !== ticket.assigneeId) {
      const event = {kind: 'ticketAssigned', authorName: null} as const;
      await notifyAssignee(records, updated, event, options);
    }
  }
}
