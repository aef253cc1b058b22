import {z} from 'zod';
import {
  idSchema,
  nameSchema,
  recordSchema,
  textSchema,
} from '../records/fields';

export const cannedReplyFieldsSchema = z.object({
  title: nameSchema,
  body: textSchema.min(1),
});

export const cannedReplySchema = recordSchema.extend(
  cannedReplyFieldsSchema.shape,
);
export type CannedReply = z.infer<typeof cannedReplySchema>;

export const signatureFieldsSchema = z.object({
  signature: z.string().trim().max(2000),
});

/** One document per user; its id is the user's id. */
export const mailSignatureSchema = recordSchema.extend({
  ownerId: idSchema,
  ...signatureFieldsSchema.shape,
});
