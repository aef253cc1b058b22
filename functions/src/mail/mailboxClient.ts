import {
  getRecordPath,
  type Mailbox,
  type MailboxState,
} from '@servitakt/domain';
import type {SendMailOptions} from 'nodemailer';
import type {Dependencies} from '../dependencies';
import {GraphMailbox} from '../integrations/graph/GraphMailbox';
import {checkInbox, fetchNewMails} from '../integrations/imap/fetchNewMails';
import {checkSmtpLogin, sendOverSmtp} from '../integrations/smtp/mailboxSender';
import {decodeRecord} from '../records/firestoreQuery';
import {decryptCredential} from './credentialCipher';
import type {RawMail} from './incomingMail';
import {MailboxAccessError} from './MailboxAccessError';

export interface FetchRange {
  cursor: MailboxState['cursor'];
  importFromAt: number;
  /** Returns those of `messageIds` that have been imported. */
  findKnownIds: (messageIds: string[]) => Promise<Set<string>>;
}

export interface MailBatch {
  mails: RawMail[];
  /** The cursor to store once `mails` are imported. */
  cursor: MailboxState['cursor'];
}

/** One mailbox at its provider. Each member throws `MailboxAccessError`. */
export interface MailboxClient {
  /** Yields the inbox's messages after `range.cursor`, oldest first. It changes nothing at the provider. */
  fetchNewMails: (range: FetchRange) => AsyncGenerator<MailBatch>;
  /** Returns the refused recipients, if the provider accepted the mail for others. */
  sendMail: (mail: SendMailOptions) => Promise<string[]>;
  checkReceiving: () => Promise<void>;
  checkSending: () => Promise<void>;
}

export function createMailboxClient(
  {hostPolicy, fetchMicrosoft}: Dependencies,
  {email, connection}: Pick<Mailbox, 'email' | 'connection'>,
  password: string,
): MailboxClient {
  if (connection.provider === 'graph')
    return new GraphMailbox(
      {...connection, clientSecret: password, fetchMicrosoft},
      email,
    );
  const login = {username: connection.username, password, hostPolicy};
  const imapAccount = {...connection.imap, ...login};
  const smtpAccount = {...connection.smtp, ...login};
  return {
    fetchNewMails: range => fetchNewMails(imapAccount, range),
    sendMail: mail => sendOverSmtp(smtpAccount, mail),
    checkReceiving: () => checkInbox(imapAccount),
    checkSending: () => checkSmtpLogin(smtpAccount),
  };
}

/** Returns the client of a stored mailbox, with its stored password. */
export async function openMailbox(
  dependencies: Dependencies,
  mailbox: Mailbox,
): Promise<MailboxClient> {
  const {firestore, secrets} = dependencies;
  const snapshot = await firestore
    .doc(getRecordPath(mailbox.tenantId, 'mailboxSecrets', mailbox.id))
    .get();
  try {
    const {passwordCipher} = decodeRecord<'mailboxSecrets'>(snapshot);
    return createMailboxClient(
      dependencies,
      mailbox,
      decryptCredential(secrets.credentialKey, mailbox, passwordCipher),
    );
  } catch (error) {
    throw new MailboxAccessError('credentialsUnreadable', error);
  }
}
