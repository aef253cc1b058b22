import {
  FailureError,
  findWorkflowFailure,
  type Failure,
  type Workflow,
} from '@servitakt/domain';

/** Returns why the server would refuse the workflow that `editWorkflow` returns, or null. */
export function findEditFailure(
  editedStatus: {id: string; name: string},
  editWorkflow: () => Workflow,
): Failure | null {
  try {
    return findWorkflowFailure(editWorkflow(), editedStatus);
  } catch (error) {
    if (error instanceof FailureError) return error.failure;
    throw error;
  }
}
