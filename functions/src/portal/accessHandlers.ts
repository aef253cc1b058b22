import {assertRule, type Contact} from '@servitakt/domain';
import type {CommandContext, CommandHandler} from '../commands/CommandContext';
import {createInvitation} from '../organisation/invitationHandlers';
import {deleteInvitation} from '../organisation/invitations';
import {queueMail} from '../outbox/outbox';
import {
  getActiveFields,
  getInvitedFields,
  INACTIVE_FIELDS,
} from './accessStatus';
import {buildAccessRestoredMail} from './portalMails';
import {findPortalUser} from './portalUsers';
import {revokeContactAccess} from './revokeAccess';

/** An address has one account for good, so a former portal user is reactivated instead of invited. */
async function grantAccess(
  context: CommandContext,
  {id: contactId, name, customerId}: Contact,
  email: string,
): Promise<typeof INACTIVE_FIELDS> {
  const {records, tenant} = context;
  const user = await findPortalUser(records, email);
  if (user && !user.active) {
    records.update('users', user, {active: true, name, customerId});
    queueMail(records, buildAccessRestoredMail(email, tenant));
    return getActiveFields(user.id);
  }
  const invitation = await createInvitation(context, {
    id: records.generateId(),
    name,
    email,
    role: 'portal',
    departmentId: null,
    customerId,
    contactId,
  });
  return getInvitedFields(invitation);
}

/** Replaces an open invitation, so it also resends one. */
const inviteToPortal: CommandHandler<'inviteToPortal'> = async (
  context,
  {contactId},
) => {
  const {records} = context;
  const contact = await context.getVisible('contacts', contactId);
  const {email, customerId, departmentId} = contact;
  const [customer, storedAccess] = await Promise.all([
    context.getVisible('customers', customerId),
    records.find('portalAccesses', contactId),
  ]);
  assertRule('contactArchived', !contact.isArchived && !customer.isArchived);
  assertRule('contactHasNoEmail', email !== null);
  assertRule('portalAccessActive', storedAccess?.accessStatus !== 'active');
  const access =
    storedAccess ??
    records.create('portalAccesses', {
      ...INACTIVE_FIELDS,
      id: contactId,
      customerId,
      departmentId,
      email,
    });
  if (access.invitationId)
    await deleteInvitation(
      records,
      await records.get('invitations', access.invitationId),
    );
  const fields = await grantAccess(context, contact, email);
  records.update('portalAccesses', access, {...fields, email});
};

const revokePortalAccess: CommandHandler<'revokePortalAccess'> = async (
  context,
  {contactId},
) => {
  await context.getVisible('contacts', contactId);
  await revokeContactAccess(context.records, contactId);
};

export const accessHandlers = {inviteToPortal, revokePortalAccess};
