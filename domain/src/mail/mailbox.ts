import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';

export const mailServerSchema = z.object({
  host: z
    .string()
    .trim()
    .toLowerCase()
    .min(1)
    .max(253)
    .regex(/^[\p{L}\d.:-]+$/u),
  port: z.number().int().min(1).max(65_535),
  /** `tls` encrypts from the first byte; `starttls` upgrades the connection. */
  security: z.enum(['tls', 'starttls']),
});
export type MailServer = z.infer<typeof mailServerSchema>;

export const imapConnectionSchema = z.object({
  provider: z.literal('imap'),
  /** For both servers. */
  username: nameSchema,
  imap: mailServerSchema,
  smtp: mailServerSchema,
});
export type ImapConnection = z.infer<typeof imapConnectionSchema>;

const guidSchema = z.string().trim().toLowerCase().pipe(z.guid());

/** An app registration in Microsoft Entra. Its client secret is the mailbox's password. */
export const graphConnectionSchema = z.object({
  provider: z.literal('graph'),
  directoryId: guidSchema,
  clientId: guidSchema,
});
export type GraphConnection = z.infer<typeof graphConnectionSchema>;

const connectionSchema = z.discriminatedUnion('provider', [
  imapConnectionSchema,
  graphConnectionSchema,
]);

export const mailboxPasswordSchema = z.string().min(1).max(1024);

export const mailboxSchema = recordSchema.extend({
  email: emailSchema,
  connection: connectionSchema,
  /** Mail that arrived before this instant is never imported. */
  importFromAt: instantSchema,
  sendsAcknowledgement: z.boolean(),
});
export type Mailbox = z.infer<typeof mailboxSchema>;

/** The input of the connection test, and part of the commands that save a mailbox. */
export const mailboxAccessSchema = z.object({
  id: idSchema,
  email: emailSchema,
  connection: connectionSchema,
  /** Null stands for the stored password. */
  password: mailboxPasswordSchema.nullable(),
});
export type MailboxAccess = z.infer<typeof mailboxAccessSchema>;

/** A stored password is never sent to another server or used for another account. */
export function canReusePassword(
  stored: Mailbox,
  {email, connection}: Pick<Mailbox, 'email' | 'connection'>,
): boolean {
  return stored.email === email && isEqual(stored.connection, connection);
}

/** Has the `id` of its mailbox. */
export const mailboxSecretSchema = recordSchema.extend({
  passwordCipher: z.string(),
});

export const mailboxErrorSchema = z.enum([
  'hostNotFound',
  'hostNotAllowed',
  'unreachable',
  'tlsFailed',
  'authenticationFailed',
  'accessDenied',
  'mailboxNotFound',
  'commandRefused',
  'throttled',
  'recipientRefused',
  'messageTooLarge',
  'credentialsUnreadable',
  'internal',
]);
export type MailboxError = z.infer<typeof mailboxErrorSchema>;

/** Null means that the direction works. */
export interface MailboxTestResult {
  receiveError: MailboxError | null;
  sendError: MailboxError | null;
}

/** Every message up to `lastUid` has been handled. A different `uidValidity` voids it. */
const imapCursorSchema = z.object({
  uidValidity: z.string(),
  lastUid: z.number().int(),
});

/** What the polls have recorded. Has the `id` of its mailbox. */
export const mailboxStateSchema = recordSchema.extend({
  cursor: z
    .union([imapCursorSchema, z.object({deltaLink: z.string()})])
    .nullable(),
  lastSuccessAt: instantSchema.nullable(),
  /** Null after a successful poll. No poll runs before `retryAt`. */
  lastError: z
    .object({
      kind: mailboxErrorSchema,
      at: instantSchema,
      retryAt: instantSchema,
    })
    .nullable(),
});
export type MailboxState = z.infer<typeof mailboxStateSchema>;
