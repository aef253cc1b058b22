import {deriveScheduleFields, getNextOccurrence} from './schedule';

test.each([
  ['weekly', '2027-01-04', '2027-01-05', '2027-01-11'],
  ['weekly', '2027-01-04', '2027-01-11', '2027-01-11'],
  ['weekly', '2027-06-07', '2027-01-11', '2027-06-07'],
  ['monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['quarterly', '2026-11-30', '2026-12-01', '2027-02-28'],
  ['quarterly', '2026-11-30', '2027-03-01', '2027-05-30'],
  ['yearly', '2024-02-29', '2027-01-01', '2027-02-28'],
  ['yearly', '2024-02-29', '2027-03-01', '2028-02-29'],
] as const)(
  'interval=%s startDay=%s fromDay=%s occurs on %s',
  (interval, startDay, fromDay, expected) => {
    expect(getNextOccurrence({interval, startDay}, fromDay)).toBe(expected);
  },
);

test('an occurrence runs at 07:00 in Berlin on the day that summer time starts', () => {
  const {nextRunAt} = deriveScheduleFields(
    {interval: 'weekly', startDay: '2027-03-21', isPaused: false},
    '2027-03-22',
  );

  expect(nextRunAt).toBe(Date.parse('2027-03-28T07:00:00+02:00'));
});
