import type {FieldUpdate, Ticket, TicketFields} from '@servitakt/domain';
import type {CommandContext} from '../commands/CommandContext';

/**
 * Returns the ticket's fields after `update` and reports the conflicts. A contact
 * belongs to its customer, so it follows the side whose customer is kept.
 */
export async function mergeTicketUpdate(
  context: CommandContext,
  ticket: Ticket,
  update: FieldUpdate<TicketFields>,
): Promise<Ticket> {
  const {contactId, ...changes} = update.changes;
  const merged = {
    ...ticket,
    ...context.mergeUpdate(ticket, {...update, changes}),
  };
  if (merged.customerId !== ticket.customerId)
    return {...merged, contactId: contactId ?? null};

  const hasCustomerConflict = context.conflicts.some(
    ({field}) => field === 'customerId',
  );
  if (contactId === undefined || hasCustomerConflict) return merged;

  const contact = await context.getVisibleOrNull('contacts', contactId);
  if (contact && contact.customerId !== ticket.customerId) {
    // The ticket's customer has changed since the edit started.
    context.conflicts.push({
      field: 'contactId',
      serverValue: ticket.contactId,
      rejectedValue: contactId,
    });
    return merged;
  }
  return {
    ...merged,
    ...context.mergeUpdate(ticket, {...update, changes: {contactId}}),
  };
}
