import {z} from 'zod';
import {
  emailSchema,
  instantSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';

export const imapSettingsSchema = z.object({
  host: z.string().trim().toLowerCase().min(1).max(253),
  port: z.number().int().min(1).max(65_535),
  /** `tls` encrypts from the first byte (port 993); `starttls` upgrades the connection (port 143). */
  security: z.enum(['tls', 'starttls']),
  username: nameSchema,
});
export type ImapSettings = z.infer<typeof imapSettingsSchema>;

export const mailboxSchema = recordSchema.extend({
  provider: z.literal('imap'),
  email: emailSchema,
  imap: imapSettingsSchema,
  /** Mail that arrived before this instant is never imported. */
  importFromAt: instantSchema,
});
export type Mailbox = z.infer<typeof mailboxSchema>;

/** Has the `id` of its mailbox. */
export const mailboxSecretSchema = recordSchema.extend({
  passwordCipher: z.string(),
});

const mailboxErrorSchema = z.enum([
  'hostNotFound',
  'hostNotAllowed',
  'unreachable',
  'tlsFailed',
  'authenticationFailed',
  'commandRefused',
  'credentialsUnreadable',
  'internal',
]);
export type MailboxError = z.infer<typeof mailboxErrorSchema>;

/** Every message up to `lastUid` has been handled. A different `uidValidity` voids it. */
const imapCursorSchema = z.object({
  uidValidity: z.string(),
  lastUid: z.number().int(),
});
export type ImapCursor = z.infer<typeof imapCursorSchema>;

/** What the polls have recorded. Has the `id` of its mailbox. */
export const mailboxStateSchema = recordSchema.extend({
  cursor: imapCursorSchema.nullable(),
  lastSuccessAt: instantSchema.nullable(),
  /** Null after a successful poll. */
  lastError: z.object({kind: mailboxErrorSchema, at: instantSchema}).nullable(),
});
export type MailboxState = z.infer<typeof mailboxStateSchema>;
