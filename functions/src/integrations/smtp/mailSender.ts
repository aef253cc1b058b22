import {createTransport} from 'nodemailer';

/** Below the app's 15 s request timeout, so that the user learns the real cause. */
const SMTP_TIMEOUT_MS = 10_000;

export interface OutgoingMail {
  to: string;
  subject: string;
  text: string;
}

export type MailSender = (mail: OutgoingMail) => Promise<void>;

/** `url` is an SMTP connection URL such as `smtps://user:password@host:465`. */
export function createMailSender({
  url,
  from,
}: {
  url: string;
  from: string;
}): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async mail => {
    await transport.sendMail({
      ...mail,
      from,
      headers: {
        'Auto-Submitted': 'auto-generated',
        'X-Auto-Response-Suppress': 'All',
      },
    });
  };
}
