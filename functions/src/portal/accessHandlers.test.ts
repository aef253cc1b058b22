import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {
  addPortalCustomer,
  createPortalContact,
  inviteContact,
} from '@servitakt/dev/testing/portalFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import type {Contact} from '@servitakt/domain';

let tenant: TestTenant;

beforeAll(async () => {
  tenant = await TestTenant.create();
});

async function listInvitationIds(contact: Contact): Promise<string[]> {
  return (await tenant.listRecords('invitations'))
    .filter(({contactId}) => contactId === contact.id)
    .map(({id}) => id);
}

test('an accepted invitation links the user to the contact', async () => {
  const {contact, user} = await addPortalCustomer(tenant);

  expect(await tenant.getRecord('portalAccesses', contact.id)).toMatchObject({
    accessStatus: 'active',
    userId: user.id,
    invitationId: null,
  });
});

test('inviting again replaces the invitation', async () => {
  const contact = await createPortalContact(tenant);
  await inviteContact(tenant, contact.id);

  const {id} = await inviteContact(tenant, contact.id);

  expect(await listInvitationIds(contact)).toEqual([id]);
});

test('a contact without an address cannot be invited', async () => {
  const contact = await createContact(
    tenant,
    (await createCustomer(tenant)).id,
  );

  expect(
    await tenant.tryCommand('inviteToPortal', {contactId: contact.id}),
  ).toMatchObject({failure: {rule: 'contactHasNoEmail'}});
});

test('an archived contact cannot be invited', async () => {
  const {id} = await createPortalContact(tenant);
  await tenant.runCommand('setContactArchived', {id, isArchived: true});

  expect(
    await tenant.tryCommand('inviteToPortal', {contactId: id}),
  ).toMatchObject({failure: {rule: 'contactArchived'}});
});

test("another department's contact cannot be invited", async () => {
  const {id: departmentId} = await createDepartment(tenant, 'Service');
  const contact = await createPortalContact(
    tenant,
    (await createCustomer(tenant, {departmentId})).id,
  );
  const manager = await addDepartmentUser(tenant, 'manager');

  expect(
    await tenant.tryCommand('inviteToPortal', {contactId: contact.id}, manager),
  ).toMatchObject({failure: {kind: 'notFound'}});
});

describe.each<[string, (contact: Contact) => Promise<void>]>([
  [
    'revoking',
    ({id}) => tenant.runCommand('revokePortalAccess', {contactId: id}),
  ],
  [
    'archiving the contact',
    ({id}) => tenant.runCommand('setContactArchived', {id, isArchived: true}),
  ],
  [
    'archiving the customer',
    ({customerId}) =>
      tenant.runCommand('setCustomerArchived', {
        id: customerId,
        isArchived: true,
      }),
  ],
])('%s', (_, endAccess) => {
  test('deactivates the user and ends their sessions', async () => {
    const {contact, user} = await addPortalCustomer(tenant);

    await endAccess(contact);

    expect(await tenant.getRecord('users', user.id)).toMatchObject({
      active: false,
      sessionVersion: user.sessionVersion + 1,
    });
  });

  test('withdraws an open invitation', async () => {
    const contact = await createPortalContact(tenant);
    await inviteContact(tenant, contact.id);

    await endAccess(contact);

    expect(await listInvitationIds(contact)).toEqual([]);
  });
});

test('inviting a former portal user reactivates them', async () => {
  const {contact, user} = await addPortalCustomer(tenant);
  await tenant.runCommand('revokePortalAccess', {contactId: contact.id});

  await tenant.runCommand('inviteToPortal', {contactId: contact.id});

  expect(await tenant.getRecord('users', user.id)).toMatchObject({
    active: true,
  });
});

test('reactivateUser does not restore a revoked access', async () => {
  const {contact, user} = await addPortalCustomer(tenant);
  await tenant.runCommand('revokePortalAccess', {contactId: contact.id});

  expect(
    await tenant.tryCommand('reactivateUser', {id: user.id}),
  ).toMatchObject({failure: {kind: 'notFound'}});
});
