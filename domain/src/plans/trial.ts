import {DAY_MS} from '../calendar/calendarDay';

/** Admins are reminded this many days before the trial ends. */
export const TRIAL_REMINDER_DAYS = 3;

/** A started day counts as a whole one, so the result is 0 only once the trial has ended. */
export function getRemainingTrialDays(
  trialEndsAt: number,
  now: number,
): number {
  return Math.max(0, Math.ceil((trialEndsAt - now) / DAY_MS));
}
