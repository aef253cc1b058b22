import {setTimeout as sleep} from 'node:timers/promises';
import {
  canReusePassword,
  hasPermission,
  type Mailbox,
  type MailboxAccess,
  type MailboxError,
  type MailboxTestResult,
} from '@servitakt/domain';
import {HttpsError} from 'firebase-functions/https';
import {assertSessionCurrent, type VerifiedSession} from '../auth/session';
import type {Dependencies} from '../dependencies';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {getMailboxError} from './MailboxAccessError';
import {
  createMailboxClient,
  openMailbox,
  type MailboxClient,
} from './mailboxClient';

/** Below the app's 15 s request timeout. */
const TEST_TIMEOUT_MS = 12_000;

function readStoredMailbox(
  dependencies: Dependencies,
  session: VerifiedSession,
  id: string,
): Promise<Mailbox | null> {
  return runAuditedTransaction(
    dependencies,
    {tenantId: session.tenantId, cause: 'testMailbox'},
    async records => {
      const [caller, mailbox] = await Promise.all([
        records.find('users', session.userId),
        records.find('mailboxes', id),
      ]);
      assertSessionCurrent(session, caller);
      if (!hasPermission(caller.role, 'manageMailboxes'))
        throw new HttpsError(
          'permission-denied',
          `role=${caller.role} lacks manageMailboxes`,
        );
      return mailbox;
    },
  );
}

function createTestClient(
  dependencies: Dependencies,
  access: MailboxAccess,
  stored: Mailbox | null,
): Promise<MailboxClient> {
  if (access.password !== null)
    return Promise.resolve(
      createMailboxClient(dependencies, access, access.password),
    );
  if (stored && canReusePassword(stored, access))
    return openMailbox(dependencies, stored);
  throw new HttpsError(
    'invalid-argument',
    `password is required, because mailbox id=${access.id} is new or its connection differs`,
  );
}

function awaitError(check: Promise<void>): Promise<MailboxError | null> {
  return Promise.race([
    check.then(() => null, getMailboxError),
    sleep(TEST_TIMEOUT_MS, 'unreachable' as const, {ref: false}),
  ]);
}

/** Tries receiving and sending with settings that need not be saved. It stores nothing. */
export async function testMailbox(
  dependencies: Dependencies,
  session: VerifiedSession,
  access: MailboxAccess,
): Promise<MailboxTestResult> {
  const stored = await readStoredMailbox(dependencies, session, access.id);
  const pendingClient = createTestClient(dependencies, access, stored);
  const [receiveError, sendError] = await Promise.all([
    awaitError(pendingClient.then(client => client.checkReceiving())),
    awaitError(pendingClient.then(client => client.checkSending())),
  ]);
  return {receiveError, sendError};
}
