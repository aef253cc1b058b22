import type {ListPrices} from '@servitakt/domain';
import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {MailSender} from './integrations/smtp/mailSender';
import type {HostPolicy} from './mail/hostGuard';

/** Everything that the server takes from outside. Each entry point builds one. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  getNow: () => number;
  /** Sends the product's own mail, such as sign-in codes. */
  sendMail: MailSender;
  /** Which of the mail servers that tenants name may be contacted. */
  hostPolicy: HostPolicy;
  /** Whoever runs this deployment. `email` receives the plan requests. */
  operator: {email: string; listPrices: ListPrices};
  /** Sends the requests to Microsoft's token endpoint and to Graph. */
  fetchMicrosoft: (url: string, options: RequestInit) => Promise<Response>;
  secrets: {
    /** HMAC key of the stored sign-in codes. */
    codeHashKey: string;
    /** Encrypts stored mailbox credentials. */
    credentialKey: string;
  };
}
