import {z} from 'zod';
import {idSchema, recordSchema} from '../records/fields';
import {ticketSchema} from '../tickets/ticket';

/** A missing field does not filter, except that spam needs `isSpam`. Null matches null. */
const ticketFilterSchema = ticketSchema
  .pick({
    isClosed: true,
    statusId: true,
    priority: true,
    assigneeId: true,
    customerId: true,
    hasFollowUp: true,
    isSpam: true,
  })
  .partial();
export type TicketFilter = z.infer<typeof ticketFilterSchema>;

export const savedFilterFieldsSchema = z.object({
  name: z.string().trim().min(1).max(40),
});

/** `firestore.rules` repeats this schema. */
export const savedFilterSchema = recordSchema.extend({
  ...savedFilterFieldsSchema.shape,
  ownerId: idSchema,
  filter: ticketFilterSchema,
  /** Clients delete no documents, so deleting sets this flag. */
  isDeleted: z.boolean(),
});
export type SavedFilter = z.infer<typeof savedFilterSchema>;
