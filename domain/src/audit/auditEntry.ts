import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {idSchema, instantSchema, recordSchema} from '../records/fields';

const fieldValuesSchema = z.record(z.string(), z.unknown()).nullable();

const auditEntrySchema = recordSchema.extend({
  /** Null for a change made by a job or a webhook. */
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  /** The command type or job name. */
  cause: z.string(),
  /** Shared by the entries of one transaction. */
  transactionId: idSchema,
  /** The change follows from another one, so the log omits it by default. */
  isDerived: z.boolean(),
  /** The collection of the changed record. */
  entity: z.string(),
  entityId: idSchema,
  /** The record's title or name at the time of the change. */
  entityLabel: z.string().nullable(),
  action: z.enum(['create', 'update', 'delete']),
  /** An update lists only the changed fields. Both are null for a secret record. */
  before: fieldValuesSchema,
  after: fieldValuesSchema,
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditCollections = {
  auditEntries: {
    schema: auditEntrySchema,
    readableBy: 'readAuditLog',
    unindexedFields: ['before', 'after'],
  },
} satisfies Record<string, CollectionDefinition>;
