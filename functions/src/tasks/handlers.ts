import {
  assertRule,
  buildChecklistItem,
  buildQuery,
  buildTicketTask,
  getNextOrder,
  MAX_CHECKLIST_ITEM_COUNT,
  sortByIds,
  taskQueries,
  type ChecklistItem,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import type {RecordTransaction} from '../records/RecordTransaction';
import {getVisibleMergeTarget} from '../triage/followMerges';

function listChecklist(
  records: RecordTransaction,
  taskId: string,
): Promise<ChecklistItem[]> {
  return records.listAll(buildQuery(taskQueries.checklist, {equals: {taskId}}));
}

const createTask: CommandHandler<'createTask'> = async (context, payload) => {
  const {records} = context;
  const ticket = await getVisibleMergeTarget(context, payload.ticketId);
  records.create('tasks', buildTicketTask(payload, ticket));
};

const updateTask: CommandHandler<'updateTask'> = async (context, update) => {
  const task = await context.getVisible('tasks', update.id);
  context.records.update('tasks', task, context.mergeUpdate(task, update));
};

const deleteTask: CommandHandler<'deleteTask'> = async (context, {id}) => {
  const {records} = context;
  if (!(await records.find('tasks', id))) return;
  records.delete('tasks', await context.getVisible('tasks', id));
  for (const item of await listChecklist(records, id))
    records.delete('checklistItems', item);
};

const createChecklistItem: CommandHandler<'createChecklistItem'> = async (
  context,
  payload,
) => {
  const {records} = context;
  const [task, items] = await Promise.all([
    context.getVisible('tasks', payload.taskId),
    listChecklist(records, payload.taskId),
  ]);
  assertRule('checklistFull', items.length < MAX_CHECKLIST_ITEM_COUNT);
  records.create(
    'checklistItems',
    buildChecklistItem({...payload, order: getNextOrder(items)}, task),
  );
};

const updateChecklistItem: CommandHandler<'updateChecklistItem'> = async (
  context,
  update,
) => {
  const item = await context.getVisible('checklistItems', update.id);
  const changes = context.mergeUpdate(item, update);
  context.records.update('checklistItems', item, changes);
};

const deleteChecklistItem: CommandHandler<'deleteChecklistItem'> = async (
  context,
  {id},
) => {
  const {records} = context;
  if (!(await records.find('checklistItems', id))) return;
  const item = await context.getVisible('checklistItems', id);
  records.delete('checklistItems', item);
};

const reorderChecklist: CommandHandler<'reorderChecklist'> = async (
  context,
  {taskId, itemIds},
) => {
  const {records} = context;
  await context.getVisible('tasks', taskId);
  const items = await listChecklist(records, taskId);
  for (const [order, item] of sortByIds(items, itemIds).entries())
    records.update('checklistItems', item, {order});
};

export const taskHandlers = {
  createTask,
  updateTask,
  deleteTask,
  createChecklistItem,
  updateChecklistItem,
  deleteChecklistItem,
  reorderChecklist,
};
