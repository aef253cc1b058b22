import {randomUUID} from 'node:crypto';
import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {generateEmail} from '@servitakt/dev/testing/accounts';
import {
  createContact,
  createCustomer,
} from '@servitakt/dev/testing/customerFactories';
import {inviteContact} from '@servitakt/dev/testing/portalFactories';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  createDepartment,
  inviteUser,
} from '@servitakt/dev/testing/userFactories';
import {
  DAY_MS,
  INVITATION_VALIDITY_DAYS,
  NO_DEPARTMENT,
  type CodeVerification,
  type Invitation,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import type {MailSender} from '../integrations/smtp/mailSender';
import {findUser} from './account';
import {answerInvitation} from './answerInvitation';
import type {PasswordSession} from './session';
import {requestSignInCode, verifySignInCode} from './signIn';

const NOT_FOUND = {failure: {kind: 'invitationNotFound'}};
const VALIDITY_MS = INVITATION_VALIDITY_DAYS * DAY_MS;

const sendMail = jest.fn<ReturnType<MailSender>, Parameters<MailSender>>();
let clock: TestClock;
let tenant: TestTenant;
let dependencies: Dependencies;
let session: PasswordSession;
let email: string;

beforeEach(async () => {
  clock = new TestClock();
  tenant = await TestTenant.create();
  dependencies = {...tenant.dependencies, getNow: clock.getNow, sendMail};
  email = generateEmail();
  session = {userId: randomUUID(), authEmail: email};
});

async function receiveCode() {
  await requestSignInCode(dependencies, session, {language: 'en'});
  return /\d{6}/.exec(sendMail.mock.lastCall![0].text)![0];
}

async function receiveIncorrectCode() {
  return (await receiveCode()) === '000000' ? '000001' : '000000';
}

async function verifyCode(fields: Partial<CodeVerification> = {}) {
  return verifySignInCode(dependencies, session, {
    code: await receiveCode(),
    language: 'en',
    registration: null,
    ...fields,
  });
}

async function sendAnswer(
  {id}: Invitation,
  isAccepted: boolean,
  code?: string,
) {
  return answerInvitation(dependencies, session, {
    code: code ?? (await receiveCode()),
    invitationId: id,
    isAccepted,
  });
}

function findMembership() {
  return findUser(dependencies.firestore, session.userId);
}

describe('signing in', () => {
  test('offers the invitation and joins no tenant yet', async () => {
    const {id} = await inviteUser(tenant, {email});

    expect(await verifyCode()).toMatchObject({
      failure: {offers: [{id, companyName: 'Test Systemhaus'}]},
    });
    expect(await findMembership()).toBeNull();
  });

  test('with an incorrect code reveals no invitation', async () => {
    await inviteUser(tenant, {email});

    expect(
      await verifyCode({code: await receiveIncorrectCode()}),
    ).toMatchObject({failure: {kind: 'codeIncorrect'}});
  });

  test('with an expired invitation creates no trial tenant', async () => {
    await inviteUser(tenant, {email});
    clock.advance(VALIDITY_MS + DAY_MS);

    expect(await verifyCode()).toMatchObject({
      failure: {kind: 'invitationExpired'},
    });
    expect(await findMembership()).toBeNull();
  });

  test('for a withdrawn invitation creates no trial tenant', async () => {
    const {id} = await inviteUser(tenant, {email});
    await tenant.runCommand('withdrawInvitation', {id});

    expect(await verifyCode({isInvited: true})).toMatchObject(NOT_FOUND);
    expect(await findMembership()).toBeNull();
  });
});

describe('accepting', () => {
  test('joins the tenant with the role and the department', async () => {
    const {id: departmentId} = await createDepartment(tenant, 'Network');

    await sendAnswer(await inviteUser(tenant, {email, departmentId}), true);

    expect(await findMembership()).toMatchObject({
      tenantId: tenant.id,
      role: 'technician',
      visibleDepartmentIds: [departmentId, NO_DEPARTMENT],
    });
  });

  test("carries a portal user's customer", async () => {
    const {id: customerId} = await createCustomer(tenant);
    const contact = await createContact(tenant, customerId, {email});

    await sendAnswer(await inviteContact(tenant, contact.id), true);

    expect(await findMembership()).toMatchObject({role: 'portal', customerId});
  });

  test('needs the correct code', async () => {
    const invitation = await inviteUser(tenant, {email});

    expect(
      await sendAnswer(invitation, true, await receiveIncorrectCode()),
    ).toMatchObject({failure: {kind: 'codeIncorrect'}});
  });

  test("fails for another address's invitation", async () => {
    expect(await sendAnswer(await inviteUser(tenant), true)).toMatchObject(
      NOT_FOUND,
    );
  });

  test('fails after the expiry', async () => {
    const invitation = await inviteUser(tenant, {email});
    clock.advance(VALIDITY_MS + DAY_MS);

    expect(await sendAnswer(invitation, true)).toMatchObject(NOT_FOUND);
  });

  test('fails for a second tenant', async () => {
    const otherInvitation = await inviteUser(await TestTenant.create(), {
      email,
    });
    await sendAnswer(await inviteUser(tenant, {email}), true);

    expect(await sendAnswer(otherInvitation, true)).toMatchObject(NOT_FOUND);
  });

  test('fails once the address has become a mailbox', async () => {
    const invitation = await inviteUser(tenant, {email});
    await connectMailbox(tenant, {address: email});

    expect(await sendAnswer(invitation, true)).toMatchObject(NOT_FOUND);
  });
});

describe('declining', () => {
  test('deletes the invitation and joins no tenant', async () => {
    await sendAnswer(await inviteUser(tenant, {email}), false);

    expect(await tenant.listRecords('invitations')).toEqual([]);
    expect(await findMembership()).toBeNull();
  });

  test('keeps the code valid for a registration', async () => {
    const code = await receiveCode();
    await sendAnswer(await inviteUser(tenant, {email}), false, code);

    const result = await verifyCode({
      code,
      registration: {companyName: 'Own IT', state: 'HH', userName: 'Lena'},
    });

    expect(result.isSuccess).toBe(true);
  });
});
