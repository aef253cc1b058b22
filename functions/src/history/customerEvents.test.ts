import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {createDepartment} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate, type Customer} from '@servitakt/domain';

let tenant: TestTenant;
let customer: Customer;

beforeEach(async () => {
  tenant = await TestTenant.create();
  const {id: departmentId} = await createDepartment(tenant, 'Support');
  customer = await createCustomer(tenant, {departmentId});
});

test('creating and closing a ticket add one row each', async () => {
  const ticket = await createTicket(tenant, {customerId: customer.id});

  await moveTicket(tenant, ticket, ['inProgress', 'closed']);

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {
      customerId: customer.id,
      details: {type: 'ticketCreated', ticketNumber: 1},
    },
    {customerId: customer.id, details: {type: 'ticketClosed'}},
  ]);
});

test("adding a contact adds a row in the customer's department", async () => {
  const contact = await createContact(tenant, customer.id);

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {
      subjectId: contact.id,
      departmentId: customer.departmentId,
      actorName: tenant.admin.name,
      details: {type: 'contactAdded'},
    },
  ]);
});

test('rows follow their ticket to another customer', async () => {
  const ticket = await createTicket(tenant);

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {customerId: customer.id}),
  );

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {customerId: customer.id, departmentId: customer.departmentId},
  ]);
});

test("a row shows its ticket's current title", async () => {
  const ticket = await createTicket(tenant);

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {title: 'Toner'}),
  );

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {title: 'Toner'},
  ]);
});

test("a row shows its contact's current name", async () => {
  const contact = await createContact(tenant, customer.id);

  await tenant.runCommand(
    'updateContact',
    buildFieldUpdate(contact, {name: 'Petra Hansen'}),
  );

  expect(await tenant.listRecords('customerEvents')).toMatchObject([
    {title: 'Petra Hansen'},
  ]);
});
