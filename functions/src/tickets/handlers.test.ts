import {randomUUID} from 'node:crypto';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  buildTicketPayload,
  createTicket,
  moveTicket,
} from '@servitakt/dev/testing/ticketFactories';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate} from '@servitakt/domain';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

async function listHistoryEvents() {
  const entries = await tenant.listRecords('ticketEntries');
  return entries.flatMap(entry =>
    entry.kind === 'history' ? [entry.events] : [],
  );
}

describe('createTicket', () => {
  test('starts in the first status and copies the names that its row shows', async () => {
    const customer = await createCustomer(tenant);
    const contact = await createContact(tenant, customer.id);

    const ticket = await createTicket(tenant, {
      customerId: customer.id,
      contactId: contact.id,
      assigneeId: tenant.admin.id,
    });

    expect(ticket).toMatchObject({
      statusId: 'new',
      isClosed: false,
      source: 'manual',
      customerName: customer.name,
      contactName: contact.name,
      assigneeName: tenant.admin.name,
    });
  });

  test('is searchable by number, title and customer', async () => {
    const customer = await createCustomer(tenant, {name: 'Müller KG'});

    const {searchTokens} = await createTicket(tenant, {
      title: 'VPN',
      customerId: customer.id,
    });

    expect(searchTokens).toEqual(
      expect.arrayContaining(['1', 'vpn', 'muller']),
    );
  });

  test("rejects another customer's contact", async () => {
    const customer = await createCustomer(tenant);
    const otherCustomer = await createCustomer(tenant);
    const contact = await createContact(tenant, otherCustomer.id);

    const result = await tenant.tryCommand(
      'createTicket',
      buildTicketPayload({customerId: customer.id, contactId: contact.id}),
    );

    expect(result).toMatchObject({failure: {rule: 'contactOfOtherCustomer'}});
  });
});

describe('changeTicketStatus', () => {
  test('rejects a status that is not in allowedNext', async () => {
    const ticket = await createTicket(tenant);

    const result = await tenant.tryCommand(
      'changeTicketStatus',
      buildFieldUpdate(ticket, {statusId: 'closed'}),
    );

    expect(result).toMatchObject({
      failure: {kind: 'invalidTransition', fromName: 'New', toName: 'Closed'},
    });
    expect(await tenant.getRecord('tickets', ticket.id)).toEqual(ticket);
  });

  test('rejects an unknown status', async () => {
    const ticket = await createTicket(tenant);

    const result = await tenant.tryCommand(
      'changeTicketStatus',
      buildFieldUpdate(ticket, {statusId: 'missing'}),
    );

    expect(result).toMatchObject({failure: {kind: 'notFound'}});
  });

  test('closing sets closedAt', async () => {
    const ticket = await moveTicket(tenant, await createTicket(tenant), [
      'inProgress',
      'closed',
    ]);

    expect(ticket).toMatchObject({isClosed: true, closedAt: ticket.updatedAt});
  });

  test('reopening clears closedAt', async () => {
    const ticket = await moveTicket(tenant, await createTicket(tenant), [
      'inProgress',
      'closed',
      'inProgress',
    ]);

    expect(ticket).toMatchObject({isClosed: false, closedAt: null});
  });

  test("a move from an outdated status keeps the server's status", async () => {
    const ticket = await createTicket(tenant);
    await moveTicket(tenant, ticket, ['waiting']);

    const result = await tenant.tryCommand(
      'changeTicketStatus',
      buildFieldUpdate(ticket, {statusId: 'inProgress'}),
    );

    expect(result).toMatchObject({
      conflicts: [{field: 'statusId', serverValue: 'waiting'}],
    });
    expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
      statusId: 'waiting',
    });
  });

  test('the same move by two users is no conflict and one history event', async () => {
    const ticket = await createTicket(tenant);
    await moveTicket(tenant, ticket, ['inProgress']);

    const result = await tenant.tryCommand(
      'changeTicketStatus',
      buildFieldUpdate(ticket, {statusId: 'inProgress'}),
    );

    expect(result).toMatchObject({isAccepted: true, conflicts: []});
    expect(await listHistoryEvents()).toHaveLength(2);
  });
});

describe('addTicketNote', () => {
  test("stores the note with its author in the ticket's scope", async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Support');
    const {id: customerId} = await createCustomer(tenant, {departmentId});
    const {id: ticketId} = await createTicket(tenant, {customerId});
    const note = {id: randomUUID(), ticketId, body: 'Toner replaced'};

    await tenant.runCommand('addTicketNote', note);

    expect(await tenant.getRecord('ticketEntries', note.id)).toMatchObject({
      ...note,
      kind: 'note',
      authorId: tenant.admin.id,
      customerId,
      departmentId,
    });
  });

  test('rejects a blank note', async () => {
    const {id: ticketId} = await createTicket(tenant);

    expect(
      await tenant.tryCommand('addTicketNote', {
        id: randomUUID(),
        ticketId,
        body: ' \n',
      }),
    ).toMatchObject({failure: {kind: 'invalidInput', fields: ['body']}});
  });
});

test("no command reaches another department's ticket", async () => {
  const {id: departmentId} = await createDepartment(tenant, 'Support');
  const {id: customerId} = await createCustomer(tenant, {departmentId});
  const ticket = await createTicket(tenant, {customerId});
  const dispatcher = await addDepartmentUser(tenant, 'dispatcher');

  const results = await Promise.all([
    tenant.tryCommand(
      'updateTicket',
      buildFieldUpdate(ticket, {customerId: null}),
      dispatcher,
    ),
    tenant.tryCommand(
      'changeTicketStatus',
      buildFieldUpdate(ticket, {statusId: 'inProgress'}),
      dispatcher,
    ),
    tenant.tryCommand(
      'addTicketNote',
      {id: randomUUID(), ticketId: ticket.id, body: 'Note'},
      dispatcher,
    ),
  ]);

  const notFound = {failure: {kind: 'notFound'}};
  expect(results).toMatchObject([notFound, notFound, notFound]);
});

test('the history has one entry per command, with an event per changed field', async () => {
  const ticket = await createTicket(tenant);
  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {title: 'VPN', assigneeId: tenant.admin.id}),
  );
  await moveTicket(tenant, ticket, ['inProgress']);

  expect(await listHistoryEvents()).toEqual([
    [{type: 'created'}],
    [
      {type: 'titleChanged', title: 'VPN'},
      {type: 'assigneeChanged', assigneeName: tenant.admin.name},
    ],
    [{type: 'statusChanged', statusName: 'In progress'}],
  ]);
});
