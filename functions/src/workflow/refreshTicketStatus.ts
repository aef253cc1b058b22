import {
  buildQuery,
  getClosingStatus,
  isInWorkflow,
  ticketQueries,
  workflowQueries,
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

/** Reads each listed status again, because a list does not see the transaction's own writes. */
async function listCurrentStatuses(
  records: RecordTransaction,
): Promise<WorkflowStatus[]> {
  const storedStatuses = await records.listAll(
    buildQuery(workflowQueries.statuses),
  );
  const statuses = await Promise.all(
    storedStatuses.map(({id}) => records.find('workflowStatuses', id)),
  );
  return statuses.filter(status => status !== null);
}

/**
 * Applies `isClosed` and `pausesSla` to the tickets of a status, or moves them to
 * the target of a deleted one. Merged and spam tickets stay in a closed status.
 */
export const refreshTicketStatusSteps = [
  defineJobStep(
    statusId => buildQuery(ticketQueries.tickets, {equals: {statusId}}),
    async (records, ticket, statusId) => {
      const status = await resolveStatus(records, statusId);
      const target =
        status.isClosed || isInWorkflow(ticket)
          ? status
          : getClosingStatus(await listCurrentStatuses(records), status.id);
      await applyTicketStatus(records, ticket, target, {isBulk: true});
    },
  ),
];
