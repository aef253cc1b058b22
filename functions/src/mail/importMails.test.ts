import {composeMail, type MailFields} from '@servitakt/dev/mail/composeMail';
import {
  connectMailbox,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {
  buildQuery,
  MAX_NAME_LENGTH,
  ticketQueries,
  type MailEntry,
} from '@servitakt/domain';
import {MAX_MAIL_BYTES} from './incomingMail';

jest.mock('firebase-functions/logger');

const REQUESTER = 'anna@kunde.example';
let tenant: TestTenant;
let mailbox: ConnectedMailbox;

beforeEach(async () => {
  tenant = await TestTenant.create();
  mailbox = await connectMailbox(tenant);
  await tenant.runCommand('setIncomingDispatch', {
    dispatchesIncomingTickets: false,
  });
});

function receiveMail(fields: MailFields = {}) {
  return mailbox.receive({
    from: REQUESTER,
    subject: 'Printer',
    text: 'Jammed',
    ...fields,
  });
}

async function getFirstTicket() {
  return (await tenant.listRecords('tickets'))[0]!;
}

async function getLastMail() {
  const entries = await tenant.listRecords('ticketEntries');
  return entries.findLast(({kind}) => kind === 'mail') as MailEntry;
}

async function receiveClosedTicket() {
  await receiveMail();
  return moveTicket(tenant, await getFirstTicket(), ['inProgress', 'closed']);
}

describe('a new mail', () => {
  test('from an unknown sender becomes a ticket without a customer', async () => {
    await receiveMail();

    expect(await getFirstTicket()).toMatchObject({
      number: 1,
      title: 'Printer',
      description: '',
      source: 'mail',
      statusId: 'new',
      requesterEmail: REQUESTER,
      customerId: null,
    });
  });

  test("from a contact belongs to the contact's customer, whoever owns the domain", async () => {
    await createCustomer(tenant, {mailDomains: ['kunde.example']});
    const customer = await createCustomer(tenant, {name: 'Praxis am Markt'});
    const contact = await createContact(tenant, customer.id, {
      email: REQUESTER,
    });

    await receiveMail({from: REQUESTER.toUpperCase()});

    expect(await getFirstTicket()).toMatchObject({
      customerId: customer.id,
      contactId: contact.id,
    });
  });

  test('without a subject gets a title', async () => {
    await receiveMail({subject: ''});

    expect((await getFirstTicket()).title).toBe('Mail without a subject');
  });

  test('with only HTML beside an attachment has a text', async () => {
    await receiveMail({
      text: undefined,
      html: '<p>Gr&uuml;&szlig;e</p>',
      attachments: [{filename: 'log.txt', content: 'log'}],
    });

    expect(await getLastMail()).toMatchObject({
      body: 'Grüße',
      attachments: [{name: 'log.txt'}],
    });
  });

  test('is imported while the tenant is read-only', async () => {
    await tenant.changeRecords(async records =>
      records.update('tenants', await records.get('tenants', tenant.id), {
        isReadOnly: true,
      }),
    );

    expect(await receiveMail()).toMatchObject({outcome: 'created'});
  });

  test('is audited', async () => {
    await receiveMail();

    expect(await tenant.listRecords('auditEntries')).toContainEqual(
      expect.objectContaining({
        cause: 'importMails',
        entity: 'tickets',
        userId: null,
      }),
    );
  });
});

describe('a reply', () => {
  test('keeps its quoted history in quotedBody', async () => {
    await receiveMail();

    await receiveMail({
      subject: 'Re: [#1]',
      text: 'Still jammed\n\n> Restart it',
    });

    expect(await getLastMail()).toMatchObject({
      body: 'Still jammed',
      quotedBody: '> Restart it',
    });
  });

  test('from the customer reopens the ticket with a history entry', async () => {
    await receiveClosedTicket();

    await receiveMail({subject: '[#1]'});

    expect(await getFirstTicket()).toMatchObject({
      statusId: 'inProgress',
      isClosed: false,
      closedAt: null,
    });
    expect((await tenant.listRecords('ticketEntries')).at(-1)).toMatchObject({
      authorId: null,
      events: [{type: 'statusChanged', statusName: 'In progress'}],
    });
  });

  test.each([
    ['a stranger', () => 'stranger@other.example', true],
    ['staff', () => tenant.admin.email, false],
  ])(
    'from %s does not reopen the ticket',
    async (_name, getAddress, unverifiedSender) => {
      await receiveClosedTicket();

      await receiveMail({from: getAddress(), subject: '[#1]'});

      expect(await getLastMail()).toMatchObject({
        from: getAddress(),
        unverifiedSender,
      });
      expect((await getFirstTicket()).isClosed).toBe(true);
    },
  );

  test('from the customer resumes a waiting ticket', async () => {
    await receiveMail({});
    await moveTicket(tenant, await getFirstTicket(), ['waiting']);

    await receiveMail({subject: '[#1]'});

    expect(await getFirstTicket()).toMatchObject({statusId: 'inProgress'});
  });

  test('from an earlier CC recipient is verified', async () => {
    await receiveMail({cc: 'partner@other.example'});

    await receiveMail({from: 'partner@other.example', subject: '[#1]'});

    expect(await getLastMail()).toMatchObject({
      from: 'partner@other.example',
      unverifiedSender: false,
    });
  });

  test('in the same batch as its ticket is attached in order', async () => {
    const texts = Array.from({length: 12}, (_, index) => `Mail ${index}`);
    const sources = texts.map((text, index) =>
      composeMail({
        from: REQUESTER,
        text,
        messageId: `<${index}@kunde.example>`,
        references: '<0@kunde.example>',
      }),
    );
    await mailbox.deliver(...(await Promise.all(sources)));

    await mailbox.poll();

    const {id: ticketId} = await getFirstTicket();
    const newestFirst = await tenant.changeRecords(records =>
      records.listAll(buildQuery(ticketQueries.entries, {equals: {ticketId}})),
    );
    expect(newestFirst).toMatchObject(texts.toReversed().map(body => ({body})));
  });
});

describe('a mail that cannot be stored in full', () => {
  test('has its long subject shortened to a title', async () => {
    await receiveMail({subject: '😀'.repeat(2000)});

    expect((await getFirstTicket()).title).toBe(
      `${'😀'.repeat(MAX_NAME_LENGTH / 2 - 1)}…`,
    );
  });

  test('says that its long body was shortened', async () => {
    await receiveMail({text: '€€€€€€€€€ '.repeat(60_000)});

    expect((await getLastMail()).body).toMatch(
      /^This mail is very long.*\n\n€€€/,
    );
  });

  test('says that it exceeds the size limit', async () => {
    const line = `${'x'.repeat(998)}\r\n`;
    await mailbox.deliver(
      `From: ${REQUESTER}\r\nSubject: Scan\r\n\r\n${line.repeat(MAX_MAIL_BYTES / line.length + 1)}`,
    );

    await mailbox.poll();

    expect(await getLastMail()).toMatchObject({
      subject: 'Scan',
      body: expect.stringContaining('larger than 35 MB'),
    });
  });

  test.each([
    ['binary data', Buffer.from([0xff, 0xfe, 0x01, 0x80])],
    [
      'too many parts',
      `From: ${REQUESTER}\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${'--b\r\n\r\nx\r\n'.repeat(2000)}`,
    ],
  ])(
    'says that it is malformed (%s) and does not block the next mail',
    async (_name, source) => {
      await mailbox.deliver(source);

      await receiveMail();

      expect(await tenant.listRecords('tickets')).toMatchObject([
        {title: 'Unreadable mail'},
        {title: 'Printer'},
      ]);
      expect((await tenant.listRecords('ticketEntries'))[0]).toMatchObject({
        body: expect.stringContaining('This mail is damaged'),
      });
    },
  );
});
