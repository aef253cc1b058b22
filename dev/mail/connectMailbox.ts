import {randomUUID} from 'node:crypto';
import type {MailboxState, PayloadOf} from '@servitakt/domain';
import type {Dependencies} from '@servitakt/functions/src/dependencies';
import type {ImportResult} from '@servitakt/functions/src/mail/MailImporter';
import {pollMailbox} from '@servitakt/functions/src/mail/pollMailboxes';
import {LOOPBACK_HOST} from '../environment/ports';
import {getRunningPorts} from '../environment/settings';
import type {TestTenant} from '../testing/TestTenant';
import {composeMail, type MailFields} from './composeMail';
import {appendMails, IMAP_PASSWORD, type LocalImapAccount} from './imapAccount';

type MailboxPayload = PayloadOf<'addImapMailbox'>;

export interface ConnectedMailbox extends LocalImapAccount {
  id: string;
  /** Appends raw messages to the inbox. They become tickets with the next poll. */
  deliver: (...sources: (Buffer | string)[]) => Promise<void>;
  /** Polls only this mailbox, in this process. */
  poll: (overrides?: Partial<Dependencies>) => Promise<ImportResult[]>;
  /** Composes one mail to this mailbox, delivers it and polls. */
  receive: (fields: MailFields) => Promise<ImportResult>;
  getState: () => Promise<MailboxState>;
}

export function buildMailboxPayload({
  address = `support-${randomUUID()}@systemhaus.example`,
  port = getRunningPorts().imap,
}: Partial<LocalImapAccount> = {}): MailboxPayload {
  return {
    id: randomUUID(),
    email: address,
    imap: {host: LOOPBACK_HOST, port, security: 'starttls', username: address},
    password: IMAP_PASSWORD,
    importFromDay: null,
  };
}

/** Adds a new, empty mailbox on the local IMAP server to `tenant`. */
export async function connectMailbox(
  tenant: TestTenant,
  {address, port, ...fields}: Partial<LocalImapAccount & MailboxPayload> = {},
): Promise<ConnectedMailbox> {
  const payload = {...buildMailboxPayload({address, port}), ...fields};
  await tenant.runCommand('addImapMailbox', payload);
  const mailbox = await tenant.getRecord('mailboxes', payload.id);
  const account = {address: mailbox.imap.username, port: mailbox.imap.port};

  const deliver: ConnectedMailbox['deliver'] = (...sources) =>
    appendMails(account, sources, tenant.dependencies.getNow());
  const poll: ConnectedMailbox['poll'] = overrides =>
    pollMailbox({...tenant.dependencies, ...overrides}, mailbox);
  const getState: ConnectedMailbox['getState'] = () =>
    tenant.getRecord('mailboxStates', mailbox.id);
  const receive: ConnectedMailbox['receive'] = async mailFields => {
    await deliver(await composeMail({to: mailbox.email, ...mailFields}));
    const result = (await poll()).at(-1);
    if (result) return result;
    const {lastError} = await getState();
    throw new Error(
      `Poll of address=${account.address} imported nothing: lastError=${JSON.stringify(lastError)}`,
    );
  };
  return {...account, id: mailbox.id, deliver, poll, receive, getState};
}
