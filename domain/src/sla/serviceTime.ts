import {addDays, getCalendarDay} from '../calendar/calendarDay';
import type {HolidayCalendar} from '../calendar/holidays';
import {findShiftRange} from '../calendar/shiftRange';
import type {WorkingHours} from '../organisation/workingHours';

export interface ServiceCalendar {
  /** Null means round the clock. Otherwise at least one day has a shift. */
  serviceHours: WorkingHours | null;
  tenant: HolidayCalendar;
}

/** Returns the instant at which `durationMs` of service time has passed since `start`. */
export function addServiceTime(
  start: number,
  durationMs: number,
  {serviceHours, tenant}: ServiceCalendar,
): number {
  if (!serviceHours) return start + durationMs;
  let remainingMs = durationMs;
  for (let day = getCalendarDay(start); ; day = addDays(day, 1)) {
    const range = findShiftRange(day, serviceHours, tenant);
    if (!range || range.until <= start) continue;
    const from = Math.max(range.from, start);
    if (from + remainingMs <= range.until) return from + remainingMs;
    remainingMs -= range.until - from;
  }
}

/** Returns the milliseconds of service time from `start` to `end`, or 0 if `end` is earlier. */
export function measureServiceTime(
  start: number,
  end: number,
  {serviceHours, tenant}: ServiceCalendar,
): number {
  if (!serviceHours) return Math.max(0, end - start);
  const lastDay = getCalendarDay(end);
  let totalMs = 0;
  for (let day = getCalendarDay(start); day <= lastDay; day = addDays(day, 1)) {
    const range = findShiftRange(day, serviceHours, tenant);
    if (!range) continue;
    totalMs += Math.max(
      0,
      Math.min(range.until, end) - Math.max(range.from, start),
    );
  }
  return totalMs;
}
