import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {
  createChecklistItem,
  createTask,
} from '@servitakt/dev/testing/taskFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  buildFieldUpdate,
  type ChecklistItem,
  type Task,
  type Ticket,
} from '@servitakt/domain';

let tenant: TestTenant;
let ticket: Ticket;
let task: Task;
let firstItem: ChecklistItem;
let secondItem: ChecklistItem;

beforeEach(async () => {
  tenant = await TestTenant.create();
  ticket = await createTicket(tenant);
  task = await createTask(tenant, ticket.id);
  firstItem = await createChecklistItem(tenant, task.id, 'Back up');
  secondItem = await createChecklistItem(tenant, task.id, 'Label cables');
});

test('two users who tick different items both keep their change', async () => {
  const technician = await tenant.addUser('technician');

  await Promise.all([
    tenant.runCommand(
      'updateChecklistItem',
      buildFieldUpdate(firstItem, {done: true}),
    ),
    tenant.runCommand(
      'updateChecklistItem',
      buildFieldUpdate(secondItem, {done: true}),
      technician,
    ),
  ]);

  expect(await tenant.listRecords('checklistItems')).toMatchObject([
    {done: true},
    {done: true},
  ]);
});

test('a reorder ignores deleted items and sorts unlisted ones last', async () => {
  await createChecklistItem(tenant, task.id, 'Added meanwhile');

  await tenant.runCommand('reorderChecklist', {
    taskId: task.id,
    itemIds: [secondItem.id, 'deleted', firstItem.id],
  });

  const items = await tenant.listRecords('checklistItems');
  expect(items.map(({order}) => order)).toEqual([1, 0, 2]);
});

test('deleting a task deletes its checklist', async () => {
  await tenant.runCommand('deleteTask', {id: task.id});

  expect(await tenant.listRecords('tasks')).toEqual([]);
  expect(await tenant.listRecords('checklistItems')).toEqual([]);
});

test("tasks and items follow the ticket's customer", async () => {
  const {id: customerId} = await createCustomer(tenant);

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {customerId}),
  );

  expect([
    await tenant.getRecord('tasks', task.id),
    await tenant.getRecord('checklistItems', firstItem.id),
  ]).toMatchObject([{customerId}, {customerId}]);
});
