import type {Ticket} from '../tickets/ticket';
import {
  getInitialStatus,
  type WorkflowStatus,
} from '../workflow/workflowStatus';
import {getClosingStatus} from './merge';
import {assertInWorkflow, type TriageFields} from './triageFields';

interface SpamChange {
  fields: Pick<TriageFields, 'isSpam' | 'statusIdBeforeSpam'>;
  status: WorkflowStatus;
}

/** Discarding closes `ticket` from any status. Restoring returns to that status, if it still exists. */
export function getSpamChange(
  ticket: Ticket,
  isSpam: boolean,
  statuses: readonly WorkflowStatus[],
): SpamChange {
  if (isSpam) {
    assertInWorkflow(ticket);
    return {
      fields: {isSpam, statusIdBeforeSpam: ticket.statusId},
      status: getClosingStatus(statuses, ticket.statusId),
    };
  }
  return {
    fields: {isSpam, statusIdBeforeSpam: null},
    status:
      statuses.find(({id}) => id === ticket.statusIdBeforeSpam) ??
      getInitialStatus(statuses),
  };
}
