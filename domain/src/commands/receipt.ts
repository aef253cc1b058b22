import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {idSchema, instantSchema, recordSchema} from '../records/fields';
import type {Failure} from './failure';
import {fieldConflictSchema, type FieldConflict} from './fieldUpdate';

/** An accepted command has been applied except for the fields in `conflicts`. */
export type CommandResult =
  | {commandId: string; isAccepted: true; conflicts: FieldConflict[]}
  | {commandId: string; isAccepted: false; failure: Failure};

/** `results` ends before the first command that failed transiently. */
export interface CommandBatchResult {
  results: CommandResult[];
}

/** The idempotency record, written in the same transaction as the command's effects. */
const commandReceiptSchema = recordSchema.extend({
  ownerId: idSchema,
  conflicts: z.array(fieldConflictSchema),
  expiresAt: instantSchema,
});

export function getReceiptId(userId: string, commandId: string): string {
  return `${userId}_${commandId}`;
}

export const commandCollections = {
  commandReceipts: {
    schema: commandReceiptSchema,
    readableBy: 'owner',
    isUnaudited: true,
    ttlField: 'expiresAt',
    unindexedFields: ['conflicts'],
  },
} satisfies Record<string, CollectionDefinition>;
