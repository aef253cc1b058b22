import type {User} from '../organisation/user';
import {canChangeAssignee, isAssignable} from '../tickets/assignment';
import type {Ticket} from '../tickets/ticket';
import {
  isTransitionAllowed,
  type WorkflowStatus,
} from '../workflow/workflowStatus';
import {isInWorkflow} from './triageFields';

/** Whether `ticket` has `status` already or may change to it. */
export function canTakeStatus(
  ticket: Ticket,
  status: WorkflowStatus,
  statuses: readonly WorkflowStatus[],
): boolean {
  if (ticket.statusId === status.id) return true;
  const current = statuses.find(({id}) => id === ticket.statusId);
  return (
    isInWorkflow(ticket) &&
    current !== undefined &&
    isTransitionAllowed(current, status)
  );
}

/** Whether `caller` may give `ticket` to `assignee`, or with null release it. */
export function canTakeAssignee(
  ticket: Ticket,
  assignee: User | null,
  caller: User,
): boolean {
  return (
    canChangeAssignee(caller, ticket.assigneeId, assignee?.id ?? null) &&
    (assignee === null || isAssignable(assignee, ticket.departmentId))
  );
}
