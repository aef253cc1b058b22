import type {Invitation, PortalAccess} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

type StatusFields = Pick<
  PortalAccess,
  'accessStatus' | 'invitationId' | 'invitationExpiresAt' | 'userId'
>;

export const INACTIVE_FIELDS: StatusFields = {
  accessStatus: 'inactive',
  invitationId: null,
  invitationExpiresAt: null,
  userId: null,
};

export function getActiveFields(userId: string): StatusFields {
  return {...INACTIVE_FIELDS, accessStatus: 'active', userId};
}

export function getInvitedFields({id, expiresAt}: Invitation): StatusFields {
  return {
    accessStatus: 'invited',
    invitationId: id,
    invitationExpiresAt: expiresAt,
    userId: null,
  };
}

/** Does nothing for a colleague's invitation. */
export async function updateInvitedAccess(
  records: RecordTransaction,
  {contactId}: Invitation,
  fields: StatusFields,
): Promise<void> {
  if (contactId === null) return;
  const access = await records.get('portalAccesses', contactId);
  records.update('portalAccesses', access, fields);
}
