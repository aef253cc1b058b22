import {randomUUID} from 'node:crypto';
import type {ImapConnection, MailboxState, PayloadOf} from '@servitakt/domain';
import type {Dependencies} from '@servitakt/functions/src/dependencies';
import type {ImportResult} from '@servitakt/functions/src/mail/MailImporter';
import {pollMailbox} from '@servitakt/functions/src/mail/pollMailboxes';
import {LOOPBACK_HOST} from '../environment/ports';
import {getRunningPorts} from '../environment/settings';
import {
  appendGraphMails,
  GRAPH_CLIENT_SECRET,
  GRAPH_CONNECTION,
} from '../graph/graphAccount';
import type {TestTenant} from '../testing/TestTenant';
import {composeMail, type MailFields} from './composeMail';
import {appendMails, IMAP_PASSWORD, type LocalImapAccount} from './imapAccount';

type MailboxPayload = PayloadOf<'addMailbox'>;

export interface ConnectedMailbox extends LocalImapAccount {
  id: string;
  payload: MailboxPayload;
  /** Appends raw messages to the inbox. They become tickets with the next poll. */
  deliver: (...sources: (Buffer | string)[]) => Promise<void>;
  /** Polls only this mailbox, in this process. */
  poll: (overrides?: Partial<Dependencies>) => Promise<ImportResult[]>;
  /** Composes one mail to this mailbox, delivers it and polls. */
  receive: (fields: MailFields) => Promise<ImportResult>;
  getState: () => Promise<MailboxState>;
}

function generateAddress(): string {
  return `support-${randomUUID()}@systemhaus.example`;
}

/** Acknowledgements are off, because they would change a thread while a test reads it. */
export function buildMailboxPayload({
  address = generateAddress(),
  port = getRunningPorts().imap,
}: Partial<LocalImapAccount> = {}): MailboxPayload & {
  connection: ImapConnection;
} {
  const server = {host: LOOPBACK_HOST, security: 'starttls'} as const;
  return {
    id: randomUUID(),
    email: address,
    connection: {
      provider: 'imap',
      username: address,
      imap: {...server, port},
      smtp: {...server, port: getRunningPorts().smtp},
    },
    password: IMAP_PASSWORD,
    importFromDay: null,
    sendsAcknowledgement: false,
  };
}

/** The fields that put a mailbox on the Graph stand-in. */
export const GRAPH_MAILBOX_FIELDS = {
  connection: GRAPH_CONNECTION,
  password: GRAPH_CLIENT_SECRET,
};

/** Adds a new, empty mailbox to `tenant`, by default on the local IMAP and SMTP servers. */
export async function connectMailbox(
  tenant: TestTenant,
  {
    address = generateAddress(),
    port = getRunningPorts().imap,
    ...fields
  }: Partial<LocalImapAccount & MailboxPayload> = {},
): Promise<ConnectedMailbox> {
  const payload = {...buildMailboxPayload({address, port}), ...fields};
  const {id, email, connection} = payload;
  // Dovecot stores a future receipt time as now, so a mailbox must not start in the future.
  const getNow = (): number =>
    Math.min(tenant.dependencies.getNow(), Date.now());
  await tenant.withClock(getNow).runCommand('addMailbox', payload);

  const deliver: ConnectedMailbox['deliver'] = async (...sources) => {
    const receivedAt = tenant.dependencies.getNow();
    if (connection.provider === 'graph')
      await appendGraphMails(email, sources, receivedAt);
    else await appendMails({address, port}, sources, receivedAt);
  };
  const poll: ConnectedMailbox['poll'] = async overrides =>
    pollMailbox(
      {...tenant.dependencies, ...overrides},
      await tenant.getRecord('mailboxes', id),
    );
  const getState: ConnectedMailbox['getState'] = () =>
    tenant.getRecord('mailboxStates', id);
  const receive: ConnectedMailbox['receive'] = async mailFields => {
    await deliver(await composeMail({to: email, ...mailFields}));
    const result = (await poll()).at(-1);
    if (result) return result;
    const {lastError} = await getState();
    throw new Error(
      `Poll of address=${address} imported nothing: lastError=${JSON.stringify(lastError)}`,
    );
  };
  return {address, port, id, payload, deliver, poll, receive, getState};
}
