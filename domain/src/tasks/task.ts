import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {
  customerScopeSchema,
  idSchema,
  nameSchema,
  recordSchema,
  type CustomerScope,
  type Draft,
} from '../records/fields';

/** One page, so that a checklist is always loaded, reordered and deleted as a whole. */
export const MAX_CHECKLIST_ITEM_COUNT = 50;

/** A task belongs to a ticket or to a project. Its checklist items repeat these fields. */
const parentSchema = customerScopeSchema.extend({
  ticketId: idSchema.nullable(),
  projectId: idSchema.nullable(),
});

export const taskFieldsSchema = z.object({
  title: nameSchema,
  done: z.boolean(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

const taskSchema = recordSchema.extend({
  ...taskFieldsSchema.shape,
  ...parentSchema.shape,
});
export type Task = z.infer<typeof taskSchema>;

export const checklistItemFieldsSchema = z.object({
  text: nameSchema,
  done: z.boolean(),
});
export type ChecklistItemFields = z.infer<typeof checklistItemFieldsSchema>;

/** Each item is a document, so that changes to different items never conflict. */
const checklistItemSchema = recordSchema.extend({
  ...checklistItemFieldsSchema.shape,
  ...parentSchema.shape,
  taskId: idSchema,
  order: z.number().int(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const access = {readableBy: 'workTickets', isDepartmentScoped: true} as const;

export const taskCollections = {
  tasks: {...access, schema: taskSchema},
  checklistItems: {...access, schema: checklistItemSchema},
} satisfies Record<string, CollectionDefinition>;

export function buildTicketTask(
  {id, title}: Pick<Task, 'id' | 'title'>,
  ticket: CustomerScope & {id: string},
): Draft<Task> {
  return {
    id,
    title,
    done: false,
    ticketId: ticket.id,
    projectId: null,
    customerId: ticket.customerId,
    departmentId: ticket.departmentId,
  };
}

export function buildChecklistItem(
  {id, text, order}: Pick<ChecklistItem, 'id' | 'text' | 'order'>,
  {id: taskId, ticketId, projectId, customerId, departmentId}: Task,
): Draft<ChecklistItem> {
  return {
    id,
    text,
    order,
    done: false,
    taskId,
    ticketId,
    projectId,
    customerId,
    departmentId,
  };
}

export function getNextOrder(items: readonly ChecklistItem[]): number {
  return Math.max(-1, ...items.map(({order}) => order)) + 1;
}

/** Sorts `items` as in `itemIds`. Items that someone else has added meanwhile come last. */
export function sortByIds<Item extends {id: string}>(
  items: readonly Item[],
  itemIds: readonly string[],
): Item[] {
  const getRank = ({id}: Item): number =>
    itemIds.includes(id) ? itemIds.indexOf(id) : itemIds.length;
  return [...items].sort((left, right) => getRank(left) - getRank(right));
}
