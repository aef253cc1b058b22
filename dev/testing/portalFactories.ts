import {randomUUID} from 'node:crypto';
import type {
  Contact,
  Invitation,
  PayloadOf,
  Ticket,
  User,
} from '@servitakt/domain';
import {addInvitedUser} from '@servitakt/functions/src/auth/answerInvitation';
import {deleteInvitation} from '@servitakt/functions/src/organisation/invitations';
import {createContact, createCustomer} from './customerFactories';
import type {TestTenant} from './TestTenant';

export async function createPortalContact(
  tenant: TestTenant,
  customerId?: string,
): Promise<Contact & {email: string}> {
  const email = `${randomUUID()}@kunde.example`;
  const contact = await createContact(
    tenant,
    customerId ?? (await createCustomer(tenant)).id,
    {name: 'Petra Hansen', email},
  );
  return {...contact, email};
}

export async function inviteContact(
  tenant: TestTenant,
  contactId: string,
): Promise<Invitation> {
  await tenant.runCommand('inviteToPortal', {contactId});
  const {invitationId} = await tenant.getRecord('portalAccesses', contactId);
  if (!invitationId)
    throw new Error(`contactId=${contactId} has no invitation`);
  return tenant.getRecord('invitations', invitationId);
}

/** Invites the contact and accepts the invitation without the sign-in code. */
export async function addPortalUser(
  tenant: TestTenant,
  contactId: string,
  userId: string = randomUUID(),
): Promise<User> {
  const invitation = await inviteContact(tenant, contactId);
  return tenant.changeRecords(async records => {
    await deleteInvitation(records, invitation);
    return addInvitedUser(records, userId, invitation);
  });
}

/** Adds a new customer with one contact who uses the portal. */
export async function addPortalCustomer(
  tenant: TestTenant,
): Promise<{contact: Contact; user: User}> {
  const contact = await createPortalContact(tenant);
  return {contact, user: await addPortalUser(tenant, contact.id)};
}

export function buildPortalTicketPayload(
  fields: Partial<PayloadOf<'createPortalTicket'>> = {},
): PayloadOf<'createPortalTicket'> {
  return {
    id: randomUUID(),
    title: 'Printer does not print',
    body: 'It jams.',
    attachments: [],
    ...fields,
  };
}

export async function createPortalTicket(
  tenant: TestTenant,
  user: User,
  fields: Partial<PayloadOf<'createPortalTicket'>> = {},
): Promise<Ticket> {
  const payload = buildPortalTicketPayload(fields);
  await tenant.runCommand('createPortalTicket', payload, user);
  return tenant.getRecord('tickets', payload.id);
}
