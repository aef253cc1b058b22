import {z} from 'zod';
import {FailureError} from '../commands/failure';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {
  idSchema,
  nameSchema,
  recordSchema,
  type Draft,
  type Language,
} from '../records/fields';

export const statusColorSchema = z.enum([
  'info',
  'progress',
  'warning',
  'success',
  'danger',
  'neutral',
]);

const workflowStatusSchema = recordSchema.extend({
  name: nameSchema,
  order: z.number().int(),
  color: statusColorSchema,
  isClosed: z.boolean(),
  pausesSla: z.boolean(),
  allowedNext: z.array(idSchema),
});
export type WorkflowStatus = z.infer<typeof workflowStatusSchema>;

/** Names the status that receives the tickets of the deleted status `id`. */
const statusRedirectSchema = recordSchema.extend({targetStatusId: idSchema});

export const workflowCollections = {
  workflowStatuses: {
    schema: workflowStatusSchema,
    readableBy: 'readOrganisation',
  },
  statusRedirects: {
    schema: statusRedirectSchema,
    readableBy: 'server',
    isUnaudited: true,
  },
} satisfies Record<string, CollectionDefinition>;

export function isTransitionAllowed(
  from: WorkflowStatus,
  to: WorkflowStatus,
): boolean {
  return from.allowedNext.includes(to.id);
}

export function assertTransitionAllowed(
  from: WorkflowStatus,
  to: WorkflowStatus,
): void {
  if (!isTransitionAllowed(from, to)) {
    throw new FailureError({
      kind: 'invalidTransition',
      fromName: from.name,
      toName: to.name,
    });
  }
}

/** Returns the status of a new ticket: the first open one. `statuses` is sorted by `order`. */
export function getInitialStatus(
  statuses: readonly WorkflowStatus[],
): WorkflowStatus {
  const status = statuses.find(({isClosed}) => !isClosed);
  if (!status) throw new FailureError({kind: 'notFound'});
  return status;
}

/** Returns the first open, unpaused status that may follow `current`, or else the initial status. */
export function getResumedStatus(
  statuses: readonly WorkflowStatus[],
  current: WorkflowStatus,
): WorkflowStatus {
  return (
    statuses.find(
      status =>
        !status.isClosed &&
        !status.pausesSla &&
        isTransitionAllowed(current, status),
    ) ?? getInitialStatus(statuses)
  );
}

const DEFAULT_STATUS_NAMES = {
  de: {
    new: 'Neu',
    inProgress: 'In Arbeit',
    waiting: 'Wartet auf Kunde',
    closed: 'Geschlossen',
  },
  en: {
    new: 'New',
    inProgress: 'In progress',
    waiting: 'Waiting for customer',
    closed: 'Closed',
  },
};

export function buildDefaultWorkflow(
  language: Language,
): Draft<WorkflowStatus>[] {
  const statuses = [
    {id: 'new', color: 'info', allowedNext: ['inProgress', 'waiting']},
    {id: 'inProgress', color: 'progress', allowedNext: ['waiting', 'closed']},
    {id: 'waiting', color: 'warning', allowedNext: ['inProgress', 'closed']},
    {id: 'closed', color: 'success', allowedNext: ['inProgress']},
  ] as const;
  return statuses.map(({id, color, allowedNext}, order) => ({
    id,
    name: DEFAULT_STATUS_NAMES[language][id],
    order,
    color,
    isClosed: id === 'closed',
    pausesSla: id === 'waiting',
    allowedNext: [...allowedNext],
  }));
}
