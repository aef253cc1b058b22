import {z} from 'zod';
import {
  customerScopeSchema,
  idSchema,
  instantSchema,
  recordSchema,
  textSchema,
} from '../records/fields';
import {prioritySchema} from './ticket';

const entrySchema = recordSchema.extend({
  ...customerScopeSchema.shape,
  ticketId: idSchema,
  /** Null for a mail and for a change made by the server. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
});

export const noteBodySchema = textSchema.min(1);

const noteEntrySchema = entrySchema.extend({
  kind: z.literal('note'),
  body: noteBodySchema,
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
  attachmentNames: z.array(z.string()),
  /** The sender is neither a participant, nor of the ticket's customer, nor staff. */
  unverifiedSender: z.boolean(),
  mailboxId: idSchema,
  to: z.array(z.string()),
  cc: z.array(z.string()),
  replyTo: z.string().nullable(),
  /** An auto-reply, bounce, alert or bulk mail, according to its headers. */
  isAutomatic: z.boolean(),
});
export type MailEntry = z.infer<typeof mailEntrySchema>;

const ticketEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('created')}),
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
  historyEntrySchema,
]);
export type TicketEntry = z.infer<typeof ticketEntrySchema>;
