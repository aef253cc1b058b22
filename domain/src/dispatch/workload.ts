import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {recordSchema} from '../records/fields';

/** The totals of a user's open tickets. Its id is the user's id; a missing document means none. */
const workloadSchema = recordSchema.pick({id: true, tenantId: true}).extend({
  openMinutes: z.number().int(),
  openTicketCount: z.number().int(),
});

export const dispatchCollections = {
  workloads: {schema: workloadSchema, readableBy: 'server', isUnaudited: true},
} satisfies Record<string, CollectionDefinition>;
