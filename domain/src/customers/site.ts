import {z} from 'zod';
import {allowBlank, idSchema, nameSchema} from '../records/fields';

export const siteSchema = z.object({
  id: idSchema,
  name: allowBlank(nameSchema),
  street: nameSchema,
  /** Free-form, because a site may be abroad. */
  postalCode: z.string().trim().min(1).max(10),
  city: nameSchema,
  /** How a technician gets in: parking, keys, opening hours. */
  accessNotes: z.string().trim().max(2000),
});
export type Site = z.infer<typeof siteSchema>;

export function formatAddress({street, postalCode, city}: Site): string {
  return `${street}, ${postalCode} ${city}`;
}
