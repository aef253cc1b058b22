import {isIP} from 'node:net';
import type {ImapSettings, MailboxError} from '@servitakt/domain';
import {ImapFlow, type ImapFlowOptions} from 'imapflow';
import {resolveAllowedAddress, type HostPolicy} from '../../mail/hostGuard';
import {PollError} from '../../mail/PollError';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface ImapAccount extends ImapSettings {
  password: string;
  hostPolicy: HostPolicy;
}

/** Addresses the IP address that the host guard checked, and verifies the certificate for `host`. */
export async function buildImapOptions({
  host,
  port,
  security,
  username,
  password,
  hostPolicy,
}: ImapAccount): Promise<ImapFlowOptions> {
  return {
    host: await resolveAllowedAddress(hostPolicy, host),
    servername: isIP(host) ? undefined : host,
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
  account: ImapAccount,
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

export function convertToPollError(error: unknown): PollError {
  return error instanceof PollError
    ? error
    : new PollError(classifyImapError(error as ImapErrorFields), error);
}
