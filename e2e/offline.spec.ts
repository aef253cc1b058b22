import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {buildFieldUpdate} from '@servitakt/domain';
import {expect, test} from './support/fixtures';

test('acceptance 8: a ticket created offline is pending, then receives a number', async ({
  app,
  context,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.waitForWorkingSet();
  await context.setOffline(true);

  await app.createTicket('Server room is too warm');
  await app.tapButton('Back');
  const card = app.getTicketCard('Server room is too warm');
  await expect(card).toContainText('Pending sync');
  await context.setOffline(false);

  await expect(card).toContainText('#1');
  await expect(card).not.toContainText('Pending sync');
});

test('a queued ticket survives a restart and is sent afterwards', async ({
  app,
  page,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.waitForWorkingSet();
  await app.setOnline(false);
  await app.createTicket('Written in the basement');

  await page.goto('/tickets');

  const card = app.getTicketCard('Written in the basement');
  await expect(card).toContainText('Pending sync');
  await app.setOnline(true);
  await expect(card).toContainText('#1');
});

test('a start without a reachable server shows the cached list', async ({
  app,
  page,
  tenant,
  baseURL,
}) => {
  const ticket = await createTicket(tenant);
  await app.signInAs(tenant.admin);
  await app.waitForWorkingSet();
  await page.route(
    url => url.origin !== baseURL,
    route => route.abort(),
  );

  await page.goto('/tickets');

  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getTicketCard(ticket.title)).toBeVisible();
});

test('the thread of an own ticket opens offline without an earlier visit', async ({
  app,
  page,
  tenant,
}) => {
  const ticket = await createTicket(tenant, {assigneeId: tenant.admin.id});
  await tenant.runCommand('addTicketNote', {
    id: 'note',
    ticketId: ticket.id,
    body: 'The key is at reception.',
  });
  await app.signInAs(tenant.admin);
  await app.waitForCached('ticketEntries');
  await app.setOnline(false);
  await page.reload();

  await app.getTicketCard(ticket.title).getByText(ticket.title).click();

  await expect(app.getText('The key is at reception.')).toBeVisible();
});

test('a same-field conflict gives the server’s value and a note', async ({
  app,
  tenant,
}) => {
  const ticket = await createTicket(tenant);
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await app.getTicketCard(ticket.title).click();
  await app.setOnline(false);
  await app.pickOption('Priority', 'Low');
  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {priority: 'critical' as const}),
  );

  await app.setOnline(true);

  await expect(app.getButton('Priority: Critical')).toBeVisible();
  await app.tapRow('1 change was not applied');
  await expect(app.getText('Priority · yours').locator('..')).toContainText(
    'Low',
  );
});

test('a ticket with a new customer and contact is created offline from the form', async ({
  app,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.waitForWorkingSet();
  await app.setOnline(false);
  await app.openTab('Tickets');
  await app.tapButton('New ticket');
  await app.getField('Title').fill('First visit');
  await app.tapButton(/^Customer: /);
  await app.tapButton('Create customer');
  await app.getField('Company name').fill('Bäckerei Albers');
  await app.tapButton('Save');
  await app.tapButton(/^Contact: /);
  await app.tapButton('Create contact');
  await app.getField('Name').fill('Verkauf');
  await app.tapButton('Save');
  await app.tapButton('Create ticket');

  await app.setOnline(true);

  await expect
    .poll(() => tenant.listRecords('tickets'))
    .toMatchObject([
      {
        title: 'First visit',
        customerName: 'Bäckerei Albers',
        contactName: 'Verkauf',
      },
    ]);
});
