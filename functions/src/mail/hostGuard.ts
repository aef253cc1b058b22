import {lookup} from 'node:dns/promises';
import {isIP} from 'node:net';
import type {MailServer} from '@servitakt/domain';
import ipaddr from 'ipaddr.js';
import {MailboxAccessError} from './MailboxAccessError';

export interface HostPolicy {
  /** Returns every IP address of `host`, the preferred one first. */
  resolveHost: (host: string) => Promise<string[]>;
  /** Range names of ipaddr.js. `unicast` is every address without a special purpose. */
  allowedRanges: readonly ('unicast' | 'loopback')[];
  /** Whether a `starttls` mailbox must be upgraded to TLS before the login. */
  requiresStartTls: boolean;
}

export const publicHostPolicy: HostPolicy = {
  resolveHost: async host =>
    (await lookup(host, {all: true}))
      .sort((first, second) => first.family - second.family)
      .map(({address}) => address),
  allowedRanges: ['unicast'],
  requiresStartTls: true,
};

/**
 * Returns the IP address to connect to. The caller must not resolve `host`
 * again, because a second DNS answer can differ from the checked one.
 */
export async function resolveAllowedAddress(
  {resolveHost, allowedRanges}: HostPolicy,
  host: string,
): Promise<string> {
  const addresses = await resolveHost(host).catch((error: unknown) => {
    throw new MailboxAccessError('hostNotFound', error);
  });
  if (!addresses[0]) throw new MailboxAccessError('hostNotFound');
  const isAllowed = addresses.every(address =>
    allowedRanges.some(range => range === ipaddr.process(address).range()),
  );
  if (!isAllowed) throw new MailboxAccessError('hostNotAllowed');
  return addresses[0];
}

export interface ServerAccount extends MailServer {
  username: string;
  password: string;
  hostPolicy: HostPolicy;
}

/** Returns the checked IP address to connect to, and the name that its certificate must have. */
export async function resolveServerAddress({
  host,
  hostPolicy,
}: ServerAccount): Promise<{host: string; servername: string | undefined}> {
  return {
    host: await resolveAllowedAddress(hostPolicy, host),
    servername: isIP(host) ? undefined : host,
  };
}
