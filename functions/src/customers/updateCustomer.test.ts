import {
  buildCustomerPayload,
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  buildFieldUpdate,
  type Customer,
  type CustomerFields,
  type CommandResult,
} from '@servitakt/domain';

let tenant: TestTenant;
let customer: Customer;

beforeEach(async () => {
  tenant = await TestTenant.create();
  customer = await createCustomer(tenant, {mailDomains: ['berger.example']});
});

function updateCustomer(
  values: Partial<CustomerFields>,
): Promise<CommandResult> {
  return tenant.tryCommand(
    'updateCustomer',
    buildFieldUpdate(customer, values),
  );
}

describe('customer numbers', () => {
  test('allocation skips a number that a user has entered', async () => {
    await createCustomer(tenant, {number: 10_002});

    expect((await createCustomer(tenant)).number).toBe(10_003);
  });

  test('a number in use is rejected', async () => {
    const result = await tenant.tryCommand(
      'createCustomer',
      buildCustomerPayload({number: customer.number}),
    );

    expect(result).toMatchObject({failure: {rule: 'customerNumberInUse'}});
  });

  test('a cleared number is kept', async () => {
    await updateCustomer({number: null});

    expect((await tenant.getRecord('customers', customer.id)).number).toBe(
      10_001,
    );
  });
});

describe('mail domains', () => {
  test('a domain can be added to the existing ones', async () => {
    const result = await updateCustomer({
      mailDomains: ['berger.example', 'kanzlei.example'],
    });

    expect(result.isAccepted).toBe(true);
  });

  test("another customer's domain is rejected", async () => {
    await createCustomer(tenant, {mailDomains: ['nord.example']});

    expect(await updateCustomer({mailDomains: ['nord.example']})).toMatchObject(
      {failure: {rule: 'mailDomainInUse'}},
    );
  });

  test('a free-mail domain is rejected', async () => {
    expect(await updateCustomer({mailDomains: ['gmail.com']})).toMatchObject({
      failure: {kind: 'invalidInput'},
    });
  });
});

test('a stale edit keeps the conflicting field and applies the others', async () => {
  await updateCustomer({phone: '040 111'});

  await updateCustomer({phone: '040 222', vatId: 'DE123456789'});

  expect(await tenant.getRecord('customers', customer.id)).toMatchObject({
    phone: '040 111',
    vatId: 'DE123456789',
  });
});

test("renaming a customer updates its contacts' and tickets' copies", async () => {
  const contact = await createContact(tenant, customer.id);
  const ticket = await createTicket(tenant, {customerId: customer.id});

  await updateCustomer({name: 'Sozietät Nord'});

  const expectedCopies = {
    customerName: 'Sozietät Nord',
    searchTokens: expect.arrayContaining(['nord']),
  };
  expect(await tenant.getRecord('contacts', contact.id)).toMatchObject(
    expectedCopies,
  );
  expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject(
    expectedCopies,
  );
});

test("renaming a contact updates its tickets' copies", async () => {
  const contact = await createContact(tenant, customer.id);
  const ticket = await createTicket(tenant, {
    customerId: customer.id,
    contactId: contact.id,
  });

  await tenant.runCommand(
    'updateContact',
    buildFieldUpdate(contact, {name: 'Petra Hansen'}),
  );

  expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
    contactName: 'Petra Hansen',
    searchTokens: expect.arrayContaining(['hansen']),
  });
});

test('an edit that started before archiving leaves the customer archived', async () => {
  await tenant.runCommand('setCustomerArchived', {
    id: customer.id,
    isArchived: true,
  });

  await updateCustomer({phone: '040 111'});

  expect(await tenant.getRecord('customers', customer.id)).toMatchObject({
    isArchived: true,
    phone: '040 111',
  });
});
