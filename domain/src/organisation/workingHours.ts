import {z} from 'zod';

export const MINUTES_PER_DAY = 24 * 60;

/** Minutes since midnight in Europe/Berlin. */
const minuteOfDaySchema = z.number().int().min(0).max(MINUTES_PER_DAY);

const shiftSchema = z
  .object({startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema})
  .refine(({startMinute, endMinute}) => startMinute < endMinute);
export type Shift = z.infer<typeof shiftSchema>;

/** Monday to Sunday. Null is a day off. */
export const workingHoursSchema = z.array(shiftSchema.nullable()).length(7);
export type WorkingHours = z.infer<typeof workingHoursSchema>;

export const DEFAULT_SHIFT: Shift = {startMinute: 8 * 60, endMinute: 17 * 60};

export const DEFAULT_WORKING_HOURS: WorkingHours = [
  ...Array<Shift>(5).fill(DEFAULT_SHIFT),
  null,
  null,
];
