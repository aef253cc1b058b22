import {z} from 'zod';
import {idSchema, recordSchema} from '../records/fields';

export const displayPreferencesSchema = z.object({
  language: z.enum(['system', 'de', 'en']),
  theme: z.enum(['system', 'light', 'dark']),
});
export type DisplayPreferences = z.infer<typeof displayPreferencesSchema>;

/** One document per user; its id is the user's id. */
export const preferencesSchema = recordSchema.extend({
  ownerId: idSchema,
  ...displayPreferencesSchema.shape,
});
