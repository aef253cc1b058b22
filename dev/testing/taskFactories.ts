import {randomUUID} from 'node:crypto';
import {
  getCalendarDay,
  type ChecklistItem,
  type RecurringTicket,
  type RecurringTicketFields,
  type Task,
} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

export async function createTask(
  tenant: TestTenant,
  ticketId: string,
  title = 'Replace the switch',
): Promise<Task> {
  const id = randomUUID();
  await tenant.runCommand('createTask', {id, ticketId, title});
  return tenant.getRecord('tasks', id);
}

export async function createChecklistItem(
  tenant: TestTenant,
  taskId: string,
  text: string,
): Promise<ChecklistItem> {
  const id = randomUUID();
  await tenant.runCommand('createChecklistItem', {id, taskId, text});
  return tenant.getRecord('checklistItems', id);
}

export async function createRecurringTicket(
  tenant: TestTenant,
  fields: Partial<RecurringTicketFields> = {},
): Promise<RecurringTicket> {
  const id = randomUUID();
  await tenant.runCommand('createRecurringTicket', {
    id,
    title: 'Check the backup',
    description: '',
    customerId: null,
    categoryId: null,
    assigneeId: null,
    priority: 'normal',
    interval: 'weekly',
    startDay: getCalendarDay(tenant.dependencies.getNow()),
    checklist: [],
    isPaused: false,
    ...fields,
  });
  return tenant.getRecord('recurringTickets', id);
}
