import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {emailSchema, idSchema} from '../records/fields';
import {imapSettingsSchema} from './mailbox';

export const mailCommands = {
  /** The payload holds a password, so the app must send it directly and never queue it. */
  addImapMailbox: {
    payloadSchema: z.object({
      id: idSchema,
      email: emailSchema,
      imap: imapSettingsSchema,
      password: z.string().min(1).max(1024),
      /** The first day whose mail is imported. Null means today. */
      importFromDay: z.iso.date().nullable(),
    }),
    permission: 'manageMailboxes',
    module: 'mail',
  },
} satisfies Record<string, CommandDefinition>;
