import {
  buildQuery,
  ticketQueries,
  type WorkflowStatus,
} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';
import type {RecordTransaction} from '../records/RecordTransaction';
import {applyTicketStatus} from '../tickets/applyTicketStatus';

/** Follows the redirects of deleted statuses, because a target may have been deleted too. */
async function resolveStatus(
  records: RecordTransaction,
  statusId: string,
): Promise<WorkflowStatus> {
  const status = await records.find('workflowStatuses', statusId);
  if (status) return status;
  const {targetStatusId} = await records.get('statusRedirects', statusId);
  return resolveStatus(records, targetStatusId);
}

/** Applies `isClosed` and `pausesSla` to the tickets of a status, or moves them to the target of a deleted one. */
export const refreshTicketStatusSteps = [
  defineJobStep(
    statusId => buildQuery(ticketQueries.tickets, {equals: {statusId}}),
    async (records, ticket, statusId) => {
      const status = await resolveStatus(records, statusId);
      await applyTicketStatus(records, ticket, status);
    },
  ),
];
