import {groupByPeriod} from './groupByPeriod';

function getNoon(day: string): number {
  return new Date(`${day}T12:00:00`).getTime();
}

function groupDays(days: string[], today: string): [string, number][] {
  const rows = days.map(day => ({createdAt: getNoon(day)}));
  return groupByPeriod(rows, getNoon(today)).map(group => [
    group.period,
    group.rows.length,
  ]);
}

test('recent rows are grouped by day and week', () => {
  expect(
    groupDays(
      ['2026-03-12', '2026-03-11', '2026-03-10', '2026-03-09', '2026-03-08'],
      '2026-03-12',
    ),
  ).toEqual([
    ['today', 1],
    ['yesterday', 1],
    ['thisWeek', 2],
    ['lastWeek', 1],
  ]);
});

test('older rows are grouped by month and year', () => {
  expect(
    groupDays(['2026-02-20', '2026-02-01', '2025-02-28'], '2026-03-12'),
  ).toEqual([
    ['month', 2],
    ['month', 1],
  ]);
});

test('a week that spans two months forms one group', () => {
  expect(groupDays(['2026-04-01', '2026-03-31'], '2026-04-08')).toEqual([
    ['lastWeek', 2],
  ]);
});
