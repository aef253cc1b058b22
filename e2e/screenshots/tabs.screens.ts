import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

const TABS = ['tickets', 'customers', 'calendar', 'time', 'more'] as const;

test('a working company', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.technician);
  await expect(page.getByTestId('ticket-card').first()).toBeVisible();
  await captureScreen(app, 'home');
  await app.tapButton(t('home.quickActions'));
  await captureScreen(app, 'home-quick-actions');
  await page.keyboard.press('Escape');
  for (const tab of TABS) {
    await app.openTab(t(`navigation.${tab}`));
    await captureScreen(app, `tab-${tab}`);
  }
  await app.tapRow(t('settings.title'));
  await captureScreen(app, 'settings');
});

test('an empty company', async ({app, tenant}) => {
  await app.signInAs(tenant.admin);
  await captureScreen(app, 'home-empty');
  for (const tab of TABS) {
    await app.openTab(app.t(`navigation.${tab}`));
    await captureScreen(app, `tab-${tab}-empty`);
  }
});
