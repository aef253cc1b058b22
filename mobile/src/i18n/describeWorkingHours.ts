import type {Shift, WorkingHours} from '@servitakt/domain';
import type {TFunction} from 'i18next';

/** In the order of `WorkingHours`. */
export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

/** `510` becomes `08:30`. */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function describeShift(t: TFunction, shift: Shift | null): string {
  return shift
    ? `${formatMinuteOfDay(shift.startMinute)}–${formatMinuteOfDay(shift.endMinute)}`
    : t('organisation.dayOff');
}

export function describeWorkingHours(
  t: TFunction,
  workingHours: WorkingHours,
): string {
  return WEEKDAYS.map(
    (weekday, index) =>
      `${t(`organisation.weekdays.${weekday}`)} ${describeShift(t, workingHours[index] ?? null)}`,
  ).join(', ');
}
