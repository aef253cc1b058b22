import {getCalendarDay} from '../calendar/calendarDay';
import type {HolidayCalendar} from '../calendar/holidays';
import {findShiftRange} from '../calendar/shiftRange';
import type {User} from '../organisation/user';

/** Whether `now` lies within the user's working hours on a day that is no holiday for them. */
export function isOnDuty(
  {workingHours, state}: Pick<User, 'workingHours' | 'state'>,
  tenant: HolidayCalendar,
  now: number,
): boolean {
  const range = findShiftRange(
    getCalendarDay(now),
    workingHours,
    tenant,
    state,
  );
  return range !== null && range.from <= now && now < range.until;
}
