import {setTrialEnd} from '@servitakt/dev/testing/trialFactories';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './capture';

test('a trial and its end', async ({app, tenant}) => {
  const {t} = app;
  await app.signInAs(tenant.admin);
  await captureScreen(app, 'plans-trial');
  await setTrialEnd(tenant, Date.now() - 60_000);
  await expect(app.getText(t('plans.trialEnded'))).toBeVisible();
  await app.openTab(t('navigation.more'));
  await captureScreen(app, 'plans-locked-tile');
  await app.openTab(t('navigation.calendar'));
  await captureScreen(app, 'plans-locked-module');
  await app.openTab(t('navigation.tickets'));
  await app.tapButton(t('tickets.new'));
  await captureScreen(app, 'plans-prompt');
  await app.tapButton(t('plans.choose'));
  await expect(app.getText(/39/)).toBeVisible();
  await captureScreen(app, 'plans-comparison');
  await app.tapButton(t('plans.request', {plan: t('common.plans.pro')}));
  await app.tapButton(t('plans.sendRequest'));
  await expect(app.getText(t('plans.requested'))).toBeVisible();
  await captureScreen(app, 'plans-requested');
});
