import {
  addStatus,
  assertRule,
  buildQuery,
  changeStatus,
  FailureError,
  findWorkflowFailure,
  getStatusFields,
  removeStatus,
  reorderStatuses,
  workflowQueries,
  type Workflow,
  type WorkflowStatus,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {startLongJob} from '../jobs/longJobs';
import type {RecordTransaction} from '../records/RecordTransaction';

function listStatuses(records: RecordTransaction): Promise<WorkflowStatus[]> {
  return records.listAll(buildQuery(workflowQueries.statuses));
}

function assertWorkflowValid(
  workflow: Workflow,
  editedStatus: {id: string; name: string},
): void {
  const failure = findWorkflowFailure(workflow, editedStatus);
  if (failure) throw new FailureError(failure);
}

/** Writes `workflow` over `storedStatuses`. `subjectId` goes first, so that the audit log names it. */
function saveWorkflow(
  records: RecordTransaction,
  storedStatuses: readonly WorkflowStatus[],
  workflow: Workflow,
  subjectId: string | undefined,
): void {
  for (const status of [
    ...workflow.filter(({id}) => id === subjectId),
    ...workflow.filter(({id}) => id !== subjectId),
  ]) {
    const stored = storedStatuses.find(({id}) => id === status.id);
    if (stored) records.update('workflowStatuses', stored, status);
    else records.create('workflowStatuses', status);
  }
}

const createWorkflowStatus: CommandHandler<'createWorkflowStatus'> = async (
  {records},
  {id, ...fields},
) => {
  const statuses = await listStatuses(records);
  const workflow = addStatus(statuses, id, fields);
  assertWorkflowValid(workflow, {id, name: fields.name});
  saveWorkflow(records, statuses, workflow, id);
};

const updateWorkflowStatus: CommandHandler<'updateWorkflowStatus'> = async (
  context,
  update,
) => {
  const {records} = context;
  const [statuses, status] = await Promise.all([
    listStatuses(records),
    records.get('workflowStatuses', update.id),
  ]);
  const fields = getStatusFields(statuses, status);
  const changes = context.mergeUpdate(fields, update);
  const workflow = changeStatus(statuses, status.id, {...fields, ...changes});
  assertWorkflowValid(workflow, status);
  saveWorkflow(records, statuses, workflow, status.id);
  if (changes.isClosed !== undefined || changes.pausesSla !== undefined)
    await startLongJob(records, 'refreshTicketStatus', status.id);
};

const reorderWorkflowStatuses: CommandHandler<
  'reorderWorkflowStatuses'
> = async ({records}, {statusIds, baseStatusIds}) => {
  const statuses = await listStatuses(records);
  assertRule(
    'workflowChanged',
    statuses.map(({id}) => id).join() === baseStatusIds.join(),
  );
  const getDistance = (id: string): number =>
    Math.abs(statusIds.indexOf(id) - baseStatusIds.indexOf(id));
  const [movedId] = statusIds.toSorted(
    (left, right) => getDistance(right) - getDistance(left),
  );
  saveWorkflow(
    records,
    statuses,
    reorderStatuses(statuses, statusIds),
    movedId,
  );
};

const deleteWorkflowStatus: CommandHandler<'deleteWorkflowStatus'> = async (
  {records},
  {id, targetStatusId},
) => {
  const [statuses, status, target] = await Promise.all([
    listStatuses(records),
    records.get('workflowStatuses', id),
    records.get('workflowStatuses', targetStatusId),
  ]);
  const workflow = removeStatus(statuses, id, target.id);
  assertWorkflowValid(workflow, status);
  records.delete('workflowStatuses', status);
  records.create('statusRedirects', {id, targetStatusId});
  saveWorkflow(records, statuses, workflow, id);
  await startLongJob(records, 'refreshTicketStatus', id);
};

export const workflowHandlers = {
  createWorkflowStatus,
  updateWorkflowStatus,
  reorderWorkflowStatuses,
  deleteWorkflowStatus,
};
