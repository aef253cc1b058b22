import {z} from 'zod';
import {MINUTE_MS} from '../calendar/calendarDay';
import {instantSchema, recordSchema} from '../records/fields';

export const ACKNOWLEDGEMENT_WINDOW_MS = 60 * MINUTE_MS;
/** Per recipient and window. It ends a loop with a responder that sets no header. */
export const MAX_ACKNOWLEDGEMENT_COUNT = 3;

/** The acknowledgements of the current window to one address, whose SHA-256 hash is the `id`. */
export const acknowledgementCountSchema = recordSchema.extend({
  count: z.number().int(),
  expiresAt: instantSchema,
});
