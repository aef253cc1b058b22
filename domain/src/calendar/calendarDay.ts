import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TIME_ZONE = 'Europe/Berlin';
const DAY_FORMAT = 'YYYY-MM-DD';

/** A day in Europe/Berlin, as `YYYY-MM-DD`. */
export type CalendarDay = string;

export function getCalendarDay(instant: number): CalendarDay {
  return moment.tz(instant, TIME_ZONE).format(DAY_FORMAT);
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

/** Returns the first instant of `day` and the first instant of the next day. */
export function getDayRange(day: CalendarDay): {from: number; until: number} {
  return {
    from: moment.tz(day, TIME_ZONE).valueOf(),
    until: moment.tz(addDays(day, 1), TIME_ZONE).valueOf(),
  };
}

/** Returns Monday to Sunday of the week that contains `day`. */
export function getWeekDays(day: CalendarDay): CalendarDay[] {
  const monday = moment.utc(day).startOf('isoWeek').format(DAY_FORMAT);
  return Array.from({length: 7}, (_, index) => addDays(monday, index));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(day: CalendarDay): number {
  return moment.utc(day).isoWeekday() - 1;
}

/** Returns the instant at which the wall clock shows `minuteOfDay` on `day`. 1440 is the next midnight. */
export function getInstantOfDay(day: CalendarDay, minuteOfDay: number): number {
  return moment
    .utc(day)
    .add(minuteOfDay, 'minutes')
    .tz(TIME_ZONE, true)
    .valueOf();
}

/** Returns 07:00 on `day`, when reminders and recurring tickets of that day are due. */
export function getMorningInstant(day: CalendarDay): number {
  return getInstantOfDay(day, 7 * 60);
}
