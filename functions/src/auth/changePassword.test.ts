import {LOOPBACK_HOST, PROJECT_ID} from '@servitakt/dev/environment/ports';
import {getRunningPorts} from '@servitakt/dev/environment/settings';
import {createLogin} from '@servitakt/dev/testing/accounts';
import {getSession, TestTenant} from '@servitakt/dev/testing/TestTenant';
import type {User} from '@servitakt/domain';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {changePassword} from './changePassword';
import {createSessionToken} from './signIn';

const NEW_PASSWORD = 'another-password-2';
const UNAUTHENTICATED = {code: 'unauthenticated'};

const app = initializeApp({projectId: PROJECT_ID, apiKey: 'demo'});
const auth = getAuth(app);
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${getRunningPorts().auth}`, {
  disableWarnings: true,
});

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});
afterAll(() => deleteApp(app));

async function fetchPasswordIdToken(member: User) {
  const {email, password} = await createLogin(member);
  const {user} = await signInWithEmailAndPassword(auth, email, password);
  return user.getIdToken();
}

function changeAdminPassword(passwordIdToken: string) {
  return changePassword(tenant.dependencies, getSession(tenant.admin), {
    passwordIdToken,
    newPassword: NEW_PASSWORD,
  });
}

test('the new password signs in', async () => {
  await changeAdminPassword(await fetchPasswordIdToken(tenant.admin));

  const {user} = await signInWithEmailAndPassword(
    auth,
    tenant.admin.email,
    NEW_PASSWORD,
  );

  expect(user.uid).toBe(tenant.admin.id);
});

test('the earlier sessions end', async () => {
  await changeAdminPassword(await fetchPasswordIdToken(tenant.admin));

  await expect(
    tenant.tryCommand('updateProfile', {name: 'Anke'}),
  ).rejects.toMatchObject(UNAUTHENTICATED);
});

test("another user's password proves nothing", async () => {
  const idToken = await fetchPasswordIdToken(await tenant.addUser('manager'));

  await expect(changeAdminPassword(idToken)).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test("the session's own token proves nothing", async () => {
  const {user} = await signInWithCustomToken(
    auth,
    await createSessionToken(tenant.dependencies, tenant.admin),
  );

  await expect(
    changeAdminPassword(await user.getIdToken()),
  ).rejects.toMatchObject(UNAUTHENTICATED);
});
