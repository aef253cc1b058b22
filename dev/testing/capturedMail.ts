import {setTimeout as sleep} from 'node:timers/promises';
import {LOOPBACK_HOST} from '../environment/ports';
import {getRunningPorts} from '../environment/settings';
import type {CapturedMail} from '../mail/smtpServer';

const MAIL_POLL_INTERVAL_MS = 100;

async function fetchCapturedMails(): Promise<CapturedMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getRunningPorts().console}/api/mails`,
  );
  return (await response.json()) as CapturedMail[];
}

/** Returns the mail that the server has sent to `recipient`, oldest first. */
export async function fetchMailsTo(recipient: string): Promise<CapturedMail[]> {
  return (await fetchCapturedMails()).filter(({recipients}) =>
    recipients.includes(recipient),
  );
}

/** Returns the mail that the server has sent through the mailbox `address`, oldest first. */
export async function fetchMailsFrom(address: string): Promise<CapturedMail[]> {
  return (await fetchCapturedMails()).filter(({from}) => from === address);
}

export async function fetchSignInCode(recipient: string): Promise<string> {
  const codes = (await fetchMailsTo(recipient)).map(
    ({text}) => /: (\d{6})$/m.exec(text)?.[1],
  );
  const code = codes.filter(Boolean).at(-1);
  if (!code)
    throw new Error(`No sign-in code was mailed to recipient=${recipient}`);
  return code;
}

/** Returns the newest mail to `recipient`, once the outbox has delivered one. */
export async function waitForMailTo(recipient: string): Promise<CapturedMail> {
  for (;;) {
    const mail = (await fetchMailsTo(recipient)).at(-1);
    if (mail) return mail;
    await sleep(MAIL_POLL_INTERVAL_MS);
  }
}
