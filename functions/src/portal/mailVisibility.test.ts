import {
  connectMailbox,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {
  addPortalUser,
  createPortalContact,
} from '@servitakt/dev/testing/portalFactories';
import {
  createTenantWithManualOutbox,
  sendReply,
} from '@servitakt/dev/testing/replyFactories';
import type {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate, type Ticket} from '@servitakt/domain';

const REQUESTER = 'anna@berger.example';
const SUPPLIER = 'sales@supplier.example';

let tenant: TestTenant;
let mailbox: ConnectedMailbox;
let customerId: string;

beforeEach(async () => {
  ({tenant} = await createTenantWithManualOutbox());
  mailbox = await connectMailbox(tenant);
  ({id: customerId} = await createCustomer(tenant, {
    mailDomains: ['berger.example'],
  }));
});

async function getTicket(): Promise<Ticket> {
  return (await tenant.listRecords('tickets'))[0]!;
}

async function receiveRequest(from = REQUESTER): Promise<Ticket> {
  await mailbox.receive({
    from,
    subject: 'Printer',
    text: 'Request',
    attachments: [{filename: 'error.txt', content: 'E42'}],
  });
  return getTicket();
}

async function receiveAnswer(from: string): Promise<void> {
  await mailbox.receive({from, subject: '[#1]', text: 'Answer'});
}

async function changeCustomer(newCustomerId: string | null): Promise<void> {
  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(await getTicket(), {customerId: newCustomerId}),
  );
}

async function listPortalBodies(): Promise<string[]> {
  const messages = await tenant.listRecords('portalMessages');
  return messages.map(({body}) => body.trim()).sort();
}

test("an unknown sender's mail appears once the ticket gets a customer", async () => {
  await receiveRequest('anna@private.example');

  await changeCustomer(customerId);

  expect(await listPortalBodies()).toEqual(['Request']);
});

describe('a ticket that staff forwarded', () => {
  let ticket: Ticket;

  beforeEach(async () => {
    ticket = await receiveRequest(tenant.admin.email);
    await changeCustomer(customerId);
  });

  test("shows none of the forwarder's mail", async () => {
    await receiveAnswer(tenant.admin.email);

    expect(await listPortalBodies()).toEqual([]);
  });

  test('does not show a reply to the forwarder', async () => {
    const reply = await sendReply(tenant, ticket.id, {to: tenant.admin.email});

    expect(reply.isPublic).toBe(false);
  });
});

describe('the mail of a supplier in CC', () => {
  beforeEach(async () => {
    const ticket = await receiveRequest();
    await sendReply(tenant, ticket.id, {
      to: REQUESTER,
      cc: [SUPPLIER],
      body: 'Reply',
    });
    await moveTicket(tenant, await getTicket(), ['waiting']);
    await receiveAnswer(SUPPLIER);
  });

  test('is not shown', async () => {
    expect(await listPortalBodies()).toEqual(['Reply', 'Request']);
  });

  test('does not resume the ticket', async () => {
    expect((await getTicket()).statusId).toBe('waiting');
  });
});

test.each([
  [SUPPLIER, [], false],
  [SUPPLIER, ['ben@berger.example'], true],
])('a reply to %s with cc=%j has isPublic=%s', async (to, cc, isPublic) => {
  const {id} = await receiveRequest();

  expect(await sendReply(tenant, id, {to, cc})).toMatchObject({isPublic});
});

describe('a ticket that moves to another customer', () => {
  let ticket: Ticket;
  let otherCustomerId: string;

  beforeEach(async () => {
    ticket = await receiveRequest();
    ({id: otherCustomerId} = await createCustomer(tenant, {
      name: 'Autohaus Nord',
    }));
  });

  test('hides its messages', async () => {
    await changeCustomer(otherCustomerId);

    expect(await listPortalBodies()).toEqual([]);
  });

  test('hides its messages if it had no customer in between', async () => {
    await changeCustomer(null);
    await changeCustomer(otherCustomerId);

    expect(await listPortalBodies()).toEqual([]);
  });

  test('hides its attachments', async () => {
    await changeCustomer(otherCustomerId);

    expect(await tenant.listRecords('attachments')).toMatchObject([
      {isPublic: false},
      {isPublic: false},
    ]);
  });

  test('loses its rating', async () => {
    const contact = await createPortalContact(tenant, customerId);
    const user = await addPortalUser(tenant, contact.id);
    await moveTicket(tenant, ticket, ['inProgress', 'closed']);
    await tenant.runCommand(
      'rateTicket',
      {id: ticket.id, starCount: 2, comment: 'Slow'},
      user,
    );

    await changeCustomer(otherCustomerId);

    expect(await tenant.getRecord('portalTickets', ticket.id)).toMatchObject({
      customerId: otherCustomerId,
      rating: null,
    });
  });

  test("does not show the requester's later mail", async () => {
    await changeCustomer(otherCustomerId);

    await receiveAnswer(REQUESTER);

    expect(await listPortalBodies()).toEqual([]);
  });
});
