import {DAY_MS, HOUR_MS, MINUTE_MS, type SlaClockName} from '@servitakt/domain';
import type {TFunction} from 'i18next';

/** Rounds down, so that a countdown never promises more time than is left. */
function describeSpan(t: TFunction, spanMs: number): string {
  if (spanMs < 2 * HOUR_MS) {
    const count = Math.max(1, Math.floor(spanMs / MINUTE_MS));
    return t('sla.minutes', {count});
  }
  return spanMs < 2 * DAY_MS
    ? t('sla.hours', {count: Math.floor(spanMs / HOUR_MS)})
    : t('sla.days', {count: Math.floor(spanMs / DAY_MS)});
}

/** Returns the wall-clock time until or since `dueAt`. */
export function describeCountdown(
  t: TFunction,
  dueAt: number,
  now: number,
): string {
  const span = describeSpan(t, Math.abs(dueAt - now));
  return t(now > dueAt ? 'sla.overdue' : 'sla.remaining', {span});
}

/** A card has no other label, so the countdown of the response clock names it. */
export function describeCardCountdown(
  t: TFunction,
  name: SlaClockName,
  dueAt: number,
  now: number,
): string {
  const countdown = describeCountdown(t, dueAt, now);
  return name === 'response' ? t('sla.responseChip', {countdown}) : countdown;
}
