import {randomUUID} from 'node:crypto';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
  updateUser,
} from '@servitakt/dev/testing/userFactories';
import {
  buildFieldUpdate,
  type Ticket,
  type TicketFields,
  type User,
} from '@servitakt/domain';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

/** Sends an edit that started from `base`. Returns the result and the stored ticket. */
async function editTicket(
  base: Ticket,
  fields: Partial<TicketFields>,
  caller?: User,
) {
  const update = buildFieldUpdate(base, fields);
  const result = await tenant.tryCommand('updateTicket', update, caller);
  return {result, ticket: await tenant.getRecord('tickets', base.id)};
}

async function createCustomerWithContact() {
  const customer = await createCustomer(tenant);
  const contact = await createContact(tenant, customer.id);
  return {customerId: customer.id, contactId: contact.id};
}

describe('conflicts', () => {
  test("the same field gives the server's value and a conflict", async () => {
    const base = await createTicket(tenant);
    await editTicket(base, {title: 'Server'});

    const {result, ticket} = await editTicket(base, {title: 'Phone'});

    expect(ticket.title).toBe('Server');
    expect(result).toMatchObject({
      isAccepted: true,
      conflicts: [
        {field: 'title', serverValue: 'Server', rejectedValue: 'Phone'},
      ],
    });
  });

  test('changes to different fields both survive', async () => {
    const base = await createTicket(tenant);
    await editTicket(base, {title: 'Server'});

    const {result, ticket} = await editTicket(base, {priority: 'critical'});

    expect(ticket).toMatchObject({title: 'Server', priority: 'critical'});
    expect(result).toMatchObject({conflicts: []});
  });

  test('the other fields of a conflicting edit are applied', async () => {
    const base = await createTicket(tenant);
    await editTicket(base, {title: 'Server'});

    const {ticket} = await editTicket(base, {title: 'Phone', priority: 'low'});

    expect(ticket).toMatchObject({title: 'Server', priority: 'low'});
  });

  test("a customer conflict keeps the server's contact too", async () => {
    const base = await createTicket(tenant);
    const {id: customerId} = await createCustomer(tenant);
    await editTicket(base, {customerId});

    const {ticket} = await editTicket(base, await createCustomerWithContact());

    expect(ticket).toMatchObject({customerId, contactId: null});
  });

  test('a contact of a customer that the server has replaced is a conflict', async () => {
    const {customerId, contactId} = await createCustomerWithContact();
    const base = await createTicket(tenant, {customerId});
    await editTicket(base, {customerId: (await createCustomer(tenant)).id});

    const {result, ticket} = await editTicket(base, {contactId, title: 'VPN'});

    expect(result).toMatchObject({conflicts: [{field: 'contactId'}]});
    expect(ticket).toMatchObject({contactId: null, title: 'VPN'});
  });

  test("a new customer's contact replaces the server's contact without a conflict", async () => {
    const {customerId, contactId} = await createCustomerWithContact();
    const base = await createTicket(tenant, {customerId});
    await editTicket(base, {contactId});
    const fields = await createCustomerWithContact();

    const {result, ticket} = await editTicket(base, fields);

    expect(ticket).toMatchObject(fields);
    expect(result).toMatchObject({conflicts: []});
  });
});

describe('changing the customer', () => {
  test('moves the ticket and its thread into the new scope', async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Support');
    const {id: customerId} = await createCustomer(tenant, {departmentId});
    const base = await createTicket(tenant);
    await tenant.runCommand('addTicketNote', {
      id: randomUUID(),
      ticketId: base.id,
      body: 'Toner replaced',
    });

    const {ticket} = await editTicket(base, {customerId});

    const scope = {customerId, departmentId};
    expect(ticket).toMatchObject(scope);
    expect(await tenant.listRecords('ticketEntries')).toMatchObject([
      scope,
      scope,
      scope,
    ]);
  });

  test("clears the previous customer's contact", async () => {
    const base = await createTicket(tenant, await createCustomerWithContact());
    const {id: customerId} = await createCustomer(tenant);

    const {ticket} = await editTicket(base, {customerId});

    expect(ticket).toMatchObject({customerId, contactName: null});
  });

  test('releases an assignee who could no longer see the ticket', async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Support');
    const {id: customerId} = await createCustomer(tenant, {departmentId});
    const {id: assigneeId} = await addDepartmentUser(tenant, 'technician');
    const base = await createTicket(tenant, {assigneeId});

    const {ticket} = await editTicket(base, {customerId});

    expect(ticket).toMatchObject({
      customerId,
      assigneeId: null,
      assigneeName: null,
    });
  });
});

describe('assignment', () => {
  test('a technician takes an unassigned ticket', async () => {
    const technician = await tenant.addUser('technician');
    const base = await createTicket(tenant);

    const {ticket} = await editTicket(
      base,
      {assigneeId: technician.id},
      technician,
    );

    expect(ticket.assigneeName).toBe(technician.name);
  });

  test('a technician releases an own ticket', async () => {
    const technician = await tenant.addUser('technician');
    const base = await createTicket(tenant, {assigneeId: technician.id});

    const {ticket} = await editTicket(base, {assigneeId: null}, technician);

    expect(ticket).toMatchObject({assigneeId: null, assigneeName: null});
  });

  test('a technician cannot assign a colleague', async () => {
    const technician = await tenant.addUser('technician');
    const base = await createTicket(tenant);

    const {result} = await editTicket(
      base,
      {assigneeId: tenant.admin.id},
      technician,
    );

    expect(result).toMatchObject({failure: {kind: 'permissionDenied'}});
  });

  test("a technician cannot take a colleague's ticket", async () => {
    const technician = await tenant.addUser('technician');
    const base = await createTicket(tenant, {assigneeId: tenant.admin.id});

    const {result} = await editTicket(
      base,
      {assigneeId: technician.id},
      technician,
    );

    expect(result).toMatchObject({failure: {kind: 'permissionDenied'}});
  });

  test("a dispatcher reassigns a colleague's ticket", async () => {
    const dispatcher = await tenant.addUser('dispatcher');
    const {id: assigneeId} = await tenant.addUser('technician');
    const base = await createTicket(tenant, {assigneeId: tenant.admin.id});

    const {ticket} = await editTicket(base, {assigneeId}, dispatcher);

    expect(ticket.assigneeId).toBe(assigneeId);
  });

  test.each([
    ['technician', {active: false}],
    ['portal', {}],
  ] as const)('a %s user with %j is not assignable', async (role, fields) => {
    const {id: assigneeId} = await tenant.addUser(role, fields);

    const {result} = await editTicket(await createTicket(tenant), {assigneeId});

    expect(result).toMatchObject({failure: {rule: 'assigneeUnavailable'}});
  });

  test('a ticket stays editable after its assignee is deactivated', async () => {
    const {id: assigneeId} = await tenant.addUser('technician');
    const base = await createTicket(tenant, {assigneeId});
    await updateUser(tenant, assigneeId, {active: false});

    const {ticket} = await editTicket(base, {title: 'VPN'});

    expect(ticket).toMatchObject({title: 'VPN', assigneeId});
  });
});

test('an update cannot bypass the workflow', async () => {
  const fields = {title: 'VPN', statusId: 'closed'};

  const {result} = await editTicket(await createTicket(tenant), fields);

  expect(result).toMatchObject({failure: {kind: 'invalidInput'}});
});
