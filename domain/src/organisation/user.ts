import {z} from 'zod';
import {roleSchema} from '../access/permissions';
import {
  emailSchema,
  idSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';

export const DEFAULT_WEEKLY_CAPACITY_HOURS = 40;

export const userSchema = recordSchema.extend({
  name: nameSchema,
  email: emailSchema,
  role: roleSchema,
  departmentId: idSchema.nullable(),
  /** Null means every department. Otherwise it includes `NO_DEPARTMENT`. */
  visibleDepartmentIds: z.array(idSchema).nullable(),
  /** The customer of a portal user. */
  customerId: idSchema.nullable(),
  skills: z.array(nameSchema),
  weeklyCapacityH: z.number().min(0).max(80),
  active: z.boolean(),
  /** Incrementing it revokes every session of the user. */
  sessionVersion: z.number().int(),
});
export type User = z.infer<typeof userSchema>;

/** Leads from an Auth user id, which is its `id`, to the user's tenant. */
export const accountSchema = recordSchema.extend({email: emailSchema});
