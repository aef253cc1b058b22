import {
  buildQuery,
  mailQueries,
  organisationQueries,
  type Invitation,
  type Rule,
} from '@servitakt/domain';
import {INACTIVE_FIELDS, updateInvitedAccess} from '../portal/accessStatus';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Returns the rule that keeps `email` from becoming a sign-in address of the tenant, or null. */
export async function findAddressViolation(
  records: RecordTransaction,
  email: string,
): Promise<Rule | null> {
  const [accounts, mailboxes] = await Promise.all([
    records.listAll(
      buildQuery(organisationQueries.accountsByEmail, {equals: {email}}),
    ),
    records.listAll(buildQuery(mailQueries.mailboxes)),
  ]);
  if (accounts.length > 0) return 'addressHasAccount';
  // Its sign-in codes would become tickets that every colleague can read.
  if (mailboxes.some(mailbox => mailbox.email === email))
    return 'addressIsMailbox';
  return null;
}

export async function deleteInvitation(
  records: RecordTransaction,
  invitation: Invitation,
): Promise<void> {
  records.delete('invitations', invitation);
  records.delete(
    'invitationAddresses',
    await records.get('invitationAddresses', invitation.id),
  );
  await updateInvitedAccess(records, invitation, INACTIVE_FIELDS);
}
