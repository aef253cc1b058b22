import {z} from 'zod';
import {idSchema, recordSchema} from '../records/fields';

/** Leads from a Message-ID, whose SHA-256 hash is the `id`, to its ticket. */
export const knownMailSchema = recordSchema.extend({
  ticketId: idSchema,
  /** The sender and the recipients. Empty if the sender was unverified. */
  participants: z.array(z.string()),
});
export type KnownMail = z.infer<typeof knownMailSchema>;
