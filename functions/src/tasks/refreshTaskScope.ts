import {buildQuery, taskQueries} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';

/** Copies a ticket's customer and department to its tasks and their checklists. */
export const refreshTaskScopeSteps = [
  defineJobStep(
    ticketId => buildQuery(taskQueries.tasks, {equals: {ticketId}}),
    async (records, task, ticketId) => {
      const {customerId, departmentId} = await records.get('tickets', ticketId);
      records.update('tasks', task, {customerId, departmentId});
    },
  ),
  defineJobStep(
    ticketId => buildQuery(taskQueries.itemsByTicket, {equals: {ticketId}}),
    async (records, item, ticketId) => {
      const {customerId, departmentId} = await records.get('tickets', ticketId);
      records.update('checklistItems', item, {customerId, departmentId});
    },
  ),
];
