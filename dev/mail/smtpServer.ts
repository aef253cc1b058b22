import {buffer} from 'node:stream/consumers';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../environment/ports';
import {IMAP_PASSWORD} from './imapAccount';

export interface CapturedMail {
  from: string;
  recipients: string[];
  subject: string;
  text: string;
  messageId?: string;
  inReplyTo?: string;
  references: string[];
  isAutomatic: boolean;
  attachments: {name: string; size: number}[];
  receivedAt: number;
}

/** Without `envelopeRecipients`, the recipients are those of the headers. */
export async function captureMail(
  source: Buffer,
  envelopeRecipients?: string[],
): Promise<CapturedMail> {
  const mail = await simpleParser(source);
  const headerRecipients = [mail.to ?? [], mail.cc ?? []]
    .flat()
    .flatMap(({value}) => value.flatMap(({address}) => address ?? []));
  return {
    from: mail.from?.value[0]?.address ?? '',
    recipients: envelopeRecipients ?? headerRecipients,
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    messageId: mail.messageId,
    inReplyTo: mail.inReplyTo,
    references: [mail.references ?? []].flat(),
    isAutomatic: mail.headers.has('auto-submitted'),
    attachments: mail.attachments.map(({filename = '', size}) => ({
      name: filename,
      size,
    })),
    receivedAt: Date.now(),
  };
}

/**
 * Delivers no mail; the returned array grows as mail arrives. It refuses a wrong
 * password and a recipient whose local part is `unknown`.
 */
export async function startSmtpServer(port: number): Promise<CapturedMail[]> {
  const capturedMails: CapturedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({username, password}, _session, callback) {
      if (password === IMAP_PASSWORD) callback(null, {user: username});
      else callback(new Error('Invalid username or password'));
    },
    onRcptTo({address}, _session, callback) {
      callback(
        address.startsWith('unknown@') ? new Error('No such user') : undefined,
      );
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({address}) => address);
      buffer(stream)
        .then(source => captureMail(source, recipients))
        .then(mail => {
          capturedMails.push(mail);
          callback();
        }, callback);
    },
  });
  await new Promise<void>(resolve =>
    server.listen(port, LOOPBACK_HOST, resolve),
  );
  return capturedMails;
}
