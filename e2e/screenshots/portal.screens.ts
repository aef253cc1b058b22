import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {App} from '../support/App';
import {attachImage} from '../support/attachFile';
import {test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('portal and callbacks', async ({app, page, browser}) => {
  test.slow();
  const {t} = app;
  const {portalLogin, logins} = await seedOwnDemoCompany();
  const tenant = await TestTenant.findByAdmin(logins.admin.email);
  const ticket = (await tenant.listRecords('tickets')).findLast(
    ({source}) => source === 'portal',
  )!;

  await app.signInToPortal(portalLogin);
  await app.getRow(ticket.title).waitFor();
  await captureScreen(app, 'portal-home');
  await app.tapRow(t('callbacks.callback'));
  await captureScreen(app, 'portal-callback');
  await page.keyboard.press('Escape');
  await app.tapRow(ticket.title);
  await captureScreen(app, 'portal-ticket');
  await moveTicket(tenant, ticket, ['closed']);
  await app.getText(t('portal.ratingQuestion')).waitFor();
  await captureScreen(app, 'portal-closed');
  await app.tapButton(t('portal.stars', {count: 4}));
  await captureScreen(app, 'portal-rating');
  await app.tapButton(t('portal.sendRating'));
  await app.tapButton(t('common.back'));
  await app.tapRow(t('tickets.new'));
  await attachImage(app);
  await captureScreen(app, 'portal-new-ticket');

  const staff = new App(await browser.newPage(), 'de');
  await staff.signIn(logins.dispatcher);
  await staff.open('/callbacks');
  await staff.getRow('Uwe Brandt').waitFor();
  await captureScreen(staff, 'callbacks');
  await staff.tapRow(portalLogin.name);
  await captureScreen(staff, 'callback-detail');
  await staff.tapButton(t('callbacks.edit'));
  await captureScreen(staff, 'callback-form');
  await staff.open(`/contacts/${ticket.contactId}`);
  await staff.getButton(t('portal.revoke')).scrollIntoViewIfNeeded();
  await captureScreen(staff, 'portal-access');
  await staff.open(`/tickets/${ticket.id}`);
  await staff.getText(ticket.title).waitFor();
  await captureScreen(staff, 'portal-staff-ticket');

  await tenant.changeRecords(async records =>
    records.update('tenants', await records.get('tenants', tenant.id), {
      isReadOnly: true,
    }),
  );
  await app.open();
  await app.getText(t('failures.rules.portalReadOnly')).waitFor();
  await captureScreen(app, 'portal-read-only');
  await app.tapButton(t('settings.profile'));
  await captureScreen(app, 'portal-profile');
});
