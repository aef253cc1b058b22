import type {Failure} from '../commands/failure';
import type {Workflow} from './editWorkflow';

/** Returns the statuses from which no sequence of transitions reaches a closed status. */
function listDeadEnds(workflow: Workflow): Workflow {
  const closableIds = new Set(
    workflow.filter(({isClosed}) => isClosed).map(({id}) => id),
  );
  // A Set iterator also visits the ids that are added during the loop.
  for (const closableId of closableIds) {
    for (const {id, allowedNext} of workflow) {
      if (allowedNext.includes(closableId)) closableIds.add(id);
    }
  }
  return workflow.filter(({id}) => !closableIds.has(id));
}

/** Returns why `workflow`, the result of a change to `editedStatus`, is invalid, or null. */
export function findWorkflowFailure(
  workflow: Workflow,
  editedStatus: {id: string; name: string},
): Failure | null {
  const kind = 'invalidWorkflow';
  if (workflow.every(({isClosed}) => isClosed))
    return {kind, reason: 'noOpenStatus', statusName: editedStatus.name};
  if (!workflow.some(({isClosed}) => isClosed))
    return {kind, reason: 'noClosedStatus', statusName: editedStatus.name};

  const deadEnds = listDeadEnds(workflow);
  const cause =
    deadEnds.find(({allowedNext}) => allowedNext.length === 0) ??
    deadEnds.find(({id}) => id === editedStatus.id) ??
    deadEnds.at(-1);
  return cause ? {kind, reason: 'deadEnd', statusName: cause.name} : null;
}
