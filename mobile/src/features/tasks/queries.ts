import {buildQuery, taskQueries, type RecordQuery} from '@servitakt/domain';

export function buildTasksQuery(ticketId: string): RecordQuery<'tasks'> {
  return buildQuery(taskQueries.tasks, {equals: {ticketId}});
}

export function buildChecklistQuery(
  taskId: string,
): RecordQuery<'checklistItems'> {
  return buildQuery(taskQueries.checklist, {equals: {taskId}});
}
