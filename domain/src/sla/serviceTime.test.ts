import {HOUR_MS} from '../calendar/calendarDay';
import {DEFAULT_WORKING_HOURS} from '../organisation/workingHours';
import {
  addServiceTime,
  measureServiceTime,
  type ServiceCalendar,
} from './serviceTime';

const OFFICE_HOURS: ServiceCalendar = {
  serviceHours: DEFAULT_WORKING_HOURS,
  tenant: {
    state: 'BY',
    customHolidays: [
      {name: 'Company outing', day: '2026-07-15', isYearly: false},
    ],
    excludedHolidays: [],
  },
};

describe.each([
  ['within one day', '2026-02-10T09:00+01:00', 4, '2026-02-10T13:00+01:00'],
  ['up to closing time', '2026-02-10T09:00+01:00', 8, '2026-02-10T17:00+01:00'],
  ['across a night', '2026-02-10T16:00+01:00', 2, '2026-02-11T09:00+01:00'],
  [
    'from before opening',
    '2026-02-10T05:00+01:00',
    1,
    '2026-02-10T09:00+01:00',
  ],
  ['from a Saturday', '2026-02-14T12:00+01:00', 1, '2026-02-16T09:00+01:00'],
  [
    'across the spring DST change',
    '2026-03-27T16:00+01:00',
    2,
    '2026-03-30T09:00+02:00',
  ],
  [
    'across a state holiday',
    '2026-01-05T16:00+01:00',
    2,
    '2026-01-07T09:00+01:00',
  ],
  [
    'across a custom holiday',
    '2026-07-14T16:00+02:00',
    2,
    '2026-07-16T09:00+02:00',
  ],
])('service time %s', (_description, start, hours, end) => {
  test('is added', () => {
    expect(
      addServiceTime(Date.parse(start), hours * HOUR_MS, OFFICE_HOURS),
    ).toBe(Date.parse(end));
  });

  test('is measured', () => {
    expect(
      measureServiceTime(Date.parse(start), Date.parse(end), OFFICE_HOURS),
    ).toBe(hours * HOUR_MS);
  });
});

test('a shift until midnight has 23 hours on the day of the spring DST change', () => {
  const serviceHours = DEFAULT_WORKING_HOURS.map(() => ({
    startMinute: 0,
    endMinute: 1440,
  }));

  expect(
    measureServiceTime(
      Date.parse('2026-03-29T00:00+01:00'),
      Date.parse('2026-03-30T00:00+02:00'),
      {...OFFICE_HOURS, serviceHours},
    ),
  ).toBe(23 * HOUR_MS);
});
