import {
  createLogin,
  generateEmail,
  TEST_PASSWORD,
} from '@servitakt/dev/testing/accounts';
import {fetchMailsTo} from '@servitakt/dev/testing/capturedMail';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  addDepartmentUser,
  createDepartment,
} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate} from '@servitakt/domain';
import type {App} from './support/App';
import {expect, test} from './support/fixtures';

async function registerCompany(app: App, email: string): Promise<void> {
  await app.open();
  await app.tapButton('Start a free 14-day trial');
  await app.getField('Company name').fill('Nordlicht IT');
  await app.pickOption('State', 'Hamburg');
  await app.getField('Your name').fill('Anke Petersen');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.tapButton('Create account');
  await app.enterMailedCode(email);
  await expect(app.page.getByRole('tablist')).toBeVisible();
}

async function addDepartment(app: App, name: string): Promise<void> {
  await app.tapButton('New department');
  await app.getField('Name').fill(name);
  await app.tapButton('Save');
  await expect(app.getRow(name)).toBeVisible();
}

async function inviteTechnician(
  app: App,
  email: string,
  departmentName: string,
): Promise<void> {
  await app.tapButton('Invite a person');
  await app.getField('Name').fill('Jonas Weber');
  await app.getField('Email').fill(email);
  await app.pickOption('Department', departmentName);
  await app.tapButton('Send invitation');
  await expect(app.getRow('Jonas Weber')).toBeVisible();
}

test("an invited technician does not see a sibling department's customer", async ({
  app,
  page,
}) => {
  const adminEmail = generateEmail();
  const technicianEmail = generateEmail();
  await registerCompany(app, adminEmail);
  await app.openTab('More');
  await app.tapRow('Settings');
  await app.tapRow('Departments');
  await addDepartment(app, 'North');
  await addDepartment(app, 'South');
  await app.tapButton('Back');
  await app.tapRow('Team');
  await inviteTechnician(app, technicianEmail, 'North');
  await expect
    .poll(() => fetchMailsTo(technicianEmail))
    .toMatchObject([{subject: 'Nordlicht IT invites you to Servitakt'}]);

  const tenant = await TestTenant.findByAdmin(adminEmail);
  const [north, south] = await tenant.listRecords('departments');
  await createCustomer(tenant, {name: 'Hotel Kiel', departmentId: north!.id});
  const hiddenCustomer = await createCustomer(tenant, {
    name: 'Hotel Passau',
    departmentId: south!.id,
  });

  await app.tapButton('Back');
  await app.tapButton('Sign out');
  await app.tapButton('Sign out');
  await expect(app.getText('Welcome back')).toBeVisible();
  await app.acceptInvitation(technicianEmail);
  await expect(app.page.getByRole('tablist')).toBeVisible();

  await app.openTab('Customers');
  await expect(app.getText('Hotel Kiel')).toBeVisible();
  await expect(app.getText('Hotel Passau')).toBeHidden();

  await page.getByRole('searchbox').fill('Passau');
  await expect(app.getText('No matches')).toBeVisible();

  await app.open(`/customers/${hiddenCustomer.id}`);
  await expect(app.getText('No access')).toBeVisible();
});

test("a demoted admin's open session ends at once", async ({app, tenant}) => {
  const admin = await tenant.addUser('admin');
  await app.signInAs(admin);
  await app.open('/settings/team');
  await expect(app.getRow(tenant.admin.name)).toBeVisible();

  await tenant.runCommand(
    'updateUser',
    buildFieldUpdate(admin, {role: 'technician' as const}),
  );

  await expect(app.getText(app.t('auth.sessionRevoked'))).toBeVisible();
});

test('an open session follows a department that moves out and back', async ({
  app,
  tenant,
}) => {
  const technician = await addDepartmentUser(tenant, 'technician');
  const {departmentId} = technician;
  const {id} = await createDepartment(tenant, 'Key accounts', departmentId);
  await createCustomer(tenant, {name: 'Hotel Kiel', departmentId: id});
  await createCustomer(tenant, {name: 'Kanzlei Berger'});
  async function moveDepartment(parentId: string | null): Promise<void> {
    const department = await tenant.getRecord('departments', id);
    await tenant.runCommand(
      'updateDepartment',
      buildFieldUpdate(department, {parentId}),
    );
  }
  await app.signInAs(technician);
  await app.openTab('Customers');
  await expect(app.getText('Hotel Kiel')).toBeVisible();

  await moveDepartment(null);
  await expect(app.getText('Hotel Kiel')).toBeHidden();
  await expect(app.getText('Kanzlei Berger')).toBeVisible();

  await moveDepartment(departmentId);
  await expect(app.getText('Hotel Kiel')).toBeVisible();
});

test('a password change keeps this device signed in', async ({
  app,
  page,
  tenant,
}) => {
  const login = await createLogin(tenant.admin);
  await app.signIn(login);
  await app.open('/settings/profile');
  await app.tapRow('Change password');
  await app.getField('Current password').fill(login.password);
  await app.getField('New password').fill('another-password-2');
  await app.tapButton('Save');
  await expect(app.getToast('Your password has been changed.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.tapRow('Change name');
  await app.getField('Name').fill('Anke Lorenz');
  await app.tapButton('Save');

  await expect(app.getText('Anke Lorenz')).toBeVisible();
});
