import {buildQuery, taskQueries} from '@servitakt/domain';
import {useRecords} from '@app/sync';
import {buildTasksQuery} from '../../queries';

/** Keeps a ticket's tasks and checklists on the device, with at most two listeners. */
export function TaskPrefetch({ticketId}: {ticketId: string}): null {
  const {rows} = useRecords(buildTasksQuery(ticketId));
  useRecords(
    rows.length > 0
      ? buildQuery(taskQueries.itemsByTicket, {equals: {ticketId}})
      : null,
  );
  return null;
}
