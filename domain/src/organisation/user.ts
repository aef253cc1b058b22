import {z} from 'zod';
import {isAdminRole, roleSchema, type Role} from '../access/permissions';
import {
  emailSchema,
  idSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';
import {germanStateSchema} from '../tenants/tenant';
import {workingHoursSchema} from './workingHours';

export const DEFAULT_WEEKLY_CAPACITY_HOURS = 40;

/** The roles that an admin may change between. Only the operator grants `reseller`. */
export const ASSIGNABLE_ROLES: readonly Role[] = [
  'technician',
  'dispatcher',
  'manager',
  'admin',
];

/** The fields that an admin edits. */
export const userFieldsSchema = z.object({
  name: nameSchema,
  role: roleSchema,
  departmentId: idSchema.nullable(),
  skills: z.array(nameSchema).max(50),
  weeklyCapacityH: z.number().min(0).max(80),
  workingHours: workingHoursSchema,
  /** Determines the user's public holidays. Null means the tenant's state. */
  state: germanStateSchema.nullable(),
});

export const profileFieldsSchema = userFieldsSchema.pick({name: true});

export const userSchema = recordSchema.extend({
  ...userFieldsSchema.shape,
  email: emailSchema,
  /** Null means every department. Otherwise it includes `NO_DEPARTMENT`. */
  visibleDepartmentIds: z.array(idSchema).nullable(),
  /** The customer of a portal user. Null for staff. */
  customerId: idSchema.nullable(),
  active: z.boolean(),
  /** Who receives the open tickets of a deactivated user. */
  successorId: idSchema.nullable(),
  /** Incrementing it revokes every session of the user. */
  sessionVersion: z.number().int(),
});
export type User = z.infer<typeof userSchema>;

/** Leads from an Auth user id, which is its `id`, to the user's tenant. */
export const accountSchema = recordSchema.extend({email: emailSchema});

export function isLastAdmin(user: User, staff: readonly User[]): boolean {
  const admins = staff.filter(({active, role}) => active && isAdminRole(role));
  return admins.length === 1 && admins[0]?.id === user.id;
}
