import {useTranslation} from 'react-i18next';
import {useRecords} from '@app/sync';
import {getProgress} from '../progress';
import {buildTasksQuery} from '../queries';

/** Returns "Tasks 1/3", or "Tasks" while there is nothing to count. */
export function useTaskTabLabel(ticketId: string): string {
  const {t} = useTranslation();
  const {rows, hasMore} = useRecords(buildTasksQuery(ticketId));
  return rows.length === 0 || hasMore
    ? t('tasks.title')
    : t('tasks.tab', getProgress(rows));
}
