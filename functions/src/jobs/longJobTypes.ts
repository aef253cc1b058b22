import {
  refreshContactNameSteps,
  refreshCustomerNameSteps,
  refreshCustomerScopeSteps,
} from '../customers/refreshCustomerCopies';
import {ticketEventTitleStep} from '../history/eventSteps';
import {refreshTicketScopeSteps} from '../tickets/refreshTicketScope';
import type {JobStep} from './jobStep';

/** Stored jobs refer to these names and to the order of their steps. */
export const stepsByJobType = {
  refreshContactName: refreshContactNameSteps,
  refreshCustomerName: refreshCustomerNameSteps,
  refreshCustomerScope: refreshCustomerScopeSteps,
  refreshTicketScope: refreshTicketScopeSteps,
  refreshTicketTitle: [ticketEventTitleStep],
} satisfies Record<string, readonly JobStep[]>;

export type LongJobType = keyof typeof stepsByJobType;
