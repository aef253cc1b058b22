import {
  assertRule,
  canChangeAssignee,
  FailureError,
  getCustomerScope,
  isAssignable,
  type TicketFields,
  type TicketReferences,
} from '@servitakt/domain';
import type {CommandContext} from '../commands/CommandContext';

/**
 * Reads and checks the records that `fields` names. `previous` is null for a new ticket.
 * An unchanged assignee who cannot work for a new customer is released.
 */
export async function readReferences(
  context: CommandContext,
  fields: TicketFields,
  previous: TicketFields | null,
): Promise<TicketReferences> {
  const previousAssigneeId = previous?.assigneeId ?? null;
  if (
    !canChangeAssignee(context.caller, previousAssigneeId, fields.assigneeId)
  ) {
    throw new FailureError({kind: 'permissionDenied'});
  }
  const [customer, contact, category, assignee] = await Promise.all([
    context.getVisibleOrNull('customers', fields.customerId),
    context.getVisibleOrNull('contacts', fields.contactId),
    // A category that was deleted while the command was queued must not reject the ticket.
    fields.categoryId
      ? context.records.find('ticketCategories', fields.categoryId)
      : null,
    context.getVisibleOrNull('users', fields.assigneeId),
  ]);
  const references = {customer, contact, category, assignee};
  if (
    !assignee ||
    isAssignable(assignee, getCustomerScope(customer).departmentId)
  )
    return references;
  assertRule('assigneeUnavailable', assignee.id === previousAssigneeId);
  return fields.customerId === previous?.customerId
    ? references
    : {...references, assignee: null};
}
