import {randomUUID} from 'node:crypto';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {
  createCallback,
  requestCallback,
} from '@servitakt/dev/testing/callbackFactories';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {
  addPortalCustomer,
  createPortalTicket,
} from '@servitakt/dev/testing/portalFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate, type Ticket, type User} from '@servitakt/domain';

let tenant: TestTenant;
let user: User;
let ticket: Ticket;

const METADATA = {
  tenantId: expect.any(String),
  createdAt: expect.any(Number),
  updatedAt: expect.any(Number),
};

beforeEach(async () => {
  tenant = await TestTenant.create();
  ({user} = await addPortalCustomer(tenant));
  ticket = await createPortalTicket(tenant, user);
});

async function listMessageBodies(): Promise<string[]> {
  return (await tenant.listRecords('portalMessages')).map(({body}) => body);
}

test('a portal ticket holds no internal field', async () => {
  expect(await tenant.getRecord('portalTickets', ticket.id)).toEqual({
    ...METADATA,
    id: ticket.id,
    customerId: user.customerId,
    number: 1,
    title: ticket.title,
    contactName: 'Petra Hansen',
    stage: expect.any(String),
    isClosed: false,
    rating: null,
  });
});

test('the portal tenant holds no plan', async () => {
  expect(await tenant.getRecord('portalTenants', tenant.id)).toEqual({
    ...METADATA,
    id: tenant.id,
    name: 'Test Systemhaus',
    isReadOnly: false,
  });
});

test('a change between open statuses does not write the portal ticket', async () => {
  const before = await tenant.getRecord('portalTickets', ticket.id);

  await moveTicket(tenant, ticket, ['inProgress']);

  expect(await tenant.getRecord('portalTickets', ticket.id)).toEqual(before);
});

test('closing a ticket closes the portal ticket', async () => {
  await moveTicket(tenant, ticket, ['inProgress', 'closed']);

  expect(await tenant.getRecord('portalTickets', ticket.id)).toMatchObject({
    stage: 'closed',
    isClosed: true,
  });
});

test('a ticket without a customer has no portal ticket', async () => {
  await createTicket(tenant);

  expect(await tenant.listRecords('portalTickets')).toHaveLength(1);
});

test('notes and history are not copied', async () => {
  await tenant.runCommand('addTicketNote', {
    id: randomUUID(),
    ticketId: ticket.id,
    body: 'Internal',
  });

  expect(await listMessageBodies()).toEqual(['It jams.']);
});

test("only a verified sender's mail is copied", async () => {
  const mailbox = await connectMailbox(tenant);

  await mailbox.receive({from: user.email, subject: '[#1]', text: 'Verified'});
  await mailbox.receive({
    from: 'max@fremd.example',
    subject: '[#1]',
    text: 'Unverified',
  });

  expect(await listMessageBodies()).toEqual(['It jams.', 'Verified']);
});

test('a portal ticket cannot move to another customer', async () => {
  const {id: customerId} = await createCustomer(tenant, {
    name: 'Autohaus Nord',
  });

  const result = await tenant.tryCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {customerId}),
  );

  expect(result).toMatchObject({failure: {rule: 'ticketCustomerFixed'}});
});

test('a ticket discarded as spam leaves the portal', async () => {
  await tenant.runCommand('setTicketSpam', {id: ticket.id, isSpam: true});

  expect(await tenant.listRecords('portalTickets')).toEqual([]);
});

test('a restored ticket returns to the portal', async () => {
  await tenant.runCommand('setTicketSpam', {id: ticket.id, isSpam: true});

  await tenant.runCommand('setTicketSpam', {id: ticket.id, isSpam: false});

  expect(await tenant.listRecords('portalTickets')).toMatchObject([
    {id: ticket.id, createdAt: ticket.createdAt},
  ]);
});

test('the target of a merge replaces the ticket and shows its messages', async () => {
  const {id} = await createTicket(tenant, {customerId: user.customerId});

  await tenant.runCommand('mergeTicket', {id: ticket.id, mergedIntoId: id});

  expect(await tenant.listRecords('portalTickets')).toMatchObject([{id}]);
  expect(await tenant.listRecords('portalMessages')).toMatchObject([
    {ticketId: id},
  ]);
});

test("a portal callback holds neither the staff's note nor the due time", async () => {
  const callback = await requestCallback(tenant, user);

  await tenant.runCommand(
    'updateCallback',
    buildFieldUpdate(callback, {note: 'Internal'}),
  );

  expect(await tenant.getRecord('portalCallbacks', callback.id)).toEqual({
    ...METADATA,
    id: callback.id,
    customerId: user.customerId,
    name: 'Petra Hansen',
    phone: callback.phone,
    topic: 'New laptop',
    doneAt: null,
  });
});

test('a callback noted by staff is not copied', async () => {
  await createCallback(tenant, {customerId: user.customerId});

  expect(await tenant.listRecords('portalCallbacks')).toEqual([]);
});
