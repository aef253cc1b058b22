import moment from 'moment-timezone';
import {z} from 'zod';
import {getMorningInstant, type CalendarDay} from '../calendar/calendarDay';

export const intervalSchema = z.enum([
  'weekly',
  'monthly',
  'quarterly',
  'yearly',
]);

export interface Schedule {
  interval: z.infer<typeof intervalSchema>;
  startDay: CalendarDay;
}

const UNIT_BY_INTERVAL = {
  weekly: 'weeks',
  monthly: 'months',
  quarterly: 'quarters',
  yearly: 'years',
} as const;

/**
 * Returns the first occurrence on or after `fromDay`. Every occurrence counts
 * from `startDay`, so the 31st returns after a shorter month.
 */
export function getNextOccurrence(
  {interval, startDay}: Schedule,
  fromDay: CalendarDay,
): CalendarDay {
  const unit = UNIT_BY_INTERVAL[interval];
  const elapsedCount = Math.max(
    0,
    moment.utc(fromDay).diff(moment.utc(startDay), unit),
  );
  for (let index = elapsedCount; ; index++) {
    const occurrence = moment.utc(startDay).add(index, unit);
    if (!occurrence.isBefore(moment.utc(fromDay)))
      return occurrence.format(moment.HTML5_FMT.DATE);
  }
}

/** Returns the stored position of a schedule that continues on `fromDay`. Both fields are null while paused. */
export function deriveScheduleFields(
  schedule: Schedule & {isPaused: boolean},
  fromDay: CalendarDay,
): {nextDay: CalendarDay | null; nextRunAt: number | null} {
  if (schedule.isPaused) return {nextDay: null, nextRunAt: null};
  const nextDay = getNextOccurrence(schedule, fromDay);
  return {nextDay, nextRunAt: getMorningInstant(nextDay)};
}
