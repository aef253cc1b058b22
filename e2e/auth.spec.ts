import {
  createLogin,
  generateEmail,
  TEST_PASSWORD,
} from '@servitakt/dev/testing/accounts';
import {updateUser} from '@servitakt/dev/testing/userFactories';
import {expect, test} from './support/fixtures';

test('acceptance 1: a newly registered admin sees the empty ticket list with a create button', async ({
  app,
}) => {
  const email = generateEmail();
  await app.open();
  await app.tapButton('Start a free 14-day trial');
  await app.getField('Company name').fill('Nordlicht IT');
  await app.pickOption('State', 'Bavaria');
  await app.getField('Your name').fill('Tina Admin');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.tapButton('Create account');
  await app.enterMailedCode(email);

  await app.openTab('Tickets');

  await expect(app.getText('No open tickets')).toBeVisible();
  await expect(app.getButton('Create ticket')).toBeVisible();
});

test('an account without a tenant gets a trial tenant with the set-up checklist', async ({
  app,
}) => {
  await app.signIn(
    await createLogin({id: crypto.randomUUID(), email: generateEmail()}),
  );

  await expect(app.getText('First steps')).toBeVisible();
});

test('an unreachable server blocks sign-in with a retry message', async ({
  app,
  tenant,
}) => {
  await app.open();
  await app.setOnline(false);

  await app.submitCredentials(await createLogin(tenant.admin));

  await expect(app.getText(/^The server cannot be reached/)).toBeVisible();
});

test('sign-in times out after 15 seconds', async ({app, page, tenant}) => {
  await page.clock.install();
  await page.route('**/requestSignInCode', () => undefined);
  await app.open();
  const request = page.waitForRequest('**/requestSignInCode');
  await app.submitCredentials(await createLogin(tenant.admin));
  await request;

  await page.clock.fastForward(15_000);

  await expect(
    app.getText(/^The server did not answer for 15 seconds/),
  ).toBeVisible();
});

test('a password alone opens no session, also after a restart', async ({
  app,
  page,
  tenant,
}) => {
  await app.open();
  await app.submitCredentials(await createLogin(tenant.admin));
  await app.getField('Sign-in code').waitFor();

  await page.reload();

  await expect(app.getText('Welcome back')).toBeVisible();
});

test('sign-out removes the cached records from the device', async ({
  app,
  page,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.open('/settings');

  await app.tapButton('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(app.getText('Welcome back')).toBeVisible();
  const listCacheKeys = () =>
    Object.keys(localStorage).filter(key => key.startsWith('cache:'));
  await expect.poll(() => page.evaluate(listCacheKeys)).toEqual([]);
});

test('a revoked session keeps its queued ticket for the next sign-in', async ({
  app,
  tenant,
}) => {
  const login = await createLogin(tenant.admin);
  await app.signIn(login);
  await app.waitForWorkingSet();
  await app.setOnline(false);
  await app.createTicket('Written before the revocation');
  await updateUser(tenant, tenant.admin.id, {sessionVersion: 2});
  await app.setOnline(true);
  await expect(app.getText(/^Your session was ended/)).toBeVisible();

  await app.signIn(login);

  await app.openTab('Tickets');
  await expect(
    app.getTicketCard('Written before the revocation'),
  ).toContainText('#1');
});
