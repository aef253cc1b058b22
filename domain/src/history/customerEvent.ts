import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {customerScopeSchema, idSchema, recordSchema} from '../records/fields';
import {ticketSchema} from '../tickets/ticket';

/** A module adds one member for each kind of row that it writes. */
const eventDetailsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ticketCreated'),
    ticketNumber: ticketSchema.shape.number,
    source: ticketSchema.shape.source,
  }),
  z.object({
    type: z.literal('ticketClosed'),
    ticketNumber: ticketSchema.shape.number,
  }),
  z.object({type: z.literal('contactAdded')}),
  z.object({type: z.literal('callbackCreated')}),
]);
export type CustomerEventDetails = z.infer<typeof eventDetailsSchema>;

/**
 * One row of a customer's history. A ticket without a customer has rows too,
 * which follow it when it gets one.
 */
const customerEventSchema = recordSchema.extend({
  ...customerScopeSchema.shape,
  /** The record that the row opens, and that record's title or name. */
  subjectId: idSchema,
  title: z.string(),
  /** The ticket whose customer the row follows. */
  ticketId: idSchema.nullable(),
  /** Null for a change made by the server. */
  actorName: z.string().nullable(),
  details: eventDetailsSchema,
});
export type CustomerEvent = z.infer<typeof customerEventSchema>;

export const historyCollections = {
  customerEvents: {
    schema: customerEventSchema,
    readableBy: 'readCustomers',
    isDepartmentScoped: true,
    // Each row restates a change that has its own audit entry.
    isUnaudited: true,
    unindexedFields: ['details', 'title'],
  },
} satisfies Record<string, CollectionDefinition>;
