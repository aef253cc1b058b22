import {assertRule} from '../commands/failure';
import type {Ticket} from './ticket';

/** Returns what changes besides the references when `ticket` gets `customerId`. */
export function deriveCustomerChange(
  ticket: Ticket,
  customerId: string | null,
): Pick<Ticket, 'hasFormerCustomer' | 'rating'> {
  if (ticket.customerId === null || ticket.customerId === customerId) return {};
  assertRule('ticketCustomerFixed', ticket.source !== 'portal');
  return {hasFormerCustomer: true, ...(ticket.rating && {rating: null})};
}

/** An entry or attachment that leaves its customer stops being public. One without a customer stays as it is. */
export function isPublicAfterMove(
  record: {customerId: string | null; isPublic: boolean},
  customerId: string | null,
): boolean {
  return (
    record.isPublic &&
    (record.customerId === null || record.customerId === customerId)
  );
}
