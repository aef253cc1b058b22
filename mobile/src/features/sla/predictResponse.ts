import {applyResponseToSla, type Ticket} from '@servitakt/domain';
import {predictUpdate, type PendingChange} from '@app/sync';

/** Returns the change that a response makes to `ticket`, if its response clock is still open. */
export function predictResponse(ticket: Ticket): PendingChange[] {
  if (ticket.sla?.response.completedAt !== null) return [];
  return [
    predictUpdate('tickets', ticket, applyResponseToSla(ticket, Date.now())),
  ];
}
