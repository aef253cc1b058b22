import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../environment/ports';

export interface CapturedMail {
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: number;
}

/** Accepts every mail and delivers none. The returned array grows as mail arrives. */
export async function startSmtpServer(port: number): Promise<CapturedMail[]> {
  const capturedMails: CapturedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        const recipients = session.envelope.rcptTo.map(({address}) => address);
        capturedMails.push({recipients, subject, text, receivedAt: Date.now()});
        callback();
      }, callback);
    },
  });
  await new Promise<void>(resolve =>
    server.listen(port, LOOPBACK_HOST, resolve),
  );
  return capturedMails;
}
