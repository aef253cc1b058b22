import {z} from 'zod';
import {roleSchema} from '../access/permissions';
import {
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';

export const INVITATION_VALIDITY_DAYS = 14;

/** What an admin enters for a colleague. A portal user is invited through their contact. */
export const invitationFieldsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: roleSchema.exclude(['reseller', 'portal']),
  departmentId: idSchema.nullable(),
});

/** Deleted once it is accepted, declined or withdrawn. An expired one stays, so that it can be resent. */
export const invitationSchema = recordSchema.extend({
  ...invitationFieldsSchema.shape,
  role: roleSchema.exclude(['reseller']),
  /** This and `contactId` are set if and only if `role` is `portal`. */
  customerId: idSchema.nullable(),
  contactId: idSchema.nullable(),
  inviterName: nameSchema,
  expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Leads from an address to the tenant of the invitation with the same `id`. */
export const invitationAddressSchema = recordSchema.extend({
  email: emailSchema,
});

/** What the invited person sees once a code has proven the address. */
export type InvitationOffer = Pick<
  Invitation,
  'id' | 'role' | 'inviterName'
> & {companyName: string};

export function isInvitationExpired(
  {expiresAt}: Invitation,
  now: number,
): boolean {
  return now >= expiresAt;
}
