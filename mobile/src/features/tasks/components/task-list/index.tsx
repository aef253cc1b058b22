import {useNavigation} from '@react-navigation/native';
import type {Task, Ticket} from '@servitakt/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@app/components/chip';
import {EmptyState} from '@app/components/empty-state';
import {RowList} from '@app/components/row-list';
import {useRecords} from '@app/sync';
import {useTheme} from '@app/theme';
import {useTaskCommands} from '../../hooks/useTaskCommands';
import {getProgress} from '../../progress';
import {buildChecklistQuery, buildTasksQuery} from '../../queries';
import {CheckRow} from '../check-row';

function TaskRow({task}: {task: Task}): ReactElement {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {updateTask} = useTaskCommands();
  const items = useRecords(buildChecklistQuery(task.id));
  const {done, total} = getProgress(items.rows);
  return (
    <CheckRow
      text={task.title}
      isDone={task.done}
      trailing={
        <>
          {total > 0 && (
            <Chip
              label={`${done}/${total}`}
              icon={ListChecks}
              tone={done === total ? 'success' : 'neutral'}
            />
          )}
          <ChevronRight size={18} color={colors.secondaryText} />
        </>
      }
      onToggle={isDone => void updateTask(task, {done: isDone})}
      onPress={() => navigation.navigate('Task', {taskId: task.id})}
    />
  );
}

export function TaskList({ticket}: {ticket: Ticket}): ReactElement {
  const {t} = useTranslation();
  const tasks = useRecords(buildTasksQuery(ticket.id));
  return (
    <RowList
      // A ticket that the server has not received yet has no tasks to load.
      list={ticket.number === null ? {...tasks, status: 'ready'} : tasks}
      renderRow={task => <TaskRow task={task} />}
      empty={
        <EmptyState
          isCompact
          icon={ListChecks}
          title={t('tasks.emptyTitle')}
          hint={t('tasks.emptyHint')}
        />
      }
    />
  );
}
