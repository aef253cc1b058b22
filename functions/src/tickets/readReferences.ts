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

/** Reads and checks the records that `fields` names. `previous` is null for a new ticket. */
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
  const isSameAssignment =
    fields.assigneeId === previousAssigneeId &&
    fields.customerId === previous?.customerId;
  if (assignee && !isSameAssignment) {
    assertRule(
      'assigneeUnavailable',
      isAssignable(assignee, getCustomerScope(customer).departmentId),
    );
  }
  return {customer, contact, category, assignee};
}
