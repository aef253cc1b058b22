import {
  buildContactPayload,
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import {
  buildFieldUpdate,
  buildNoteEntry,
  NO_DEPARTMENT,
  type Contact,
  type Customer,
  type Ticket,
  type User,
} from '@servitakt/domain';
import {RECORDS_PER_TRANSACTION} from '../jobs/longJobs';

let tenant: TestTenant;
let technician: User;
let customer: Customer;
let contact: Contact;
let ticket: Ticket;
let targetId: string;

beforeEach(async () => {
  tenant = await TestTenant.create();
  technician = await addDepartmentUser(tenant, 'technician');
  targetId = (await createDepartment(tenant, 'Support')).id;
  customer = await createCustomer(tenant, {
    departmentId: technician.departmentId!,
  });
  contact = await createContact(tenant, customer.id);
  ticket = await createTicket(tenant, {
    customerId: customer.id,
    assigneeId: technician.id,
  });
});

function moveCustomer(departmentId: string): Promise<void> {
  return tenant.runCommand(
    'updateCustomer',
    buildFieldUpdate(customer, {departmentId}),
  );
}

async function listDependentDepartmentIds(): Promise<string[]> {
  const records = [
    ...(await tenant.listRecords('contacts')),
    ...(await tenant.listRecords('tickets')),
    ...(await tenant.listRecords('ticketEntries')),
    ...(await tenant.listRecords('customerEvents')),
    ...(await tenant.listRecords('notifications')),
  ];
  return [...new Set(records.map(({departmentId}) => departmentId))];
}

test('every dependent record moves with the customer', async () => {
  await moveCustomer(targetId);

  expect(await listDependentDepartmentIds()).toEqual([targetId]);
});

test('a move that exceeds one transaction completes in the background', async () => {
  await tenant.changeRecords(records => {
    for (let index = 0; index < RECORDS_PER_TRANSACTION; index++) {
      const id = records.generateId();
      records.create(
        'ticketEntries',
        buildNoteEntry({id, ticket, author: null}, {body: 'Note'}),
      );
    }
  });

  await moveCustomer(targetId);
  await tenant.waitForLongJobs();

  expect(await listDependentDepartmentIds()).toEqual([targetId]);
});

test('commands from the previous department no longer find the records', async () => {
  await moveCustomer(targetId);

  const results = [
    await tenant.tryCommand(
      'createContact',
      buildContactPayload(customer.id),
      technician,
    ),
    await tenant.tryCommand(
      'updateContact',
      buildFieldUpdate(contact, {name: 'Anna'}),
      technician,
    ),
    await tenant.tryCommand(
      'updateTicket',
      buildFieldUpdate(ticket, {title: 'Toner'}),
      technician,
    ),
  ];

  expect(results).toMatchObject(Array(3).fill({failure: {kind: 'notFound'}}));
});

test('an assignee who loses access is unassigned', async () => {
  await moveCustomer(targetId);

  expect((await tenant.getRecord('tickets', ticket.id)).assigneeId).toBeNull();
});

test('an assignee who keeps access stays assigned', async () => {
  await moveCustomer(NO_DEPARTMENT);

  expect((await tenant.getRecord('tickets', ticket.id)).assigneeId).toBe(
    technician.id,
  );
});

test('a manager cannot move a customer to a department that they cannot see', async () => {
  const {departmentId, visibleDepartmentIds} = technician;
  const manager = await tenant.addUser('manager', {
    departmentId,
    visibleDepartmentIds,
  });

  const result = await tenant.tryCommand(
    'updateCustomer',
    buildFieldUpdate(customer, {departmentId: targetId}),
    manager,
  );

  expect(result).toMatchObject({failure: {kind: 'notFound'}});
});
