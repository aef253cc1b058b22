import {z} from 'zod';
import {assertRule, FailureError} from '../commands/failure';
import {idSchema, type Draft} from '../records/fields';
import {statusColorSchema, type WorkflowStatus} from './workflowStatus';

export const MAX_STATUS_COUNT = 20;
const MAX_STATUS_NAME_LENGTH = 40;

const statusIdsSchema = z.array(idSchema).max(MAX_STATUS_COUNT);

/** The fields that an admin edits. `allowedPrevious` is stored in the other statuses' `allowedNext`. */
export const statusFieldsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_STATUS_NAME_LENGTH),
  color: statusColorSchema,
  isClosed: z.boolean(),
  pausesSla: z.boolean(),
  allowedNext: statusIdsSchema,
  allowedPrevious: statusIdsSchema,
});
export type StatusFields = z.infer<typeof statusFieldsSchema>;

/** All statuses of a tenant, sorted by `order`. */
export type Workflow = readonly Draft<WorkflowStatus>[];

/** The id lists are sorted, so that equal sets compare equal after a reorder. */
export function getStatusFields(
  workflow: Workflow,
  {id, name, color, isClosed, pausesSla, allowedNext}: Workflow[number],
): StatusFields {
  return {
    name,
    color,
    isClosed,
    pausesSla,
    allowedNext: [...allowedNext].sort(),
    allowedPrevious: workflow
      .filter(status => status.allowedNext.includes(id))
      .map(status => status.id)
      .sort(),
  };
}

/** Renumbers `order`, and drops duplicate, reflexive and dangling transitions. */
function normalizeWorkflow(workflow: Workflow): Workflow {
  const statusIds = workflow.map(({id}) => id);
  return workflow.map((status, order) => ({
    ...status,
    order,
    allowedNext: [...new Set(status.allowedNext)].filter(
      id => id !== status.id && statusIds.includes(id),
    ),
  }));
}

export function changeStatus(
  workflow: Workflow,
  statusId: string,
  {allowedPrevious, ...fields}: StatusFields,
): Workflow {
  assertRule(
    'statusNameInUse',
    !workflow.some(
      ({id, name}) =>
        id !== statusId && name.toLowerCase() === fields.name.toLowerCase(),
    ),
  );
  return normalizeWorkflow(
    workflow.map(status => {
      if (status.id === statusId) {
        const {allowedNext} = status;
        // Keeping the stored order avoids an audit entry for an unchanged set.
        const keptIds = allowedNext.filter(id =>
          fields.allowedNext.includes(id),
        );
        return {
          ...status,
          ...fields,
          allowedNext: [...keptIds, ...fields.allowedNext],
        };
      }
      return {
        ...status,
        allowedNext: allowedPrevious.includes(status.id)
          ? [...status.allowedNext, statusId]
          : status.allowedNext.filter(id => id !== statusId),
      };
    }),
  );
}

/** Inserts an open status after the last open one, and a closed status at the end. */
export function addStatus(
  workflow: Workflow,
  id: string,
  fields: StatusFields,
): Workflow {
  if (workflow.some(status => status.id === id))
    throw new FailureError({kind: 'alreadyExists'});
  assertRule('tooManyStatuses', workflow.length < MAX_STATUS_COUNT);
  const {name, color, isClosed, pausesSla} = fields;
  const index = isClosed
    ? workflow.length
    : workflow.findLastIndex(status => !status.isClosed) + 1;
  const extended = [...workflow];
  extended.splice(index, 0, {
    id,
    name,
    color,
    isClosed,
    pausesSla,
    order: index,
    allowedNext: [],
  });
  return changeStatus(extended, id, fields);
}

/** Transitions that led to `statusId` lead to `targetStatusId` afterwards. */
export function removeStatus(
  workflow: Workflow,
  statusId: string,
  targetStatusId: string,
): Workflow {
  return normalizeWorkflow(
    workflow
      .filter(({id}) => id !== statusId)
      .map(status => ({
        ...status,
        allowedNext: status.allowedNext.map(id =>
          id === statusId ? targetStatusId : id,
        ),
      })),
  );
}

export function reorderStatuses(
  workflow: Workflow,
  statusIds: readonly string[],
): Workflow {
  return normalizeWorkflow(
    [...workflow].sort(
      (left, right) => statusIds.indexOf(left.id) - statusIds.indexOf(right.id),
    ),
  );
}
