import {recurringTicketFieldsSchema} from '@servitakt/domain';
import {z} from 'zod';

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

const checklistSchema = recurringTicketFieldsSchema.shape.checklist;

/** The form edits the checklist as a text with one item per line. */
export const recurringFormSchema = recurringTicketFieldsSchema.extend({
  checklist: z
    .string()
    .transform(splitLines)
    .refine(lines => checklistSchema.safeParse(lines).success),
});
export type RecurringFormValues = z.input<typeof recurringFormSchema>;
