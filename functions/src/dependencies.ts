import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {MailSender} from './integrations/smtp/mailSender';

/** Everything that the server takes from outside. Each entry point builds one. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  getNow: () => number;
  /** Sends the product's own mail, such as sign-in codes. */
  sendMail: MailSender;
  secrets: {
    /** HMAC key of the stored sign-in codes. */
    codeHashKey: string;
  };
}
