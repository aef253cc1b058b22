import {TEST_PASSWORD} from '@servitakt/dev/testing/accounts';
import {inviteUser} from '@servitakt/dev/testing/userFactories';
import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('team', async ({app}) => {
  const {t} = app;
  const {logins} = await seedOwnDemoCompany();
  await app.signIn(logins.admin);
  await app.open('/settings/team');
  await app.getRow('Lena Hoffmann').waitFor();
  await captureScreen(app, 'team');
  await app.tapRow('Lena Hoffmann');
  await captureScreen(app, 'team-invitation');
  await app.tapButton(t('organisation.resend'));

  await app.tapRow(logins.technician.name);
  await app.tapButton(t('organisation.edit'));
  await app.getField(t('records.fields.skills')).fill('Firewall');
  await app.getField(t('records.fields.weeklyCapacityH')).fill('37,5');
  await captureScreen(app, 'team-edit');
  await app.tapRow(t('organisation.weekdays.friday'));
  await app.tapButton(
    t('organisation.earlier', {label: t('organisation.shiftEnd')}),
  );
  await captureScreen(app, 'team-working-hours');
  await app.tapButton(t('organisation.done'));
  await app.tapButton(t('common.save'));
  await expect(app.getText('Firewall')).toBeVisible();
  await captureScreen(app, 'team-member');

  await app.tapButton(t('organisation.deactivate'));
  await app.tapButton(new RegExp(`^${t('records.fields.successorId')}: `));
  await app.tapRow(logins.secondTechnician.name);
  await captureScreen(app, 'team-deactivate');
  await app.tapButton(t('organisation.deactivate'));
  await expect(app.getButton(t('organisation.reactivate'))).toBeVisible();

  await app.open('/settings/team/invite');
  await app.getField(t('common.name')).waitFor();
  await captureScreen(app, 'team-invite');
});

test('departments, roles and profile', async ({app}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.open('/settings/departments');
  await app.getRow('Infrastruktur').waitFor();
  await captureScreen(app, 'departments');
  await app.tapRow('Infrastruktur');
  await captureScreen(app, 'departments-menu');
  await app.tapRow(t('organisation.editDepartment'));
  await captureScreen(app, 'departments-edit');
  await app.tapButton(new RegExp(`^${t('records.fields.parentId')}: `));
  await captureScreen(app, 'departments-picker');

  await app.open('/settings/roles');
  await app.getText(t('permissions.workTickets')).waitFor();
  await captureScreen(app, 'roles');

  await app.open('/settings/profile');
  await app.getRow(t('settings.changePassword')).waitFor();
  await captureScreen(app, 'profile');
  await app.tapRow(t('settings.changePassword'));
  await app.getField(t('settings.currentPassword')).fill('incorrect');
  await app.getField(t('auth.newPassword')).fill(TEST_PASSWORD);
  await app.tapButton(t('common.save'));
  await expect(app.getText(t('settings.wrongPassword'))).toBeVisible();
  await captureScreen(app, 'profile-password');
});

test('joining', async ({app, tenant}) => {
  const {t} = app;
  const {email} = await inviteUser(tenant);
  await app.open();
  await app.getButton(t('auth.wasInvited')).waitFor();
  await captureScreen(app, 'auth-sign-in');
  await app.tapButton(t('auth.wasInvited'));
  await captureScreen(app, 'auth-join');
  await app.getField(t('common.email')).fill(email);
  await app.getField(t('auth.newPassword')).fill(TEST_PASSWORD);
  await app.tapButton(t('common.continue'));
  await app.enterMailedCode(email);
  await app.getButton(t('auth.acceptInvitation')).waitFor();
  await captureScreen(app, 'auth-invitation');
  await app.tapButton(t('auth.declineInvitation'));
  await expect(app.getText(t('auth.signInTitle'))).toBeVisible();
});
