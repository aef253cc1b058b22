import {test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('triage, tasks and recurring tickets', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.openTab(t('navigation.tickets'));
  await app.tapButton(t('triage.select'));
  await app.getTicketCard('Outlook startet nicht').click();
  await captureScreen(app, 'triage-selection');
  await app.tapButton(t('triage.endSelection'));

  await app.getTicketCard('Bäckerei').click();
  await captureScreen(app, 'triage-unknown-sender');
  await app.tapButton(t('triage.menu'));
  await captureScreen(app, 'triage-menu');
  await app.tapRow(t('triage.discard'));
  await captureScreen(app, 'triage-spam');
  await app.tapButton(t('common.back'));

  await app.getTicketCard('VPN-Tunnel').click();
  await app.tapButton(t('triage.menu'));
  await app.tapRow(t('triage.followUp'));
  await captureScreen(app, 'triage-follow-up');
  await app.tapRow(t('triage.inTwoWeeks'));
  await app.tapButton(t('triage.menu'));
  await app.tapRow(t('triage.merge'));
  await captureScreen(app, 'triage-merge');
  await page.keyboard.press('Escape');
  await app.tapButton(t('tasks.task'));
  await captureScreen(app, 'tasks-tab');
  await app.tapRow('Zertifikat erneuern');
  await captureScreen(app, 'tasks-checklist');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));

  await app.tapButton(t('triage.followUp'));
  await app.tapButton(t('triage.saveFilter'));
  await captureScreen(app, 'triage-save-filter');
  await app.tapButton(t('common.save'));
  await captureScreen(app, 'triage-saved-filter');

  await app.open('/recurring');
  await app.getRow('Serverwartung').waitFor();
  await captureScreen(app, 'recurring-list');
  await app.tapRow('Serverwartung');
  await captureScreen(app, 'recurring-form');
});
