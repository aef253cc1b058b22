import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {idSchema, recordSchema} from '../records/fields';

/** Work that exceeds one transaction. A trigger advances it until it is deleted. */
const longJobSchema = recordSchema.extend({
  type: z.string(),
  /** The record that the job is about. */
  subjectId: idSchema,
  /** The user whose command started the job, for the audit entries. */
  actor: z.object({id: idSchema, name: z.string()}).nullable(),
  stepIndex: z.number().int(),
  /** The id of the last record processed in the current step. */
  cursor: idSchema.nullable(),
  processedCount: z.number().int(),
});
export type LongJob = z.infer<typeof longJobSchema>;

export const jobCollections = {
  longJobs: {schema: longJobSchema, readableBy: 'server', isUnaudited: true},
} satisfies Record<string, CollectionDefinition>;
