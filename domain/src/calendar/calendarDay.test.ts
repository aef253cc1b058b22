import {
  addDays,
  getCalendarDay,
  getDayRange,
  getWeekDays,
  MINUTE_MS,
} from './calendarDay';

test.each([
  ['2026-01-14T22:59:59Z', '2026-01-14'],
  ['2026-01-14T23:00:00Z', '2026-01-15'],
  ['2026-07-14T21:59:59Z', '2026-07-14'],
  ['2026-07-14T22:00:00Z', '2026-07-15'],
])('%s is on %s in Berlin', (instant, expectedDay) => {
  expect(getCalendarDay(Date.parse(instant))).toBe(expectedDay);
});

test.each([
  ['2026-03-28', '2026-03-27T23:00:00Z', 24],
  ['2026-03-29', '2026-03-28T23:00:00Z', 23],
  ['2026-10-25', '2026-10-24T22:00:00Z', 25],
])('%s starts at %s and has %d hours', (day, start, hourCount) => {
  const from = Date.parse(start);

  expect(getDayRange(day)).toEqual({
    from,
    until: from + hourCount * 60 * MINUTE_MS,
  });
});

test.each([
  ['2026-03-29', 1, '2026-03-30'],
  ['2026-10-26', -1, '2026-10-25'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-12-31', 1, '2027-01-01'],
])('%s plus %d days is %s', (day, dayCount, expectedDay) => {
  expect(addDays(day, dayCount)).toBe(expectedDay);
});

test('a Sunday ends its week, also across the new year', () => {
  expect(getWeekDays('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
