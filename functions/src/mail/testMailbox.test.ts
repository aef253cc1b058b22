import {
  buildMailboxPayload,
  connectMailbox,
  GRAPH_MAILBOX_FIELDS,
} from '@servitakt/dev/mail/connectMailbox';
import {getSession, TestTenant} from '@servitakt/dev/testing/TestTenant';
import type {MailboxAccess, MailboxError} from '@servitakt/domain';
import {testMailbox} from './testMailbox';

let tenant: TestTenant;

beforeAll(async () => {
  tenant = await TestTenant.create();
});

function runTest(fields: Partial<MailboxAccess>, caller = tenant.admin) {
  return testMailbox(tenant.dependencies, getSession(caller), {
    ...buildMailboxPayload(),
    ...fields,
  });
}

test.each<[string, Partial<MailboxAccess>, MailboxError | null]>([
  ['IMAP and SMTP', {}, null],
  ['a wrong password', {password: 'wrong'}, 'authenticationFailed'],
  ['Graph', GRAPH_MAILBOX_FIELDS, null],
  [
    'a wrong client secret',
    {...GRAPH_MAILBOX_FIELDS, password: 'wrong'},
    'authenticationFailed',
  ],
  [
    'missing Graph permissions',
    {...GRAPH_MAILBOX_FIELDS, email: 'forbidden@systemhaus.example'},
    'accessDenied',
  ],
  [
    'an unknown Graph user',
    {...GRAPH_MAILBOX_FIELDS, email: 'unknown@systemhaus.example'},
    'mailboxNotFound',
  ],
])(
  'the test of %s reports both directions',
  async (_description, fields, error) => {
    expect(await runTest(fields)).toEqual({
      receiveError: error,
      sendError: error,
    });
  },
);

test('a stored mailbox is tested with its stored password', async () => {
  const {payload} = await connectMailbox(tenant);

  expect(await runTest({...payload, password: null})).toEqual({
    receiveError: null,
    sendError: null,
  });
});

test('the stored password is not used for another account', async () => {
  const {id} = await connectMailbox(tenant);

  await expect(runTest({id, password: null})).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('a dispatcher cannot run the test', async () => {
  await expect(
    runTest({}, await tenant.addUser('dispatcher')),
  ).rejects.toMatchObject({code: 'permission-denied'});
});
