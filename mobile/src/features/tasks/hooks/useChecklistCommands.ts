import {
  assertRule,
  buildChecklistItem,
  buildFieldUpdate,
  getNextOrder,
  MAX_CHECKLIST_ITEM_COUNT,
  type ChecklistItem,
  type ChecklistItemFields,
  type Task,
} from '@servitakt/domain';
import {useDependencies} from '@app/providers/DependenciesContext';
import {
  predictCreate,
  predictDelete,
  predictUpdate,
  useSubmit,
} from '@app/sync';

/** Each function resolves to whether the command was queued. */
interface ChecklistCommands {
  appendItem: (items: ChecklistItem[], text: string) => Promise<boolean>;
  updateItem: (
    item: ChecklistItem,
    values: Partial<ChecklistItemFields>,
  ) => Promise<boolean>;
  deleteItem: (item: ChecklistItem) => Promise<boolean>;
  reorderItems: (items: ChecklistItem[]) => Promise<boolean>;
}

export function useChecklistCommands(task: Task): ChecklistCommands {
  const {device} = useDependencies();
  const {submitCommand} = useSubmit();
  const label = task.title;
  return {
    appendItem(items, text) {
      const payload = {id: device.generateId(), taskId: task.id, text};
      return submitCommand('createChecklistItem', payload, {
        label,
        predict: () => {
          assertRule('checklistFull', items.length < MAX_CHECKLIST_ITEM_COUNT);
          const order = getNextOrder(items);
          const item = buildChecklistItem({...payload, order}, task);
          return [predictCreate('checklistItems', task.tenantId, item)];
        },
      });
    },
    updateItem: (item, values) =>
      submitCommand('updateChecklistItem', buildFieldUpdate(item, values), {
        label,
        predict: () => [predictUpdate('checklistItems', item, values)],
      }),
    deleteItem: item =>
      submitCommand(
        'deleteChecklistItem',
        {id: item.id},
        {label, predict: () => [predictDelete('checklistItems', item)]},
      ),
    reorderItems: items =>
      submitCommand(
        'reorderChecklist',
        {taskId: task.id, itemIds: items.map(({id}) => id)},
        {
          label,
          predict: () =>
            items.map((item, order) =>
              predictUpdate('checklistItems', item, {order}),
            ),
        },
      ),
  };
}
