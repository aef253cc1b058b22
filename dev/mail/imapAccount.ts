import {ImapFlow} from 'imapflow';
import {LOOPBACK_HOST} from '../environment/ports';

/** The local IMAP servers accept this password for every user name. */
export const IMAP_PASSWORD = 'development-imap-password';

export interface LocalImapAccount {
  port: number;
  /** Also the user name. */
  address: string;
}

/** Runs `sendCommands` on a connection that is logged in to `account`. */
export async function runImapSession(
  {port, address}: LocalImapAccount,
  sendCommands: (client: ImapFlow) => Promise<void>,
): Promise<void> {
  const client = new ImapFlow({
    host: LOOPBACK_HOST,
    port,
    secure: false,
    doSTARTTLS: false,
    auth: {user: address, pass: IMAP_PASSWORD},
    logger: false,
  });
  await client.connect();
  try {
    await sendCommands(client);
  } finally {
    await client.logout();
  }
}

/** Puts raw RFC 822 messages into the inbox with IMAP APPEND. */
export function appendMails(
  account: LocalImapAccount,
  sources: (Buffer | string)[],
  receivedAt = Date.now(),
): Promise<void> {
  return runImapSession(account, async client => {
    for (const source of sources) {
      await client.append('INBOX', source, [], new Date(receivedAt));
    }
  });
}
