import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

const CRITICAL_TITLE = 'VPN-Tunnel zur Filiale fällt aus';

test('list and board', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.technician);
  await app.openTab(t('navigation.tickets'));
  await captureScreen(app, 'tickets-list');

  await app.tapButton(t('tickets.priority'));
  await captureScreen(app, 'tickets-filter-priority');
  await app.tapRow(t('tickets.priorities.critical'));
  await app.getField(t('tickets.searchPlaceholder')).fill('Plotter');
  await expect(app.getText(t('common.noMatchTitle'))).toBeVisible();
  await captureScreen(app, 'tickets-no-match');
  await app.tapButton(t('common.clearFilters'));

  await app.tapButton(t('tickets.showBoard'));
  await captureScreen(app, 'tickets-board');
  const title = await page
    .getByTestId('column-new')
    .getByTestId('ticket-card')
    .nth(1)
    .getByText(/^#/)
    .innerText();
  await app.holdCardOver(title, 'inProgress');
  await captureScreen(app, 'tickets-board-drag');
  await page.getByTestId('drop-target-closed').hover({force: true});
  await page.mouse.up();
  await captureScreen(app, 'tickets-board-refused');
});

test('detail and form', async ({app, page}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.openTab(t('navigation.tickets'));
  await app.getTicketCard(CRITICAL_TITLE).click();
  await captureScreen(app, 'ticket-thread');
  await page.getByRole('radio', {name: t('tickets.tabs.details')}).click();
  await captureScreen(app, 'ticket-details');
  await app.tapButton(/^Status: /);
  await captureScreen(app, 'ticket-status-sheet');
  await page.keyboard.press('Escape');
  await app.tapButton(t('tickets.assign'));
  await captureScreen(app, 'ticket-assignee-sheet');
  await page.keyboard.press('Escape');
  await app.tapButton(t('triage.menu'));
  await app.tapRow(t('tickets.edit'));
  await captureScreen(app, 'ticket-edit');

  await app.open('/tickets/new');
  await app.tapButton(t('tickets.create'));
  await captureScreen(app, 'ticket-create-invalid');
  await app
    .getField(t('records.fields.title'))
    .fill('Datensicherungswiederherstellung');
  await app.tapButton(new RegExp(`^${t('customers.customer')}: `));
  await captureScreen(app, 'ticket-customer-picker');
  await app.tapButton(t('customers.create'));
  await captureScreen(app, 'ticket-customer-create');
  await page.keyboard.press('Escape');
  await app.tapButton(t('common.back'));
  await captureScreen(app, 'ticket-discard');

  await app.open('/tickets/missing');
  await expect(app.getText(t('common.notFoundTitle'))).toBeVisible();
  await captureScreen(app, 'ticket-not-found');
});
