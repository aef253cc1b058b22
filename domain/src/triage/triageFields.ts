import {z} from 'zod';
import {assertRule} from '../commands/failure';
import {idSchema} from '../records/fields';

export const triageFieldsSchema = z.object({
  /** The ticket that has taken over the thread, attachments and tasks. */
  mergedIntoId: idSchema.nullable(),
  isSpam: z.boolean(),
  /** The status that restoring a spam ticket returns to. */
  statusIdBeforeSpam: idSchema.nullable(),
  followUpDay: z.iso.date().nullable(),
  /** Whether `followUpDay` is set, for equality filters. */
  hasFollowUp: z.boolean(),
});
export type TriageFields = z.infer<typeof triageFieldsSchema>;

export const INITIAL_TRIAGE_FIELDS: TriageFields = {
  mergedIntoId: null,
  isSpam: false,
  statusIdBeforeSpam: null,
  followUpDay: null,
  hasFollowUp: false,
};

/** A merged or discarded ticket stays closed and takes no part in the workflow. */
export function isInWorkflow({mergedIntoId, isSpam}: TriageFields): boolean {
  return mergedIntoId === null && !isSpam;
}

export function assertInWorkflow({mergedIntoId, isSpam}: TriageFields): void {
  assertRule('ticketMerged', mergedIntoId === null);
  assertRule('ticketIsSpam', !isSpam);
}
