import {
  buildHistoryEntry,
  type Ticket,
  type TicketEvent,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

export function recordHistory(
  records: RecordTransaction,
  ticket: Ticket,
  events: TicketEvent[],
): void {
  if (events.length === 0) return;
  records.create(
    'ticketEntries',
    buildHistoryEntry(
      {id: records.generateOrderedId(), ticket, author: records.actor},
      events,
    ),
  );
}
