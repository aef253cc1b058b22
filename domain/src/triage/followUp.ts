import type {CalendarDay} from '../calendar/calendarDay';
import {idSchema, instantSchema, recordSchema} from '../records/fields';
import type {TriageFields} from './triageFields';

/** A follow-up whose notification is outstanding. It is deleted when that is sent. */
export const followUpReminderSchema = recordSchema.extend({
  ticketId: idSchema,
  /** The user who set the date. They are notified if the ticket has no assignee. */
  setterId: idSchema,
  remindAt: instantSchema,
});

export function deriveFollowUpFields(
  followUpDay: CalendarDay | null,
): Pick<TriageFields, 'followUpDay' | 'hasFollowUp'> {
  return {followUpDay, hasFollowUp: followUpDay !== null};
}
