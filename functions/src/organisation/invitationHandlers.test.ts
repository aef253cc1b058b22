import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {generateEmail} from '@servitakt/dev/testing/accounts';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {buildCommand, TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  buildInvitationPayload,
  inviteUser,
} from '@servitakt/dev/testing/userFactories';
import {DAY_MS, type PayloadOf} from '@servitakt/domain';

let clock: TestClock;
let tenant: TestTenant;

beforeEach(async () => {
  clock = new TestClock();
  tenant = await TestTenant.create({dependencies: {getNow: clock.getNow}});
});

function tryInvitation(fields: Partial<PayloadOf<'inviteUser'>>) {
  return tenant.tryCommand('inviteUser', buildInvitationPayload(fields));
}

test("another tenant's user cannot be invited", async () => {
  const {admin} = await TestTenant.create();

  expect(await tryInvitation({email: admin.email})).toMatchObject({
    failure: {rule: 'addressHasAccount'},
  });
});

test("a mailbox's address cannot be invited", async () => {
  const address = generateEmail();
  await connectMailbox(tenant, {address});

  expect(await tryInvitation({email: address})).toMatchObject({
    failure: {rule: 'addressIsMailbox'},
  });
});

test('an address cannot be invited twice', async () => {
  const {email} = await inviteUser(tenant);

  expect(await tryInvitation({email})).toMatchObject({
    failure: {rule: 'addressAlreadyInvited'},
  });
});

test('inviteUser does not invite a portal user', async () => {
  expect(await tryInvitation({role: 'portal' as never})).toMatchObject({
    failure: {kind: 'invalidInput', fields: ['role']},
  });
});

test('a reseller cannot be invited', async () => {
  const payload = buildInvitationPayload();

  const result = await tenant.sendCommand({
    ...buildCommand('inviteUser', payload),
    payload: {...payload, role: 'reseller'},
  });

  expect(result).toMatchObject({
    failure: {kind: 'invalidInput', fields: ['role']},
  });
});

test('resending renews the validity', async () => {
  const {id, expiresAt} = await inviteUser(tenant);
  clock.advance(DAY_MS);

  await tenant.runCommand('resendInvitation', {id});

  expect(await tenant.getRecord('invitations', id)).toMatchObject({
    expiresAt: expiresAt + DAY_MS,
  });
});
