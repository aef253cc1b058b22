import {
  encodeFields,
  getRecordPath,
  type Mailbox,
  type MailboxState,
  type RecordOf,
} from '@servitakt/domain';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../dependencies';
import {fetchNewMails} from '../integrations/imap/fetchNewMails';
import {decodeRecord} from '../records/firestoreQuery';
import {decryptCredential} from './credentialCipher';
import {importMails} from './importMails';
import type {ImportResult} from './MailImporter';
import {PollError} from './PollError';

/** After this time a poll starts no further batch; the next poll continues at the cursor. */
const POLL_TIME_LIMIT_MS = 30_000;

async function readMailboxRecord<
  Name extends 'mailboxSecrets' | 'mailboxStates',
>(
  {firestore}: Dependencies,
  {tenantId, id}: Mailbox,
  collection: Name,
): Promise<RecordOf<Name>> {
  return decodeRecord<Name>(
    await firestore.doc(getRecordPath(tenantId, collection, id)).get(),
  );
}

async function readPassword(
  dependencies: Dependencies,
  mailbox: Mailbox,
): Promise<string> {
  const {passwordCipher} = await readMailboxRecord(
    dependencies,
    mailbox,
    'mailboxSecrets',
  );
  try {
    return decryptCredential(
      dependencies.secrets.credentialKey,
      mailbox,
      passwordCipher,
    );
  } catch (error) {
    throw new PollError('credentialsUnreadable', error);
  }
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
  const {getNow, hostPolicy} = dependencies;
  const deadline = getNow() + POLL_TIME_LIMIT_MS;
  const results: ImportResult[] = [];
  try {
    const [password, state] = await Promise.all([
      readPassword(dependencies, mailbox),
      readMailboxRecord(dependencies, mailbox, 'mailboxStates'),
    ]);
    const batches = fetchNewMails(
      {...mailbox.imap, password, hostPolicy},
      {cursor: state.cursor, importFromAt: mailbox.importFromAt},
    );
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
    const kind = error instanceof PollError ? error.kind : 'internal';
    const log = kind === 'internal' ? logger.error : logger.warn;
    log(
      `Poll of mailbox id=${mailbox.id} tenantId=${mailbox.tenantId} failed`,
      error,
    );
    await updateState(dependencies, mailbox, {lastError: {kind, at: getNow()}});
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
