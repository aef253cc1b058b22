import {z} from 'zod';
import {
  emailSchema,
  idSchema,
  instantSchema,
  recordSchema,
} from '../records/fields';

/** Links a contact, whose `id` it has, to its invitation or portal user. */
export const portalAccessSchema = recordSchema.extend({
  customerId: idSchema,
  departmentId: idSchema,
  /** The sign-in address. It does not follow a change of the contact's address. */
  email: emailSchema,
  accessStatus: z.enum(['invited', 'active', 'inactive']),
  /** Set while `accessStatus` is `invited`. */
  invitationId: idSchema.nullable(),
  invitationExpiresAt: instantSchema.nullable(),
  /** Set while `accessStatus` is `active`. */
  userId: idSchema.nullable(),
});
export type PortalAccess = z.infer<typeof portalAccessSchema>;
