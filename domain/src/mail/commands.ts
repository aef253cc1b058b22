import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {idSchema} from '../records/fields';
import {messagePayloadSchema} from '../tickets/ticketEntry';
import {mailboxAccessSchema, mailboxPasswordSchema} from './mailbox';
import {recipientsSchema} from './recipients';
import {cannedReplyFieldsSchema} from './replyTexts';

const mailboxAccess = {permission: 'manageMailboxes', module: 'mail'} as const;
const replyAccess = {permission: 'workTickets', module: 'mail'} as const;
const cannedReplyAccess = {
  permission: 'manageCannedReplies',
  module: 'mail',
} as const;

const idPayloadSchema = z.object({id: idSchema});

/** It can hold a password, so the app must send it directly and never queue it. */
const mailboxPayloadSchema = mailboxAccessSchema.extend({
  /** The first day whose mail is imported. Null means today. */
  importFromDay: z.iso.date().nullable(),
  sendsAcknowledgement: z.boolean(),
});

export const mailCommands = {
  addMailbox: {
    ...mailboxAccess,
    payloadSchema: mailboxPayloadSchema.extend({
      password: mailboxPasswordSchema,
    }),
  },
  updateMailbox: {...mailboxAccess, payloadSchema: mailboxPayloadSchema},
  removeMailbox: {
    ...mailboxAccess,
    payloadSchema: idPayloadSchema,
    isAllowedWhileReadOnly: true,
  },
  sendTicketReply: {
    ...replyAccess,
    payloadSchema: messagePayloadSchema.safeExtend(recipientsSchema.shape),
  },
  retryTicketReply: {...replyAccess, payloadSchema: idPayloadSchema},
  saveCannedReply: {
    ...cannedReplyAccess,
    payloadSchema: cannedReplyFieldsSchema.extend({id: idSchema}),
  },
  deleteCannedReply: {...cannedReplyAccess, payloadSchema: idPayloadSchema},
} satisfies Record<string, CommandDefinition>;
