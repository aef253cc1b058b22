import {useNavigation} from '@react-navigation/native';
import {nameSchema, type ChecklistItem, type Task} from '@servitakt/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {ProgressBar} from '@app/components/progress-bar';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {RenameSheet} from '@app/components/sheet/RenameSheet';
import {Text} from '@app/components/text';
import {useTheme} from '@app/theme';
import {useTaskCommands} from '../../hooks/useTaskCommands';
import {getProgress} from '../../progress';
import {CheckRow} from '../check-row';

interface Props {
  task: Task;
  items: ChecklistItem[];
}

export function TaskSummary({task, items}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {updateTask, deleteTask} = useTaskCommands();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const {done, total} = getProgress(items);
  const progressLabel = t('tasks.progress', {done, total});

  async function deleteAndLeave(): Promise<void> {
    if (await deleteTask(task)) navigation.goBack();
  }

  return (
    <Card>
      <CheckRow
        text={task.title}
        isDone={task.done}
        trailing={<Pencil size={18} color={colors.secondaryText} />}
        onToggle={isDone => void updateTask(task, {done: isDone})}
        onPress={() => setOpenSheet('rename')}
      />
      {total > 0 && (
        <>
          <ProgressBar
            label={progressLabel}
            fraction={done / total}
            tone={done === total ? 'success' : undefined}
          />
          <Text variant="caption" color="secondaryText">
            {progressLabel}
          </Text>
        </>
      )}
      {openSheet === 'rename' && (
        <RenameSheet
          title={t('tasks.editTask')}
          initialName={task.title}
          schema={nameSchema}
          onSave={title => updateTask(task, {title})}
          onDelete={() => setOpenSheet('delete')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('tasks.deleteTitle')}
          message={t('tasks.deleteMessage', {title: task.title})}
          confirmLabel={t('common.delete')}
          onConfirm={() => void deleteAndLeave()}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
