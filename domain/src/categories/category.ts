import {z} from 'zod';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {nameSchema, recordSchema} from '../records/fields';

/** One page holds every category. */
export const MAX_CATEGORY_COUNT = 50;

export const categoryFieldsSchema = z.object({
  name: nameSchema,
  /** What a technician needs for a ticket of this category. */
  skills: z.array(nameSchema).max(20),
  /** A mail that contains one of these opens a ticket of this category. */
  keywords: z.array(nameSchema).max(50),
});
export type CategoryFields = z.infer<typeof categoryFieldsSchema>;

const categorySchema = recordSchema.extend(categoryFieldsSchema.shape);
export type TicketCategory = z.infer<typeof categorySchema>;

export const categoryCollections = {
  ticketCategories: {schema: categorySchema, readableBy: 'readOrganisation'},
} satisfies Record<string, CollectionDefinition>;

export type CategoryReference = Pick<TicketCategory, 'id' | 'name' | 'skills'>;

/** Returns the fields that a ticket copies from `category`. */
export function deriveCategoryFields(category: CategoryReference | null): {
  categoryId: string | null;
  categoryName: string | null;
  requiredSkills: string[];
} {
  return {
    categoryId: category?.id ?? null,
    categoryName: category?.name ?? null,
    requiredSkills: category?.skills ?? [],
  };
}
