import {randomUUID} from 'node:crypto';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {createContact} from '@servitakt/dev/testing/customerFactories';
import {
  addPortalCustomer,
  buildPortalTicketPayload,
  createPortalTicket,
} from '@servitakt/dev/testing/portalFactories';
import {
  buildReplyPayload,
  createTenantWithManualOutbox,
  uploadContent,
} from '@servitakt/dev/testing/replyFactories';
import {setSlaPolicy} from '@servitakt/dev/testing/slaFactories';
import type {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import type {AttachmentInfo, Contact, Ticket, User} from '@servitakt/domain';

let tenant: TestTenant;
let user: User;
let contact: Contact;

beforeEach(async () => {
  ({tenant} = await createTenantWithManualOutbox());
  ({user, contact} = await addPortalCustomer(tenant));
});

async function createClosedTicket(): Promise<Ticket> {
  const ticket = await createTicket(tenant, {
    customerId: user.customerId,
    assigneeId: tenant.admin.id,
  });
  return moveTicket(tenant, ticket, ['inProgress', 'closed']);
}

function tryMessage(
  {id: ticketId}: Ticket,
  caller = user,
  attachments: AttachmentInfo[] = [],
) {
  return tenant.tryCommand(
    'addPortalMessage',
    {id: randomUUID(), ticketId, body: 'It jams again.', attachments},
    caller,
  );
}

function tryRating({id}: Ticket, caller = user) {
  return tenant.tryCommand(
    'rateTicket',
    {id, starCount: 4, comment: 'Quick'},
    caller,
  );
}

async function listReplyNoticeRecipients(): Promise<string[]> {
  return (await tenant.listRecords('outboxMails'))
    .filter(
      ({tenantId, subject}) =>
        tenantId === tenant.id && subject.startsWith('Test Systemhaus replied'),
    )
    .map(({to}) => to);
}

describe('createPortalTicket', () => {
  test("takes the caller's customer and contact, whatever the payload names", async () => {
    const other = await addPortalCustomer(tenant);
    const fields = {title: 'Printer', customerId: other.user.customerId};

    expect(await createPortalTicket(tenant, user, fields)).toMatchObject({
      source: 'portal',
      customerId: user.customerId,
      contactId: contact.id,
    });
  });

  test('starts the SLA', async () => {
    await setSlaPolicy(tenant);

    const {slaDueAt} = await createPortalTicket(tenant, user);

    expect(slaDueAt).toEqual(expect.any(Number));
  });

  test('dispatches', async () => {
    await createPortalTicket(tenant, user);

    expect(await tenant.listRecords('ticketEntries')).toContainEqual(
      expect.objectContaining({
        events: [expect.objectContaining({type: 'dispatched'})],
      }),
    );
  });

  test('makes the uploaded file public', async () => {
    const file = await uploadContent(tenant, Buffer.from('photo'), {
      caller: user,
    });

    await createPortalTicket(tenant, user, {attachments: [file]});

    expect(await tenant.getRecord('attachments', file.id)).toMatchObject({
      isPublic: true,
      customerId: user.customerId,
    });
  });

  test("does not overwrite another customer's ticket", async () => {
    const {id} = await createPortalTicket(
      tenant,
      (await addPortalCustomer(tenant)).user,
    );

    expect(
      await tenant.tryCommand(
        'createPortalTicket',
        buildPortalTicketPayload({id}),
        user,
      ),
    ).toMatchObject({failure: {kind: 'alreadyExists'}});
  });

  test('is refused without naming the plan while the tenant is read-only', async () => {
    await tenant.changeRecords(async records =>
      records.update('tenants', await records.get('tenants', tenant.id), {
        isReadOnly: true,
      }),
    );

    expect(
      await tenant.tryCommand(
        'createPortalTicket',
        buildPortalTicketPayload(),
        user,
      ),
    ).toMatchObject({failure: {kind: 'ruleViolated', rule: 'portalReadOnly'}});
  });
});

describe('addPortalMessage', () => {
  test('reopens a closed ticket', async () => {
    const ticket = await createClosedTicket();

    await tryMessage(ticket);

    expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
      isClosed: false,
      statusId: 'inProgress',
    });
  });

  test('notifies the assignee', async () => {
    await tryMessage(await createClosedTicket());

    expect(await tenant.listRecords('notifications')).toMatchObject([
      {ownerId: tenant.admin.id, content: {kind: 'customerReplied'}},
    ]);
  });

  test("refuses another customer's ticket", async () => {
    const other = await addPortalCustomer(tenant);

    expect(
      await tryMessage(await createClosedTicket(), other.user),
    ).toMatchObject({failure: {kind: 'notFound'}});
  });

  test('joins the target of a merged ticket', async () => {
    const source = await createPortalTicket(tenant, user);
    const {id} = await createPortalTicket(tenant, user);
    await tenant.runCommand('mergeTicket', {id: source.id, mergedIntoId: id});

    await tryMessage(source);

    expect(await tenant.listRecords('portalMessages')).toContainEqual(
      expect.objectContaining({ticketId: id, body: 'It jams again.'}),
    );
  });

  test('refuses a ticket without a customer', async () => {
    expect(await tryMessage(await createTicket(tenant))).toMatchObject({
      failure: {kind: 'notFound'},
    });
  });

  test("refuses another user's upload", async () => {
    const file = await uploadContent(tenant, Buffer.from('internal'));

    expect(
      await tryMessage(await createClosedTicket(), user, [file]),
    ).toMatchObject({failure: {rule: 'uploadIncomplete'}});
  });
});

describe('rateTicket', () => {
  test('stores the rating on the ticket', async () => {
    const ticket = await createClosedTicket();

    await tryRating(ticket);

    expect((await tenant.getRecord('tickets', ticket.id)).rating).toEqual({
      starCount: 4,
      comment: 'Quick',
      authorName: user.name,
    });
  });

  test('refuses a second rating', async () => {
    const ticket = await createClosedTicket();
    await tryRating(ticket);

    expect(await tryRating(ticket)).toMatchObject({
      failure: {rule: 'ticketAlreadyRated'},
    });
  });

  test('refuses an open ticket', async () => {
    expect(
      await tryRating(await createPortalTicket(tenant, user)),
    ).toMatchObject({failure: {rule: 'ticketNotClosed'}});
  });

  test("refuses another customer's ticket", async () => {
    const other = await addPortalCustomer(tenant);

    expect(
      await tryRating(await createClosedTicket(), other.user),
    ).toMatchObject({failure: {kind: 'notFound'}});
  });
});

describe('a staff reply', () => {
  async function tryReply(to: string, cc: string[] = []) {
    const {id} = await createPortalTicket(tenant, user);
    return tenant.tryCommand(
      'sendTicketReply',
      buildReplyPayload(id, {to, cc}),
    );
  }

  test('without a mailbox is mailed to the portal user', async () => {
    await tryReply(user.email);

    expect(await listReplyNoticeRecipients()).toEqual([user.email]);
  });

  test('without a mailbox lists the recipients that it cannot reach', async () => {
    await tryReply(user.email, ['max@fremd.example']);

    expect(
      (await tenant.listRecords('ticketEntries')).find(
        ({kind}) => kind === 'reply',
      ),
    ).toMatchObject({
      deliveryStatus: 'sent',
      refusedRecipients: ['max@fremd.example'],
    });
  });

  test("without a mailbox does not go to another customer's portal user", async () => {
    const other = await addPortalCustomer(tenant);

    expect(await tryReply(other.user.email)).toMatchObject({
      failure: {rule: 'mailboxMissing'},
    });
  });

  test('through a mailbox needs no notice for its recipient', async () => {
    await connectMailbox(tenant);

    await tryReply(user.email);

    expect(await listReplyNoticeRecipients()).toEqual([]);
  });

  test("to another person of the customer is announced to the ticket's contact", async () => {
    await connectMailbox(tenant);
    await createContact(tenant, user.customerId!, {
      email: 'chef@kunde.example',
    });

    await tryReply('chef@kunde.example');

    expect(await listReplyNoticeRecipients()).toEqual([user.email]);
  });

  test('to a third party is not announced', async () => {
    await connectMailbox(tenant);

    await tryReply('sales@supplier.example');

    expect(await listReplyNoticeRecipients()).toEqual([]);
  });
});
