import type {MailboxError} from '@servitakt/domain';
import {ImapFlow, type ImapFlowOptions} from 'imapflow';
import {resolveServerAddress, type ServerAccount} from '../../mail/hostGuard';
import {MailboxAccessError} from '../../mail/MailboxAccessError';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function buildImapOptions(
  account: ServerAccount,
): Promise<ImapFlowOptions> {
  const {port, security, username, password, hostPolicy} = account;
  return {
    ...(await resolveServerAddress(account)),
    port,
    secure: security === 'tls',
    doSTARTTLS: security === 'starttls' && hostPolicy.requiresStartTls,
    auth: {user: username, pass: password},
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    disableAutoIdle: true,
    logger: false,
  };
}

export async function createImapClient(
  account: ServerAccount,
): Promise<ImapFlow> {
  const client = new ImapFlow(await buildImapOptions(account));
  // A connection error also rejects the pending command. Without a listener it would end the process.
  client.on('error', () => undefined);
  return client;
}

interface ImapErrorFields {
  code?: string;
  authenticationFailed?: boolean;
  tlsFailed?: boolean;
  responseStatus?: string;
}

function classifyImapError({
  code = '',
  authenticationFailed,
  tlsFailed,
  responseStatus,
}: ImapErrorFields): MailboxError {
  if (tlsFailed || /TLS|SSL|CERT|SIGNATURE/.test(code)) return 'tlsFailed';
  if (authenticationFailed) return 'authenticationFailed';
  return responseStatus ? 'commandRefused' : 'unreachable';
}

export function convertImapError(error: unknown): MailboxAccessError {
  return error instanceof MailboxAccessError
    ? error
    : new MailboxAccessError(
        classifyImapError(error as ImapErrorFields),
        error,
      );
}
