import type {Ticket} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Returns the ticket at the end of the chain of merges. It reads nothing if `ticket` is not merged. */
export async function followMerges(
  records: RecordTransaction,
  ticket: Ticket,
): Promise<Ticket> {
  return ticket.mergedIntoId === null
    ? ticket
    : followMerges(records, await records.get('tickets', ticket.mergedIntoId));
}
