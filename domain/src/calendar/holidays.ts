import {getHolidays} from 'feiertagejs';
import {z} from 'zod';
import {nameSchema} from '../records/fields';
import type {GermanState} from '../tenants/tenant';
import type {CalendarDay} from './calendarDay';

export const MAX_CUSTOM_HOLIDAY_COUNT = 200;

/** The names of feiertagejs, and those of `ONE_OFF_HOLIDAYS`. */
export const publicHolidaySchema = z.enum([
  'NEUJAHRSTAG',
  'HEILIGEDREIKOENIGE',
  'WELTFRAUENTAG',
  'KARFREITAG',
  'OSTERSONNTAG',
  'OSTERMONTAG',
  'TAG_DER_ARBEIT',
  'CHRISTIHIMMELFAHRT',
  'PFINGSTSONNTAG',
  'PFINGSTMONTAG',
  'FRONLEICHNAM',
  'AUGSBURGER_FRIEDENSFEST',
  'MARIAHIMMELFAHRT',
  'WELTKINDERTAG',
  'DEUTSCHEEINHEIT',
  'REFORMATIONSTAG',
  'ALLERHEILIGEN',
  'BUBETAG',
  'ERSTERWEIHNACHTSFEIERTAG',
  'ZWEITERWEIHNACHTSFEIERTAG',
  'TAG_DER_BEFREIUNG',
  'VOLKSAUFSTAND',
]);

export interface PublicHoliday {
  holiday: z.infer<typeof publicHolidaySchema>;
  day: CalendarDay;
}

/** Statutory holidays that feiertagejs lacks. */
const ONE_OFF_HOLIDAYS: Partial<Record<GermanState, PublicHoliday[]>> = {
  BE: [
    {holiday: 'TAG_DER_BEFREIUNG', day: '2025-05-08'},
    {holiday: 'VOLKSAUFSTAND', day: '2028-06-17'},
  ],
};

export const customHolidaySchema = z.object({
  name: nameSchema,
  day: z.iso.date(),
  /** Repeats on the same date in each year after that of `day`. */
  isYearly: z.boolean(),
});
export type CustomHoliday = z.infer<typeof customHolidaySchema>;

export const holidaySettingsSchema = z.object({
  customHolidays: z.array(customHolidaySchema),
  /** Public holidays of the tenant's state on which the tenant works. */
  excludedHolidays: z.array(publicHolidaySchema),
});

export type HolidayCalendar = z.infer<typeof holidaySettingsSchema> & {
  state: GermanState | null;
};

export function getYear(day: CalendarDay): number {
  return Number(day.slice(0, 4));
}

function compareDays(
  left: {day: CalendarDay},
  right: {day: CalendarDay},
): number {
  return left.day.localeCompare(right.day);
}

/** Returns the holidays of `state` by date. A null `state` yields the nationwide ones. */
export function listPublicHolidays(
  year: number,
  state: GermanState | null,
): PublicHoliday[] {
  const oneOffHolidays = (state && ONE_OFF_HOLIDAYS[state]) ?? [];
  return [
    // `date` is noon UTC, whereas `dateString` depends on the device's time zone.
    ...getHolidays(year, state ?? 'BUND').map(({name, date}) => ({
      holiday: name,
      day: date.toISOString().slice(0, 10),
    })),
    ...oneOffHolidays.filter(({day}) => getYear(day) === year),
  ].sort(compareDays);
}

/** Returns the custom holidays that occur in `year`, by date, each with its day in that year. */
export function listCustomHolidays(
  year: number,
  customHolidays: readonly CustomHoliday[],
): {holiday: CustomHoliday; day: CalendarDay}[] {
  return (
    customHolidays
      .filter(({day, isYearly}) =>
        isYearly ? getYear(day) <= year : getYear(day) === year,
      )
      .map(holiday => ({holiday, day: `${year}${holiday.day.slice(4)}`}))
      // 29 February occurs only in leap years.
      .filter(({day}) => customHolidaySchema.shape.day.safeParse(day).success)
      .sort(compareDays)
  );
}

/**
 * Whether `day` is a holiday for a user of `tenant` who works in `userState`.
 * Custom holidays apply in every state, exclusions only in the tenant's.
 */
export function isHoliday(
  day: CalendarDay,
  tenant: HolidayCalendar,
  userState: GermanState | null = null,
): boolean {
  const year = getYear(day);
  const state = userState ?? tenant.state;
  const excludedHolidays =
    state === tenant.state ? tenant.excludedHolidays : [];
  return [
    ...listPublicHolidays(year, state).filter(
      ({holiday}) => !excludedHolidays.includes(holiday),
    ),
    ...listCustomHolidays(year, tenant.customHolidays),
  ].some(occurrence => occurrence.day === day);
}
