import moment from 'moment';

type Period = 'today' | 'yesterday' | 'thisWeek' | 'lastWeek' | 'month';

interface PeriodGroup<Row> {
  period: Period;
  /** The `createdAt` of the group's first row. */
  latestAt: number;
  rows: Row[];
}

function getPeriod(instant: number, now: number): Period {
  const date = moment(instant);
  if (date.isSameOrAfter(now, 'day')) return 'today';
  if (date.isSame(moment(now).subtract(1, 'day'), 'day')) return 'yesterday';
  if (date.isSame(now, 'isoWeek')) return 'thisWeek';
  return date.isSame(moment(now).subtract(1, 'week'), 'isoWeek')
    ? 'lastWeek'
    : 'month';
}

/** Groups `rows`, which are sorted newest first. Rows before last week form one group per month. */
export function groupByPeriod<Row extends {createdAt: number}>(
  rows: readonly Row[],
  now: number,
): PeriodGroup<Row>[] {
  const groups: PeriodGroup<Row>[] = [];
  for (const row of rows) {
    const period = getPeriod(row.createdAt, now);
    const group = groups.at(-1);
    const isInGroup =
      group?.period === period &&
      (period !== 'month' ||
        moment(row.createdAt).isSame(group.latestAt, 'month'));
    if (isInGroup) group.rows.push(row);
    else groups.push({period, latestAt: row.createdAt, rows: [row]});
  }
  return groups;
}
