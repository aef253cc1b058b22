import type {Ticket} from '../tickets/ticket';
import {
  getInitialStatus,
  type WorkflowStatus,
} from '../workflow/workflowStatus';
import {getClosingStatus} from './merge';
import {assertInWorkflow} from './triageFields';

interface SpamChange {
  fields: Pick<Ticket, 'isSpam' | 'statusIdBeforeSpam' | 'sla'>;
  status: WorkflowStatus;
}

/** Closing completes the response clock, but discarding is no response. */
function reopenResponseClock({sla, closedAt}: Ticket): Ticket['sla'] {
  return sla?.response.completedAt === closedAt
    ? {...sla, response: {...sla.response, completedAt: null}}
    : sla;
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
      fields: {isSpam, statusIdBeforeSpam: ticket.statusId, sla: ticket.sla},
      status: getClosingStatus(statuses, ticket.statusId),
    };
  }
  return {
    fields: {
      isSpam,
      statusIdBeforeSpam: null,
      sla: reopenResponseClock(ticket),
    },
    status:
      statuses.find(({id}) => id === ticket.statusIdBeforeSpam) ??
      getInitialStatus(statuses),
  };
}
