import type {SendMailOptions} from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

export type MailFields = SendMailOptions;

/** Returns a raw RFC 822 message. It has a new Message-ID unless `fields` names one. */
export function composeMail(fields: MailFields): Promise<Buffer> {
  return new MailComposer(fields).compile().build();
}
