import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('the notification centre and its settings', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.technician);
  await expect(page.getByTestId('ticket-card').first()).toBeVisible();
  await captureScreen(app, 'notifications-bell');
  await app.tapButton(new RegExp(`^${t('notifications.title')}, `));
  await expect(app.getButton(t('notifications.markRead'))).toBeVisible();
  await captureScreen(app, 'notifications');
  await page.evaluate(() =>
    localStorage.setItem('preview:permission:notifications', 'denied'),
  );
  await app.open('/settings/notifications');
  await expect(app.getText(t('notifications.channels.mail'))).toBeVisible();
  await captureScreen(app, 'notifications-settings-denied');
});

test('no notifications', async ({app, tenant}) => {
  await app.signInAs(tenant.admin);
  await app.tapButton(app.t('notifications.title'));
  await expect(app.getText(app.t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen(app, 'notifications-empty');
});
