import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {idSchema, instantSchema, recordSchema} from '../records/fields';

/** A mail that a transaction has decided to send. It is deleted once it is sent. */
const outboxMailSchema = recordSchema.extend({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  attemptCount: z.number().int(),
  nextAttemptAt: instantSchema,
});
export type OutboxMail = z.infer<typeof outboxMailSchema>;

/** Mail that goes through a tenant's mailbox. One import shares one document for its acknowledgements. */
const outboxTicketMailSchema = outboxMailSchema
  .omit({to: true, subject: true, text: true})
  .extend({
    kind: z.enum(['reply', 'acknowledgement']),
    /** The reply to send, or the received mails to acknowledge. */
    entryIds: z.array(idSchema),
  });
export type OutboxTicketMail = z.infer<typeof outboxTicketMailSchema>;

export const outboxCollections = {
  outboxMails: {
    schema: outboxMailSchema,
    readableBy: 'server',
    isTopLevel: true,
    isUnaudited: true,
    unindexedFields: ['text'],
  },
  outboxTicketMails: {
    schema: outboxTicketMailSchema,
    readableBy: 'server',
    isTopLevel: true,
    isUnaudited: true,
  },
} satisfies Record<string, CollectionDefinition>;
