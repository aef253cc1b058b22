import {z} from 'zod';
import {
  attachmentInfoSchema,
  uploadedFilesSchema,
} from '../attachments/attachment';
import {mailboxErrorSchema} from '../mail/mailbox';
import {dispatchDecisionSchema} from '../dispatch/dispatchDecision';
import {
  customerScopeSchema,
  idSchema,
  instantSchema,
  recordSchema,
  textSchema,
} from '../records/fields';
import {slaClockNameSchema} from '../sla/ticketSla';
import {prioritySchema} from './ticket';

const entrySchema = recordSchema.extend({
  ...customerScopeSchema.shape,
  ticketId: idSchema,
  /** Null for a mail and for a change made by the server. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  /** Whether the ticket's customer may read it: a portal message, or mail from or a reply to the requester or that customer. */
  isPublic: z.boolean(),
});

/** What a user writes into a thread. It needs a text or a file. */
export const messagePayloadSchema = z
  .object({
    id: idSchema,
    ticketId: idSchema,
    body: textSchema,
    attachments: uploadedFilesSchema.optional(),
  })
  .refine(({body, attachments = []}) => body !== '' || attachments.length > 0, {
    path: ['body'],
  });
export type MessageContent = Pick<
  z.infer<typeof messagePayloadSchema>,
  'body' | 'attachments'
>;

const noteEntrySchema = entrySchema.extend({
  kind: z.literal('note'),
  body: textSchema,
  attachments: z.array(attachmentInfoSchema),
});
export type NoteEntry = z.infer<typeof noteEntrySchema>;

/** The specification's MailMessage. `authorName` is the sender's display name. */
const mailEntrySchema = entrySchema.extend({
  kind: z.literal('mail'),
  from: z.string(),
  subject: z.string(),
  body: z.string(),
  /** The earlier mails that a reply quotes below its own text. Empty if there are none. */
  quotedBody: z.string(),
  receivedAt: instantSchema,
  messageId: z.string(),
  attachments: z.array(attachmentInfoSchema),
  /** The message as it arrived. Null if it was too large. */
  original: attachmentInfoSchema.nullable(),
  /** The sender is neither a participant, nor of the ticket's customer, nor staff. */
  unverifiedSender: z.boolean(),
  isFromStaff: z.boolean(),
  mailboxId: idSchema,
  to: z.array(z.string()),
  cc: z.array(z.string()),
  replyTo: z.string().nullable(),
  /** An auto-reply, bounce, alert or bulk mail, according to its headers. */
  isAutomatic: z.boolean(),
});
export type MailEntry = z.infer<typeof mailEntrySchema>;

/** A mail that a person sent from the ticket. */
const replyEntrySchema = entrySchema.extend({
  kind: z.literal('reply'),
  to: z.string(),
  cc: z.array(z.string()),
  body: textSchema,
  attachments: z.array(attachmentInfoSchema),
  /** Null while the command waits on the phone. The next four fields are empty until then. */
  mailboxId: idSchema.nullable(),
  subject: z.string(),
  signature: z.string(),
  messageId: z.string(),
  /** The Message-IDs of the earlier mails, oldest first. */
  references: z.array(z.string()),
  deliveryStatus: z.enum(['sending', 'sent', 'failed']),
  /** The cause of the last failed attempt. */
  deliveryError: mailboxErrorSchema.nullable(),
  /** The addresses that the mail server refused while it accepted the others. */
  refusedRecipients: z.array(z.string()),
});
export type ReplyEntry = z.infer<typeof replyEntrySchema>;

/** A message that a portal user wrote. */
const portalEntrySchema = noteEntrySchema.extend({
  kind: z.literal('portal'),
  /** The author's sign-in address. */
  from: z.string(),
});
export type PortalEntry = z.infer<typeof portalEntrySchema>;

const ticketEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('acknowledged'), recipient: z.string()}),
  z.object({type: z.literal('created')}),
  z.object({
    type: z.literal('mergedInto'),
    ticketNumber: z.number().nullable(),
  }),
  z.object({
    type: z.literal('mergedFrom'),
    ticketId: idSchema,
    ticketNumber: z.number().nullable(),
    ticketTitle: z.string(),
  }),
  z.object({type: z.literal('spamChanged'), isSpam: z.boolean()}),
  z.object({
    type: z.literal('followUpChanged'),
    followUpDay: z.iso.date().nullable(),
  }),
  z.object({type: z.literal('statusChanged'), statusName: z.string()}),
  z.object({
    type: z.literal('assigneeChanged'),
    assigneeName: z.string().nullable(),
  }),
  z.object({
    type: z.literal('customerChanged'),
    customerName: z.string().nullable(),
  }),
  z.object({
    type: z.literal('contactChanged'),
    contactName: z.string().nullable(),
  }),
  z.object({
    type: z.literal('categoryChanged'),
    categoryName: z.string().nullable(),
  }),
  z.object({type: z.literal('priorityChanged'), priority: prioritySchema}),
  z.object({type: z.literal('titleChanged'), title: z.string()}),
  z.object({type: z.literal('descriptionChanged')}),
  z.object({type: z.literal('dispatched'), decision: dispatchDecisionSchema}),
  z.object({type: z.literal('responseRecorded')}),
  z.object({type: z.literal('slaBreached'), clock: slaClockNameSchema}),
  z.object({type: z.literal('estimateChanged'), estimatedMinutes: z.number()}),
]);
export type TicketEvent = z.infer<typeof ticketEventSchema>;

/** What one command changed, for the ticket's history. */
const historyEntrySchema = entrySchema.extend({
  kind: z.literal('history'),
  events: z.array(ticketEventSchema),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** One collection holds the whole thread, so that one query pages it in order. */
export const ticketEntrySchema = z.discriminatedUnion('kind', [
  noteEntrySchema,
  mailEntrySchema,
  replyEntrySchema,
  portalEntrySchema,
  historyEntrySchema,
]);
export type TicketEntry = z.infer<typeof ticketEntrySchema>;
