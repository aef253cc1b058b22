import {nameSchema, type ChecklistItem, type Task} from '@servitakt/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';
import {EmptyState} from '@app/components/empty-state';
import {LoadState} from '@app/components/load-state';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {RenameSheet} from '@app/components/sheet/RenameSheet';
import {SortableList} from '@app/components/sortable-list';
import type {ScreenProps} from '@app/navigation/routes';
import {useIsPendingSync, useRecord, useRecords} from '@app/sync';
import {AddBar} from '../components/add-bar';
import {CheckRow} from '../components/check-row';
import {TaskSummary} from '../components/task-summary';
import {useChecklistCommands} from '../hooks/useChecklistCommands';
import {buildChecklistQuery} from '../queries';

function TaskDetail({task}: {task: Task}): ReactElement {
  const {t} = useTranslation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const items = useRecords(buildChecklistQuery(task.id));
  const isPending = useIsPendingSync(task.id);
  const {appendItem, updateItem, deleteItem, reorderItems} =
    useChecklistCommands(task);
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);

  return (
    <Screen title={t('tasks.task')}>
      <ScrollBody ref={scrollRef}>
        <TaskSummary task={task} items={items.rows} />
        <Section title={t('records.fields.checklist')}>
          {items.rows.length > 0 ? (
            <SortableList
              rows={items.rows}
              scrollRef={scrollRef}
              getLabel={({text}) => text}
              onReorder={reordered => void reorderItems(reordered)}
              renderRow={item => (
                <CheckRow
                  text={item.text}
                  isDone={item.done}
                  onToggle={done => void updateItem(item, {done})}
                  onPress={() => setEditedItem(item)}
                />
              )}
            />
          ) : (
            <LoadState
              isCompact
              // A task that the server has not received yet has no items to load.
              state={isPending ? {...items, status: 'ready'} : items}
              empty={
                <EmptyState
                  isCompact
                  icon={ListChecks}
                  title={t('tasks.emptyChecklistTitle')}
                  hint={t('tasks.emptyChecklistHint')}
                />
              }
            />
          )}
        </Section>
      </ScrollBody>
      <AddBar
        label={t('tasks.newItem')}
        onAdd={text => appendItem(items.rows, text)}
      />
      {editedItem && (
        <RenameSheet
          title={t('tasks.editItem')}
          initialName={editedItem.text}
          schema={nameSchema}
          onSave={text => updateItem(editedItem, {text})}
          onDelete={() => void deleteItem(editedItem)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}

export function TaskScreen({route}: ScreenProps<'Task'>): ReactElement {
  const {t} = useTranslation();
  const state = useRecord('tasks', route.params.taskId);
  return state.record ? (
    <TaskDetail task={state.record} />
  ) : (
    <MissingRecordScreen title={t('tasks.task')} state={state} />
  );
}
