import {randomUUID} from 'node:crypto';
import {createDevDependencies} from '@servitakt/dev/functions/createDevDependencies';
import {TestClock} from '@servitakt/dev/testing/TestClock';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {updateUser} from '@servitakt/dev/testing/userFactories';
import {DAY_MS, MINUTE_MS, type Registration} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import type {MailSender} from '../integrations/smtp/mailSender';
import {decodeRecord} from '../records/firestoreQuery';
import {findUser} from './account';
import type {PasswordSession} from './session';
import {requestSignInCode, verifySignInCode} from './signIn';

jest.mock('firebase-functions/logger');

const sendMail = jest.fn<ReturnType<MailSender>, Parameters<MailSender>>();
let clock: TestClock;
let dependencies: Dependencies;
let session: PasswordSession;

beforeEach(() => {
  sendMail.mockReset();
  clock = new TestClock();
  dependencies = {...createDevDependencies(), getNow: clock.getNow, sendMail};
  session = {userId: randomUUID(), authEmail: 'tina@systemhaus.example'};
});

function requestCode() {
  return requestSignInCode(dependencies, session, {language: 'en'});
}

function getLastCode() {
  return /\d{6}/.exec(sendMail.mock.lastCall![0].text)![0];
}

async function receiveCode() {
  await requestCode();
  return getLastCode();
}

function verifyCode(code: string, registration: Registration | null = null) {
  const verification = {code, language: 'de', registration} as const;
  return verifySignInCode(dependencies, session, verification);
}

/** Returns the result of the last attempt. */
async function failAttempts(attemptCount: number) {
  const incorrectCode = getLastCode() === '000000' ? '000001' : '000000';
  for (let attempt = 1; attempt < attemptCount; attempt++) {
    await verifyCode(incorrectCode);
  }
  return verifyCode(incorrectCode);
}

function createOwnTenant(email = session.authEmail) {
  return TestTenant.create({admin: {id: session.userId, email}});
}

async function getMembership() {
  const {firestore} = dependencies;
  const user = (await findUser(firestore, session.userId))!;
  const snapshot = await firestore.doc(`tenants/${user.tenantId}`).get();
  return {user, tenant: decodeRecord<'tenants'>(snapshot)};
}

describe('the code', () => {
  test.each([
    [10 * MINUTE_MS - 1, {isSuccess: true}],
    [10 * MINUTE_MS, {failure: {kind: 'codeExpired'}}],
  ])('after %d ms gives %j', async (ageMs, expectedResult) => {
    const code = await receiveCode();
    clock.advance(ageMs);

    expect(await verifyCode(code)).toMatchObject(expectedResult);
  });

  test('works once', async () => {
    const code = await receiveCode();
    await verifyCode(code);

    expect(await verifyCode(code)).toMatchObject({
      failure: {kind: 'codeExpired'},
    });
  });

  test('works once when sent twice concurrently', async () => {
    const code = await receiveCode();

    const results = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(results.filter(({isSuccess}) => isSuccess)).toHaveLength(1);
  });

  test('is neither in the response nor stored in clear', async () => {
    const result = await requestCode();
    const challenge = await dependencies.firestore
      .doc(`codeChallenges/${session.userId}`)
      .get();

    const codePattern = new RegExp(`\\b${getLastCode()}\\b`);
    expect(challenge.exists).toBe(true);
    expect(JSON.stringify([result, challenge.data()])).not.toMatch(codePattern);
  });

  test("goes to the user document's address, not to a changed Auth email", async () => {
    await createOwnTenant('stored@systemhaus.example');

    const result = await requestCode();

    expect(sendMail.mock.lastCall?.[0].to).toBe('stored@systemhaus.example');
    expect(result).toMatchObject({maskedEmail: 's•••@systemhaus.example'});
  });

  test('does not prove an address other than its recipient', async () => {
    const code = await receiveCode();
    session.authEmail = 'other@systemhaus.example';

    expect(await verifyCode(code)).toMatchObject({
      failure: {kind: 'codeIncorrect'},
    });
  });
});

describe('attempts', () => {
  test('an incorrect code reports the remaining attempts', async () => {
    await requestCode();

    expect(await failAttempts(2)).toMatchObject({
      failure: {kind: 'codeIncorrect', remainingAttempts: 3},
    });
  });

  test('five incorrect codes lock out the correct one and a resend', async () => {
    const code = await receiveCode();
    await failAttempts(5);

    const locked = {failure: {kind: 'codeLocked', retryAfterSeconds: 1800}};
    expect(await verifyCode(code)).toMatchObject(locked);
    expect(await requestCode()).toMatchObject(locked);
  });

  test('the lock ends after 30 minutes', async () => {
    await requestCode();
    await failAttempts(5);
    clock.advance(30 * MINUTE_MS);

    expect(await verifyCode(await receiveCode())).toMatchObject({
      isSuccess: true,
    });
  });

  test('a resend does not reset the count', async () => {
    await requestCode();
    await failAttempts(3);
    clock.advance(MINUTE_MS);
    await requestCode();

    expect(await failAttempts(1)).toMatchObject({
      failure: {remainingAttempts: 1},
    });
  });
});

describe('resending', () => {
  test('a request within a minute sends no second mail', async () => {
    await requestCode();
    clock.advance(18_000);

    expect(await requestCode()).toMatchObject({resendAfterSeconds: 42});
    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test('the sixth code within 30 minutes is refused', async () => {
    for (let codeCount = 0; codeCount < 5; codeCount++) {
      await requestCode();
      clock.advance(MINUTE_MS);
    }

    expect(await requestCode()).toMatchObject({failure: {kind: 'codeLocked'}});
    expect(sendMail).toHaveBeenCalledTimes(5);
  });

  test('a failed delivery is reported and can be repeated at once', async () => {
    sendMail.mockRejectedValueOnce(new Error('SMTP timeout'));

    expect(await requestCode()).toMatchObject({
      failure: {kind: 'codeNotDelivered'},
    });
    expect(await verifyCode(await receiveCode())).toMatchObject({
      isSuccess: true,
    });
  });
});

describe('membership', () => {
  const registration = {
    companyName: 'Nordlicht IT',
    state: 'HH',
    userName: 'Tina Wolf',
  } as const;

  test('a registration creates a 14-day trial with its admin', async () => {
    await verifyCode(await receiveCode(), registration);

    expect(await getMembership()).toMatchObject({
      user: {name: 'Tina Wolf', role: 'admin', email: session.authEmail},
      tenant: {
        name: 'Nordlicht IT',
        state: 'HH',
        plan: 'trial',
        trialEndsAt: clock.getNow() + 14 * DAY_MS,
      },
    });
  });

  test('without a registration the names come from the address', async () => {
    await verifyCode(await receiveCode());

    expect(await getMembership()).toMatchObject({
      user: {name: 'tina'},
      tenant: {name: 'systemhaus.example', state: null, plan: 'trial'},
    });
  });

  test('an incorrect code creates no tenant', async () => {
    await requestCode();
    await failAttempts(1);

    expect(await findUser(dependencies.firestore, session.userId)).toBeNull();
  });

  test("a member's registration data creates no second tenant", async () => {
    const {id} = await createOwnTenant();

    const result = await verifyCode(await receiveCode(), registration);

    expect(result.isSuccess).toBe(true);
    expect(await getMembership()).toMatchObject({tenant: {id}});
  });

  test('a deactivated user can neither request nor use a code', async () => {
    const tenant = await createOwnTenant();
    const code = await receiveCode();
    await updateUser(tenant, session.userId, {active: false});

    const deactivated = {failure: {kind: 'accountDeactivated'}};
    expect(await requestCode()).toMatchObject(deactivated);
    expect(await verifyCode(code)).toMatchObject(deactivated);
  });
});
