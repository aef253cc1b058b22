import {
  buildMailboxPayload,
  connectMailbox,
} from '@servitakt/dev/mail/connectMailbox';
import {IMAP_PASSWORD} from '@servitakt/dev/mail/imapAccount';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';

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
    'addImapMailbox',
    buildMailboxPayload(),
    dispatcher,
  );

  expect(result).toMatchObject({failure: {kind: 'permissionDenied'}});
});

test("a user's sign-in address is refused", async () => {
  const result = await tenant.tryCommand(
    'addImapMailbox',
    buildMailboxPayload({address: tenant.admin.email}),
  );

  expect(result).toMatchObject(ADDRESS_IN_USE);
});

test('an address that is already connected is refused', async () => {
  const {address} = await connectMailbox(tenant);

  const result = await tenant.tryCommand(
    'addImapMailbox',
    buildMailboxPayload({address}),
  );

  expect(result).toMatchObject(ADDRESS_IN_USE);
});
