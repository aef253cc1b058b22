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
  const [customer, contact, assignee] = await Promise.all([
    context.getVisibleOrNull('customers', fields.customerId),
    context.getVisibleOrNull('contacts', fields.contactId),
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
  return {customer, contact, assignee};
}
