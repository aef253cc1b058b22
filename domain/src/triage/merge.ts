import {assertRule, FailureError} from '../commands/failure';
import type {Ticket} from '../tickets/ticket';
import type {WorkflowStatus} from '../workflow/workflowStatus';
import {assertInWorkflow} from './triageFields';

type Requester = Pick<Ticket, 'customerId' | 'requesterEmail'>;

/** Without a customer, only the sender's address shows that two tickets belong together. */
export function hasSameCustomer(left: Requester, right: Requester): boolean {
  return (
    left.customerId === right.customerId &&
    (left.customerId !== null || left.requesterEmail === right.requesterEmail)
  );
}

export function assertMergeAllowed(source: Ticket, target: Ticket): void {
  assertInWorkflow(source);
  assertRule('mergeAcrossCustomers', hasSameCustomer(source, target));
  assertRule(
    'mergeTargetUnavailable',
    target.id !== source.id && !target.isClosed,
  );
}

/** Returns the status of a merged or discarded ticket: `statusId` if it is closed, else the first closed one. */
export function getClosingStatus(
  statuses: readonly WorkflowStatus[],
  statusId: string,
): WorkflowStatus {
  const closedStatuses = statuses.filter(({isClosed}) => isClosed);
  const status =
    closedStatuses.find(({id}) => id === statusId) ?? closedStatuses[0];
  if (!status) throw new FailureError({kind: 'notFound'});
  return status;
}
