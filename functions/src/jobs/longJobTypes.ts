import {refreshTicketScopeSteps} from '../tickets/refreshTicketScope';
import type {JobStep} from './jobStep';

/** Stored jobs refer to these names and to the order of their steps. */
export const stepsByJobType = {
  refreshTicketScope: refreshTicketScopeSteps,
} satisfies Record<string, readonly JobStep[]>;

export type LongJobType = keyof typeof stepsByJobType;
