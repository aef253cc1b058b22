import {
  buildQuery,
  getResumedStatus,
  workflowQueries,
  type Ticket,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';
import {applyTicketStatus} from './applyTicketStatus';

/** Returns a closed or paused ticket to the team after its customer has replied. The result may have another assignee. */
export async function resumeTicket(
  records: RecordTransaction,
  ticket: Ticket,
): Promise<Ticket> {
  const current = await records.get('workflowStatuses', ticket.statusId);
  if (!current.isClosed && !current.pausesSla) return ticket;
  const statuses = await records.listAll(buildQuery(workflowQueries.statuses));
  return applyTicketStatus(
    records,
    ticket,
    getResumedStatus(statuses, current),
  );
}
