import {
  assertRule,
  buildQuery,
  canReusePassword,
  getCalendarDay,
  getDayRange,
  mailQueries,
  type PayloadOf,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import type {RecordTransaction} from '../records/RecordTransaction';
import {encryptCredential} from './credentialCipher';
import {retryTicketReply, sendTicketReply} from './replyHandlers';

type MailboxPayload = PayloadOf<'updateMailbox'>;

/** A user's sign-in codes would become tickets that every colleague can read. */
async function assertAddressUnused(
  records: RecordTransaction,
  {id, email}: MailboxPayload,
): Promise<void> {
  const [mailboxes, users] = await Promise.all([
    records.listAll(buildQuery(mailQueries.mailboxes)),
    records.listAll(buildQuery(mailQueries.usersByEmail, {equals: {email}})),
  ]);
  assertRule(
    'mailboxAddressInUse',
    users.length === 0 &&
      mailboxes.every(mailbox => mailbox.id === id || mailbox.email !== email),
  );
}

function getImportStart({importFromDay}: MailboxPayload, now: number): number {
  return getDayRange(importFromDay ?? getCalendarDay(now)).from;
}

const addMailbox: CommandHandler<'addMailbox'> = async (
  {records, secrets},
  payload,
) => {
  const {id, email, connection, password, sendsAcknowledgement} = payload;
  await assertAddressUnused(records, payload);
  const mailbox = records.create('mailboxes', {
    id,
    email,
    connection,
    sendsAcknowledgement,
    importFromAt: getImportStart(payload, records.now),
  });
  records.create('mailboxSecrets', {
    id,
    passwordCipher: encryptCredential(secrets.credentialKey, mailbox, password),
  });
  records.create('mailboxStates', {
    id,
    cursor: null,
    lastSuccessAt: null,
    lastError: null,
  });
};

const updateMailbox: CommandHandler<'updateMailbox'> = async (
  {records, secrets},
  payload,
) => {
  const {id, email, connection, password, sendsAcknowledgement} = payload;
  const [mailbox, secret, state] = await Promise.all([
    records.get('mailboxes', id),
    records.get('mailboxSecrets', id),
    records.get('mailboxStates', id),
  ]);
  await assertAddressUnused(records, payload);
  const isSameAccount = canReusePassword(mailbox, payload);
  assertRule('mailboxPasswordRequired', isSameAccount || password !== null);
  const importFromAt = getImportStart(payload, records.now);
  records.update('mailboxes', mailbox, {
    email,
    connection,
    sendsAcknowledgement,
    importFromAt,
  });
  if (password !== null)
    records.update('mailboxSecrets', secret, {
      passwordCipher: encryptCredential(
        secrets.credentialKey,
        mailbox,
        password,
      ),
    });
  if (!isSameAccount || importFromAt !== mailbox.importFromAt)
    records.update('mailboxStates', state, {cursor: null});
};

const removeMailbox: CommandHandler<'removeMailbox'> = async (
  {records},
  {id},
) => {
  await Promise.all(
    (['mailboxes', 'mailboxSecrets', 'mailboxStates'] as const).map(
      async collection =>
        records.delete(collection, await records.get(collection, id)),
    ),
  );
};

const saveCannedReply: CommandHandler<'saveCannedReply'> = async (
  {records},
  fields,
) => {
  const cannedReply = await records.find('cannedReplies', fields.id);
  if (cannedReply) records.update('cannedReplies', cannedReply, fields);
  else records.create('cannedReplies', fields);
};

const deleteCannedReply: CommandHandler<'deleteCannedReply'> = async (
  {records},
  {id},
) => {
  records.delete('cannedReplies', await records.get('cannedReplies', id));
};

export const mailHandlers = {
  addMailbox,
  updateMailbox,
  removeMailbox,
  sendTicketReply,
  retryTicketReply,
  saveCannedReply,
  deleteCannedReply,
};
