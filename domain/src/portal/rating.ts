import {z} from 'zod';

export const MAX_STAR_COUNT = 5;

export const ratingFieldsSchema = z.object({
  starCount: z.number().int().min(1).max(MAX_STAR_COUNT),
  comment: z.string().trim().max(2000),
});
export type RatingFields = z.infer<typeof ratingFieldsSchema>;

export const ratingSchema = ratingFieldsSchema.extend({authorName: z.string()});
export type Rating = z.infer<typeof ratingSchema>;
