import {
  addDays,
  getCalendarDay,
  getDayRange,
  getWeekDays,
  MINUTE_MS,
} from '@servitakt/domain';

/** A past instant: shortly before the seeding, or a time of day in Europe/Berlin on an earlier weekday. */
export type PastTime =
  {minutesAgo: number} | {weekdaysAgo: number; hour: number; minute: number};

/** Stands in for `getNow`, so that the real commands write records with past timestamps. */
export class DemoClock {
  readonly seededAt = Date.now();
  private now = this.seededAt;

  /** Advances by 1 ms per call, which keeps consecutive records in order. */
  readonly getNow = (): number => this.now++;

  setTime(time: PastTime): void {
    this.now =
      'minutesAgo' in time
        ? this.seededAt - time.minutesAgo * MINUTE_MS
        : getDayRange(this.findWeekday(time.weekdaysAgo)).from +
          (time.hour * 60 + time.minute) * MINUTE_MS;
  }

  /** Advances by `minutes`, but at most halfway to the present. */
  advanceMinutes(minutes: number): void {
    this.now += Math.min(
      minutes * MINUTE_MS,
      Math.floor((this.seededAt - this.now) / 2),
    );
  }

  private findWeekday(weekdaysAgo: number): string {
    let day = getCalendarDay(this.seededAt);
    for (let weekdayCount = 0; weekdayCount < weekdaysAgo;) {
      day = addDays(day, -1);
      if (getWeekDays(day).indexOf(day) < 5) weekdayCount++;
    }
    return day;
  }
}
