import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('SLA and dispatch', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.tapRow(t('sla.atRisk'));
  await expect(app.getTicketCard('VPN-Tunnel')).toBeVisible();
  await captureScreen(app, 'sla-at-risk');
  await app.getTicketCard('VPN-Tunnel').click();
  await captureScreen(app, 'sla-ticket');
  await app.tapButton(new RegExp(`^${t('tickets.assignee')}: `));
  await captureScreen(app, 'dispatch-picker');
  await app.open();
  await app.openTab(t('navigation.tickets'));
  await captureScreen(app, 'sla-list');
  await app.getTicketCard('Outlook startet nicht').click();
  await captureScreen(app, 'dispatch-ticket');
  await app.open();
  await app.openTab(t('navigation.tickets'));
  await app.getTicketCard('Bäckerei').click();
  await app.pickOption(t('tickets.assignee'), t('dispatch.automatic'));
  await app.getText(t('dispatch.why')).click();
  await captureScreen(app, 'dispatch-why');
  await app.open('/settings/dispatch');
  await expect(app.getText(t('dispatch.scoring'))).toBeVisible();
  await captureScreen(app, 'dispatch-settings');
  await app.open('/settings/sla');
  await expect(app.getText(t('sla.perPriority'))).toBeVisible();
  await captureScreen(app, 'sla-settings');
  await page.getByRole('switch', {name: t('sla.perPriority')}).click();
  await page
    .getByRole('radio', {name: t('sla.coverages.serviceHours')})
    .click();
  await captureScreen(app, 'sla-service-hours');
});

test("a technician's Home with a ticket at risk", async ({app}) => {
  await app.signIn((await seedOwnDemoCompany()).logins.technician);
  await expect(app.getTicketCard('VPN-Tunnel')).toBeVisible();
  await captureScreen(app, 'sla-home');
});
