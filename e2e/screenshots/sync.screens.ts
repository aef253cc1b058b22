import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate} from '@servitakt/domain';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './capture';

test('offline work and a conflict', async ({app, tenant}) => {
  const {t} = app;
  const ticket = await createTicket(tenant, {
    title: 'Drucker im Empfang druckt Streifen',
  });
  await app.signInAs(tenant.admin);
  await app.openTab(t('navigation.tickets'));
  await app.getTicketCard(ticket.title).click();
  await app.setOnline(false);
  await app.pickOption(t('tickets.priority'), t('tickets.priorities.high'));
  await app.tapButton(t('common.back'));
  await app.tapButton(t('tickets.new'));
  await app
    .getField(t('records.fields.title'))
    .fill('WLAN im Lager ausleuchten');
  await app.tapButton(t('tickets.create'));
  await captureScreen(app, 'offline-ticket');
  await app.tapButton(t('common.back'));
  await captureScreen(app, 'offline-tickets');
  await app.tapRow(t('sync.view'));
  await captureScreen(app, 'sync-waiting');

  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {priority: 'critical' as const}),
  );
  await app.setOnline(true);
  await expect(app.getButton(t('sync.keepServer'))).toBeVisible();
  await captureScreen(app, 'sync-conflict');
  await app.tapButton(t('sync.keepServer'));
  await captureScreen(app, 'sync-done');
});

test('a rejected ticket with a dependent note', async ({app, tenant}) => {
  const {t} = app;
  await app.signInAs(tenant.admin);
  await app.openTab(t('navigation.tickets'));
  await expect(app.getText(t('tickets.noOpenTitle'))).toBeVisible();
  await app.setOnline(false);
  await app.tapButton(t('tickets.new'));
  await app
    .getField(t('records.fields.title'))
    .fill('WLAN im Lager ausleuchten');
  await app.tapButton(t('tickets.create'));
  await app.tapButton(new RegExp(`^${t('tickets.messageKind')}: `));
  await app.tapRow(t('tickets.internalNote'));
  await app.getField(t('tickets.internalNote')).fill('Leiter mitbringen.');
  await app.tapButton(t('tickets.addNote'));
  await app.tapRow(t('sync.view'));
  await tenant.changeRecords(async records =>
    records.update('tenants', await records.get('tenants', tenant.id), {
      isReadOnly: true,
    }),
  );
  await app.setOnline(true);
  await expect(app.getButton(t('common.discard'))).toBeVisible();
  await captureScreen(app, 'sync-rejected');
});

test('loading', async ({app, page, tenant}) => {
  await app.signInAs(tenant.admin);
  await page.route('**/Listen/**', () => undefined);
  await app.open('/tickets/unknown');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(app, 'loading');
  await app.setOnline(false);
  await captureScreen(app, 'offline-unavailable');
});
