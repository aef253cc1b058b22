import {callbackEventStep} from '../callbacks/jobSteps';
import {
  refreshContactNameSteps,
  refreshCustomerNameSteps,
  refreshCustomerScopeSteps,
} from '../customers/refreshCustomerCopies';
import {ticketEventTitleStep} from '../history/eventSteps';
import {refreshTicketCategorySteps} from '../categories/refreshTicketCategory';
import {
  reassignTicketsSteps,
  refreshAssigneeNameSteps,
} from '../organisation/assigneeJobs';
import {refreshTicketScopeSteps} from '../tickets/refreshTicketScope';
import {moveMergedRecordsSteps} from '../triage/moveMergedRecords';
import {refreshTicketStatusSteps} from '../workflow/refreshTicketStatus';
import type {JobStep} from './jobStep';

/** Stored jobs refer to these names and to the order of their steps. */
export const stepsByJobType = {
  moveMergedRecords: moveMergedRecordsSteps,
  refreshCallbackEvent: [callbackEventStep],
  refreshContactName: refreshContactNameSteps,
  refreshCustomerName: refreshCustomerNameSteps,
  refreshCustomerScope: refreshCustomerScopeSteps,
  refreshTicketTitle: [ticketEventTitleStep],
  refreshTicketCategory: refreshTicketCategorySteps,
  reassignTickets: reassignTicketsSteps,
  refreshAssigneeName: refreshAssigneeNameSteps,
  refreshTicketScope: refreshTicketScopeSteps,
  refreshTicketStatus: refreshTicketStatusSteps,
} satisfies Record<string, readonly JobStep[]>;

export type LongJobType = keyof typeof stepsByJobType;
