import type {MailboxError} from '@servitakt/domain';
import {
  createTransport,
  type SendMailOptions,
  type Transporter,
} from 'nodemailer';
import {resolveServerAddress, type ServerAccount} from '../../mail/hostGuard';
import {MailboxAccessError} from '../../mail/MailboxAccessError';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;
const SIZE_EXCEEDED_CODE = 552;

interface SmtpErrorFields {
  code?: string;
  responseCode?: number;
  command?: string;
  message: string;
}

function classifySmtpError({
  code,
  responseCode = 0,
  command,
  message,
}: SmtpErrorFields): MailboxError {
  if (
    code === 'ETLS' ||
    (code === 'ESOCKET' && /certificate|SSL|TLS/i.test(message))
  )
    return 'tlsFailed';
  if (responseCode >= 400 && responseCode < 500) return 'throttled';
  if (code === 'EAUTH') return 'authenticationFailed';
  if (command === 'RCPT TO') return 'recipientRefused';
  if (responseCode === SIZE_EXCEEDED_CODE) return 'messageTooLarge';
  return responseCode >= 500 ? 'commandRefused' : 'unreachable';
}

async function runSmtpSession<Result>(
  account: ServerAccount,
  sendCommands: (transport: Transporter) => Promise<Result>,
): Promise<Result> {
  const {port, security, username, password, hostPolicy} = account;
  const {host, servername} = await resolveServerAddress(account);
  const transport = createTransport({
    host,
    port,
    tls: {servername},
    secure: security === 'tls',
    requireTLS: security === 'starttls' && hostPolicy.requiresStartTls,
    auth: {user: username, pass: password},
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  try {
    return await sendCommands(transport);
  } catch (error) {
    throw new MailboxAccessError(
      classifySmtpError(error as SmtpErrorFields),
      error,
    );
  } finally {
    transport.close();
  }
}

/** Returns the recipients that the server refused while it accepted others. */
export function sendOverSmtp(
  account: ServerAccount,
  mail: SendMailOptions,
): Promise<string[]> {
  return runSmtpSession(account, async transport => {
    const {rejected} = (await transport.sendMail(mail)) as {rejected: string[]};
    return rejected;
  });
}

export async function checkSmtpLogin(account: ServerAccount): Promise<void> {
  await runSmtpSession(account, transport => transport.verify());
}
