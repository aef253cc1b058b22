import {randomBytes} from 'node:crypto';
import {
  buildMailboxPayload,
  connectMailbox,
  GRAPH_MAILBOX_FIELDS,
  type ConnectedMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {fetchMailsFrom} from '@servitakt/dev/testing/capturedMail';
import {
  buildReplyPayload,
  createTenantWithManualOutbox,
  deliverTicketMailsOf,
  sendReply,
  uploadContent,
} from '@servitakt/dev/testing/replyFactories';
import type {TestClock} from '@servitakt/dev/testing/TestClock';
import type {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {getRunningPorts} from '@servitakt/dev/environment/settings';
import {controlGraphInbox} from '@servitakt/dev/graph/graphAccount';
import {MINUTE_MS} from '@servitakt/domain';
import {MAX_REPLY_ATTEMPT_COUNT} from './deliverReply';

jest.mock('firebase-functions/logger');

const REQUEST_ID = '<request@kunde.example>';

let tenant: TestTenant;
let clock: TestClock;

beforeEach(async () => {
  ({tenant, clock} = await createTenantWithManualOutbox());
});

async function receiveRequest(mailbox: ConnectedMailbox, subject = 'Printer') {
  const result = await mailbox.receive({
    from: 'anna@kunde.example',
    subject,
    messageId: REQUEST_ID,
  });
  clock.advance(MINUTE_MS);
  return (result as {ticketId: string}).ticketId;
}

describe.each([
  ['SMTP', {}],
  ['Graph', GRAPH_MAILBOX_FIELDS],
])('a reply over %s', (_provider, fields) => {
  let mailbox: ConnectedMailbox;
  let ticketId: string;

  beforeEach(async () => {
    mailbox = await connectMailbox(tenant, fields);
    ticketId = await receiveRequest(mailbox);
  });

  test('has the tag, the reply headers and the recipients', async () => {
    const {messageId, deliveryStatus} = await sendReply(tenant, ticketId, {
      cc: ['ben@kunde.example'],
    });

    expect(deliveryStatus).toBe('sent');
    expect(await fetchMailsFrom(mailbox.address)).toMatchObject([
      {
        subject: 'Re: [#1] Printer',
        recipients: ['anna@kunde.example', 'ben@kunde.example'],
        messageId,
        inReplyTo: REQUEST_ID,
        references: [REQUEST_ID],
        isAutomatic: false,
      },
    ]);
  });

  test('carries its attachment', async () => {
    const info = await uploadContent(tenant, randomBytes(500_000));

    await sendReply(tenant, ticketId, {attachments: [info]});

    expect(await fetchMailsFrom(mailbox.address)).toMatchObject([
      {attachments: [{name: info.name, size: info.size}]},
    ]);
  });
});

test("a reply ends with its author's signature", async () => {
  const mailbox = await connectMailbox(tenant);
  const {id} = tenant.admin;
  await tenant.changeRecords(records =>
    records.create('mailSignatures', {id, ownerId: id, signature: 'Anke'}),
  );

  await sendReply(tenant, await receiveRequest(mailbox), {body: 'Done.'});

  expect((await fetchMailsFrom(mailbox.address))[0]?.text.trim()).toBe(
    'Done.\n\nAnke',
  );
});

test('a reply leaves through the mailbox that received the request', async () => {
  await connectMailbox(tenant, {email: 'a@systemhaus.example'});
  const mailbox = await connectMailbox(tenant);

  expect(await sendReply(tenant, await receiveRequest(mailbox))).toMatchObject({
    mailboxId: mailbox.id,
  });
});

test("another ticket's tag in the title is not in the subject", async () => {
  const ticketId = await receiveRequest(
    await connectMailbox(tenant),
    'AW: [#99] Printer',
  );

  expect(await sendReply(tenant, ticketId)).toMatchObject({
    subject: 'Re: [#1] Printer',
  });
});

test('the answer of a CC recipient is attached and verified, even without the tag', async () => {
  const mailbox = await connectMailbox(tenant);
  const ticketId = await receiveRequest(mailbox);
  const {messageId} = await sendReply(tenant, ticketId, {
    cc: ['ben@partner.example'],
  });
  clock.advance(MINUTE_MS);

  await mailbox.receive({from: 'ben@partner.example', inReplyTo: messageId});

  expect((await tenant.listRecords('ticketEntries')).at(-1)).toMatchObject({
    ticketId,
    from: 'ben@partner.example',
    unverifiedSender: false,
  });
});

test('a tenant without a mailbox cannot reply', async () => {
  const {id} = await createTicket(tenant);

  expect(
    await tenant.tryCommand('sendTicketReply', buildReplyPayload(id)),
  ).toMatchObject({failure: {rule: 'mailboxMissing'}});
});

describe('a failed delivery', () => {
  async function connectAndReply(
    fields: Parameters<typeof connectMailbox>[1],
    replyFields: Parameters<typeof sendReply>[2] = {},
  ) {
    const mailbox = await connectMailbox(tenant, fields);
    return {
      mailbox,
      reply: await sendReply(
        tenant,
        (await createTicket(tenant)).id,
        replyFields,
      ),
    };
  }

  test('names a refused recipient as its cause', async () => {
    const {reply} = await connectAndReply({}, {to: 'unknown@kunde.example'});

    expect(reply).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: 'recipientRefused',
    });
  });

  test('to one CC recipient is reported on the sent reply', async () => {
    const {reply} = await connectAndReply({}, {cc: ['unknown@kunde.example']});

    expect(reply).toMatchObject({
      deliveryStatus: 'sent',
      refusedRecipients: ['unknown@kunde.example'],
    });
  });

  test("above Graph's request limit is too large", async () => {
    const attachments = [await uploadContent(tenant, randomBytes(2_500_000))];

    const {reply} = await connectAndReply(GRAPH_MAILBOX_FIELDS, {attachments});

    expect(reply).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: 'messageTooLarge',
    });
  });

  test('succeeds on retry once the password is corrected', async () => {
    const {mailbox, reply} = await connectAndReply({password: 'wrong'});
    await tenant.runCommand('updateMailbox', {
      ...mailbox.payload,
      password: buildMailboxPayload().password,
    });

    await tenant.runCommand('retryTicketReply', {id: reply.id});
    await deliverTicketMailsOf(tenant);

    expect(reply.deliveryError).toBe('authenticationFailed');
    expect(await fetchMailsFrom(mailbox.address)).toHaveLength(1);
  });

  test('is repeated without the user after throttling', async () => {
    const address = `throttled-${tenant.id.toLowerCase()}@systemhaus.example`;
    await controlGraphInbox(address, 'throttle/60');
    const {reply} = await connectAndReply({...GRAPH_MAILBOX_FIELDS, address});

    clock.advance(MINUTE_MS);
    await deliverTicketMailsOf(tenant);

    expect(reply).toMatchObject({
      deliveryStatus: 'sending',
      deliveryError: 'throttled',
    });
    expect(await tenant.getRecord('ticketEntries', reply.id)).toMatchObject({
      deliveryStatus: 'sent',
      deliveryError: null,
    });
  });

  test('is given up after the last attempt', async () => {
    const {connection} = buildMailboxPayload();
    // The IMAP server's greeting is no SMTP.
    const smtp = {...connection.smtp, port: getRunningPorts().imap};
    const {reply} = await connectAndReply({connection: {...connection, smtp}});

    for (let attempt = 1; attempt < MAX_REPLY_ATTEMPT_COUNT; attempt++) {
      clock.advance(60 * MINUTE_MS);
      await deliverTicketMailsOf(tenant);
    }

    expect(reply.deliveryStatus).toBe('sending');
    expect(await tenant.getRecord('ticketEntries', reply.id)).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: 'unreachable',
    });
  });
});
