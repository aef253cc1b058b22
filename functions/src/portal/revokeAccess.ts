import {buildQuery, portalQueries} from '@servitakt/domain';
import {deleteInvitation} from '../organisation/invitations';
import {revokeSessions} from '../organisation/userAccess';
import type {RecordTransaction} from '../records/RecordTransaction';
import {INACTIVE_FIELDS} from './accessStatus';

/** Withdraws the contact's invitation, or deactivates its portal user. Does nothing if it has neither. */
export async function revokeContactAccess(
  records: RecordTransaction,
  contactId: string,
): Promise<void> {
  const access = await records.find('portalAccesses', contactId);
  if (!access) return;
  const {invitationId, userId} = access;
  records.update('portalAccesses', access, INACTIVE_FIELDS);
  if (invitationId)
    await deleteInvitation(
      records,
      await records.get('invitations', invitationId),
    );
  if (userId) {
    const user = await records.get('users', userId);
    revokeSessions(records, user);
    records.update('users', user, {active: false});
  }
}

export async function revokeCustomerAccesses(
  records: RecordTransaction,
  customerId: string,
): Promise<void> {
  const accesses = await records.listAll(
    buildQuery(portalQueries.accesses, {equals: {customerId}}),
  );
  await Promise.all(accesses.map(({id}) => revokeContactAccess(records, id)));
}
