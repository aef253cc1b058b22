import {
  buildMailboxPayload,
  connectMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {composeMail} from '@servitakt/dev/mail/composeMail';
import {appendMails, IMAP_PASSWORD} from '@servitakt/dev/mail/imapAccount';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {DAY_MS, getCalendarDay} from '@servitakt/domain';

const ADDRESS_IN_USE = {
  failure: {kind: 'ruleViolated', rule: 'mailboxAddressInUse'},
};
let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

test.each([
  'mailboxes',
  'mailboxSecrets',
  'auditEntries',
  'commandReceipts',
] as const)('the password is not readable in %s', async collection => {
  await connectMailbox(tenant);

  const records = await tenant.listRecords(collection);

  expect(records).not.toHaveLength(0);
  expect(JSON.stringify(records)).not.toContain(IMAP_PASSWORD);
});

test('a dispatcher cannot add a mailbox', async () => {
  const dispatcher = await tenant.addUser('dispatcher');

  const result = await tenant.tryCommand(
    'addMailbox',
    buildMailboxPayload(),
    dispatcher,
  );

  expect(result).toMatchObject({failure: {kind: 'permissionDenied'}});
});

test("a user's sign-in address is refused", async () => {
  const result = await tenant.tryCommand(
    'addMailbox',
    buildMailboxPayload({address: tenant.admin.email}),
  );

  expect(result).toMatchObject(ADDRESS_IN_USE);
});

test('an address that is already connected is refused', async () => {
  const {address} = await connectMailbox(tenant);

  const result = await tenant.tryCommand(
    'addMailbox',
    buildMailboxPayload({address}),
  );

  expect(result).toMatchObject(ADDRESS_IN_USE);
});

test('an update without a password keeps the stored one', async () => {
  const mailbox = await connectMailbox(tenant);

  await tenant.runCommand('updateMailbox', {
    ...mailbox.payload,
    password: null,
  });

  expect(await mailbox.receive({from: 'anna@kunde.example'})).toMatchObject({
    outcome: 'created',
  });
});

test('the stored password is not reused for another server', async () => {
  const {id, address} = await connectMailbox(tenant);

  const result = await tenant.tryCommand('updateMailbox', {
    ...buildMailboxPayload({address, port: 1}),
    id,
    password: null,
  });

  expect(result).toMatchObject({failure: {rule: 'mailboxPasswordRequired'}});
});

test('an earlier start day imports the mail that was skipped', async () => {
  const mailbox = await connectMailbox(tenant);
  const receivedAt = Date.now() - 3 * DAY_MS;
  await appendMails(
    mailbox,
    [await composeMail({from: 'anna@kunde.example'})],
    receivedAt,
  );
  await mailbox.receive({from: 'ben@kunde.example'});

  await tenant.runCommand('updateMailbox', {
    ...mailbox.payload,
    importFromDay: getCalendarDay(receivedAt),
  });

  expect(await mailbox.poll()).toMatchObject([
    {outcome: 'created'},
    {outcome: 'duplicate'},
  ]);
});

test('removing a mailbox deletes its password', async () => {
  const {id} = await connectMailbox(tenant);

  await tenant.runCommand('removeMailbox', {id});

  expect(await tenant.listRecords('mailboxSecrets')).toEqual([]);
});

test('saving a canned reply again replaces its text', async () => {
  const fields = {id: 'restart', title: 'Restart', body: 'Please restart.'};
  await tenant.runCommand('saveCannedReply', fields);

  await tenant.runCommand('saveCannedReply', {...fields, body: 'Restart it.'});

  expect(await tenant.listRecords('cannedReplies')).toMatchObject([
    {body: 'Restart it.'},
  ]);
});
