import {buildQuery, ticketQueries} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';
import {replaceUnavailableAssignee} from '../tickets/replaceUnavailableAssignee';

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
    (records, ticket) =>
      replaceUnavailableAssignee(records, ticket, {isBulk: true}),
  ),
];
