import {z} from 'zod';
import {idSchema, nameSchema, recordSchema} from '../records/fields';

export const departmentFieldsSchema = z.object({
  name: nameSchema,
  parentId: idSchema.nullable(),
});

export const departmentSchema = recordSchema.extend(
  departmentFieldsSchema.shape,
);
export type Department = z.infer<typeof departmentSchema>;
