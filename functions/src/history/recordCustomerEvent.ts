import type {
  CustomerEventDetails,
  CustomerScope,
  Ticket,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

interface EventSubject extends CustomerScope {
  id: string;
  title: string;
  /** Set if the record takes its customer from a ticket. */
  ticketId?: string | null;
}

/** Adds a row about `subject` to its customer's history. It reads nothing. */
export function recordCustomerEvent(
  records: RecordTransaction,
  {id, title, customerId, departmentId, ticketId = null}: EventSubject,
  details: CustomerEventDetails,
): void {
  records.create('customerEvents', {
    id: records.generateId(),
    customerId,
    departmentId,
    subjectId: id,
    title,
    ticketId,
    actorName: records.actor?.name ?? null,
    details,
  });
}

export function recordTicketCreation(
  records: RecordTransaction,
  ticket: Ticket,
): void {
  recordCustomerEvent(
    records,
    {...ticket, ticketId: ticket.id},
    {type: 'ticketCreated', ticketNumber: ticket.number, source: ticket.source},
  );
}

export function recordTicketClosure(
  records: RecordTransaction,
  ticket: Ticket,
): void {
  recordCustomerEvent(
    records,
    {...ticket, ticketId: ticket.id},
    {type: 'ticketClosed', ticketNumber: ticket.number},
  );
}
