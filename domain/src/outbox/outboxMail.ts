import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {instantSchema, recordSchema} from '../records/fields';

/** A mail that a transaction has decided to send. It is deleted once it is sent. */
const outboxMailSchema = recordSchema.extend({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  attemptCount: z.number().int(),
  nextAttemptAt: instantSchema,
});
export type OutboxMail = z.infer<typeof outboxMailSchema>;

export const outboxCollections = {
  outboxMails: {
    schema: outboxMailSchema,
    readableBy: 'server',
    isTopLevel: true,
    isUnaudited: true,
    unindexedFields: ['text'],
  },
} satisfies Record<string, CollectionDefinition>;
