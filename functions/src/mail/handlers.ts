import {
  assertRule,
  buildQuery,
  getCalendarDay,
  getDayRange,
  mailQueries,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {encryptCredential} from './credentialCipher';

const addImapMailbox: CommandHandler<'addImapMailbox'> = async (
  {records, secrets},
  {id, email, imap, password, importFromDay},
) => {
  const [mailboxes, users] = await Promise.all([
    records.listAll(buildQuery(mailQueries.mailboxes)),
    records.listAll(buildQuery(mailQueries.usersByEmail, {equals: {email}})),
  ]);
  // A user's sign-in codes would become tickets that every colleague can read.
  assertRule(
    'mailboxAddressInUse',
    ![...mailboxes, ...users].some(record => record.email === email),
  );
  const mailbox = records.create('mailboxes', {
    id,
    provider: 'imap',
    email,
    imap,
    importFromAt: getDayRange(importFromDay ?? getCalendarDay(records.now))
      .from,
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

export const mailHandlers = {addImapMailbox};
