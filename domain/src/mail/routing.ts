import {
  getInitialStatus,
  isTransitionAllowed,
  type WorkflowStatus,
} from '../workflow/workflowStatus';

const MAX_TAG_COUNT = 5;

/** Returns the numbers of the `[#12]` tags in `subject`, in order. */
export function parseTicketTags(subject: string): number[] {
  return Array.from(subject.matchAll(/\[#(\d{1,9})\]/g), ([, digits]) =>
    Number(digits),
  ).slice(0, MAX_TAG_COUNT);
}

/** Returns the first open status that may follow `closedStatusId`, else the initial status. */
export function getReopenedStatus(
  statuses: readonly WorkflowStatus[],
  closedStatusId: string,
): WorkflowStatus {
  const closedStatus = statuses.find(({id}) => id === closedStatusId);
  return (
    statuses.find(
      status =>
        !status.isClosed &&
        closedStatus &&
        isTransitionAllowed(closedStatus, status),
    ) ?? getInitialStatus(statuses)
  );
}
