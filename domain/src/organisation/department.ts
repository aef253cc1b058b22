import type {z} from 'zod';
import {idSchema, nameSchema, recordSchema} from '../records/fields';

export const departmentSchema = recordSchema.extend({
  name: nameSchema,
  parentId: idSchema.nullable(),
});
export type Department = z.infer<typeof departmentSchema>;
