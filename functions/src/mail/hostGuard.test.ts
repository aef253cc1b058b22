import {buildImapOptions} from '../integrations/imap/imapClient';
import {checkSmtpLogin} from '../integrations/smtp/mailboxSender';
import {
  publicHostPolicy,
  resolveAllowedAddress,
  type HostPolicy,
} from './hostGuard';

// No test in this file opens a connection or queries DNS.
const HOST = 'imap.systemhaus.example';
const PUBLIC_ADDRESS = '93.184.216.34';

function buildPolicy(addresses: string[]): HostPolicy {
  return {...publicHostPolicy, resolveHost: () => Promise.resolve(addresses)};
}

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '::1',
  '::',
  'fe80::1',
  'fd00::1',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
])('a host that resolves to %s is refused', async address => {
  await expect(
    resolveAllowedAddress(buildPolicy([address]), HOST),
  ).rejects.toMatchObject({kind: 'hostNotAllowed'});
});

test('one private address among public ones is refused', async () => {
  await expect(
    resolveAllowedAddress(buildPolicy([PUBLIC_ADDRESS, '10.1.2.3']), HOST),
  ).rejects.toMatchObject({kind: 'hostNotAllowed'});
});

test('a failed lookup is reported as hostNotFound', async () => {
  const policy = {
    ...publicHostPolicy,
    resolveHost: () => Promise.reject(new Error('ENOTFOUND')),
  };

  await expect(resolveAllowedAddress(policy, HOST)).rejects.toMatchObject({
    kind: 'hostNotFound',
  });
});

test('the client addresses the checked IP address and requires TLS for the host name', async () => {
  const options = await buildImapOptions({
    host: HOST,
    port: 143,
    security: 'starttls',
    username: 'support',
    password: 'password',
    hostPolicy: buildPolicy([PUBLIC_ADDRESS]),
  });

  expect(options).toMatchObject({
    host: PUBLIC_ADDRESS,
    servername: HOST,
    doSTARTTLS: true,
  });
});

test('the SMTP client asks the guard before it connects', async () => {
  const hostPolicy = {
    ...publicHostPolicy,
    resolveHost: jest.fn().mockResolvedValue([]),
  };

  await expect(
    checkSmtpLogin({
      host: HOST,
      port: 587,
      security: 'starttls',
      username: 'support',
      password: 'password',
      hostPolicy,
    }),
  ).rejects.toMatchObject({kind: 'hostNotFound'});
  expect(hostPolicy.resolveHost).toHaveBeenCalledWith(HOST);
});
