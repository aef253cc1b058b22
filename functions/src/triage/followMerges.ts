import type {Ticket} from '@servitakt/domain';
import type {CommandContext} from '../commands/CommandContext';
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

/** Returns the ticket `ticketId`, or its target if it was merged while the command was queued. */
export async function getVisibleMergeTarget(
  context: CommandContext,
  ticketId: string,
): Promise<Ticket> {
  const ticket = await context.getVisible('tickets', ticketId);
  const {id} = await followMerges(context.records, ticket);
  return context.getVisible('tickets', id);
}
