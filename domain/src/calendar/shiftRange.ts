import type {WorkingHours} from '../organisation/workingHours';
import type {GermanState} from '../tenants/tenant';
import {
  getInstantOfDay,
  getWeekdayIndex,
  type CalendarDay,
} from './calendarDay';
import {isHoliday, type HolidayCalendar} from './holidays';

/** Returns the start and end of the shift on `day`, or null on a day off or a holiday. */
export function findShiftRange(
  day: CalendarDay,
  workingHours: WorkingHours,
  tenant: HolidayCalendar,
  userState: GermanState | null = null,
): {from: number; until: number} | null {
  const shift = workingHours[getWeekdayIndex(day)];
  if (!shift || isHoliday(day, tenant, userState)) return null;
  return {
    from: getInstantOfDay(day, shift.startMinute),
    until: getInstantOfDay(day, shift.endMinute),
  };
}
