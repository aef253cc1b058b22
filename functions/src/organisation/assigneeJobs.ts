import {buildQuery, isAssignable, ticketQueries} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';
import {notifyOfAssignment} from '../notifications/ticketNotifications';
import {recordHistory} from '../tickets/recordHistory';

/** Copies a user's name to the tickets that are assigned to them. */
export const refreshAssigneeNameSteps = [
  defineJobStep(
    assigneeId => buildQuery(ticketQueries.tickets, {equals: {assigneeId}}),
    async (records, ticket, userId) => {
      const {name} = await records.get('users', userId);
      records.update('tickets', ticket, {assigneeName: name});
    },
  ),
];

/** Hands each open ticket that a user can no longer work to their successor, or else unassigns it. */
export const reassignTicketsSteps = [
  defineJobStep(
    assigneeId =>
      buildQuery(ticketQueries.tickets, {
        equals: {assigneeId, isClosed: false},
      }),
    async (records, ticket, userId) => {
      const user = await records.get('users', userId);
      if (isAssignable(user, ticket.departmentId)) return;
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
      recordHistory(records, updated, [
        {type: 'assigneeChanged', assigneeName},
      ]);
      await notifyOfAssignment(records, updated, {isBulk: true});
    },
  ),
];
