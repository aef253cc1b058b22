import {
  encodeFields,
  getRecordPath,
  type Mailbox,
  type MailboxState,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {decodeRecord} from '../records/firestoreQuery';
import {importMails} from './importMails';
import type {ImportResult} from './MailImporter';
import {getMailboxError, MailboxAccessError} from './MailboxAccessError';
import {openMailbox} from './mailboxClient';
import {findKnownMessageIds} from './ThreadIndex';

/** After this time a poll starts no further batch; the next poll continues at the cursor. */
const POLL_TIME_LIMIT_MS = 30_000;

async function readState(
  {firestore}: Dependencies,
  {tenantId, id}: Mailbox,
): Promise<MailboxState> {
  return decodeRecord<'mailboxStates'>(
    await firestore.doc(getRecordPath(tenantId, 'mailboxStates', id)).get(),
  );
}

/** The state is no business data and changes with every poll, so it bypasses the audit trail. */
async function updateState(
  {firestore, getNow}: Dependencies,
  {tenantId, id}: Mailbox,
  values: Partial<MailboxState>,
): Promise<void> {
  await firestore
    .doc(getRecordPath(tenantId, 'mailboxStates', id))
    .update(encodeFields({...values, updatedAt: getNow()}));
}

/**
 * Imports the new mail of `mailbox` and stores the success or the error in its
 * state. The cursor advances only after a commit, and an import is idempotent,
 * so a crashed or overlapping poll loses and duplicates nothing.
 */
export async function pollMailbox(
  dependencies: Dependencies,
  mailbox: Mailbox,
): Promise<ImportResult[]> {
  const {firestore, getNow} = dependencies;
  const deadline = getNow() + POLL_TIME_LIMIT_MS;
  const results: ImportResult[] = [];
  try {
    const state = await readState(dependencies, mailbox);
    if (state.lastError && state.lastError.retryAt > getNow()) return results;
    const client = await openMailbox(dependencies, mailbox);
    const batches = client.fetchNewMails({
      cursor: state.cursor,
      importFromAt: mailbox.importFromAt,
      findKnownIds: messageIds =>
        findKnownMessageIds(firestore, mailbox.tenantId, messageIds),
    });
    for await (const {mails, cursor} of batches) {
      results.push(...(await importMails(dependencies, mailbox, mails)));
      await updateState(dependencies, mailbox, {cursor});
      if (getNow() > deadline) break;
    }
    await updateState(dependencies, mailbox, {
      lastSuccessAt: getNow(),
      lastError: null,
    });
  } catch (error) {
    const kind = getMailboxError(error);
    const retryAfterMs =
      error instanceof MailboxAccessError ? error.retryAfterMs : 0;
    const log = kind === 'internal' ? logger.error : logger.warn;
    log(
      `Poll of mailbox id=${mailbox.id} tenantId=${mailbox.tenantId} failed`,
      error,
    );
    await updateState(dependencies, mailbox, {
      lastError: {kind, at: getNow(), retryAt: getNow() + retryAfterMs},
    });
  }
  return results;
}

/** Polls the mailboxes of all tenants at once, so that a dead one delays no other. */
export async function pollMailboxes(dependencies: Dependencies): Promise<void> {
  const {docs} = await dependencies.firestore
    .collectionGroup('mailboxes')
    .get();
  await Promise.all(
    docs.map(snapshot =>
      pollMailbox(dependencies, decodeRecord<'mailboxes'>(snapshot)).catch(
        (error: unknown) =>
          logger.error(
            `State of mailbox path=${snapshot.ref.path} was not stored`,
            error,
          ),
      ),
    ),
  );
}
