import {applyResponseToSla, type Ticket} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Call it when a person answers the customer. It writes nothing after the first time. */
export function stopResponseClock(
  records: RecordTransaction,
  ticket: Ticket,
): void {
  records.update('tickets', ticket, applyResponseToSla(ticket, records.now));
}
