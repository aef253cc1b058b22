import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import type {App} from './support/App';
import {expect, test} from './support/fixtures';

async function openBoard(app: App) {
  await app.openTab('Tickets');
  await app.tapButton('Show as board');
}

/** Lets no command reach the server, so that whatever the screen shows precedes its answer. */
async function holdCommands({page}: App) {
  await page.route('**/executeCommands', () => undefined);
}

test('acceptance 2: a New card dragged onto Closed returns with an error', async ({
  app,
  page,
  tenant,
}) => {
  const ticket = await createTicket(tenant);
  await app.signInAs(tenant.admin);
  await openBoard(app);

  await app.dragCardTo(ticket.title, 'closed');

  await expect(
    app.getToast('A ticket cannot go straight from “New” to “Closed”.'),
  ).toBeVisible();
  await expect(page.getByTestId('drop-target-closed')).toHaveCount(0);
  await expect(page.getByTestId('column-new')).toContainText(ticket.title);
  expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
    statusId: 'new',
  });
});

test('acceptance 3: mail with "[#12]" joins ticket 12 and creates no ticket', async ({
  app,
  tenant,
}) => {
  const customer = await createCustomer(tenant, {
    mailDomains: ['kanzlei-berger.example'],
  });
  for (let number = 1; number <= 12; number++) {
    await createTicket(tenant, {
      title: `Request ${number}`,
      customerId: customer.id,
    });
  }
  const mailbox = await connectMailbox(tenant);
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await app.getTicketCard('Request 12').click();

  await mailbox.receive({
    from: 'empfang@kanzlei-berger.example',
    subject: '[#12] printer',
    text: 'Tray 2 still jams.',
  });

  await expect(app.getText('Tray 2 still jams.')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton('Open 12')).toBeVisible();
});

test('a mail appears live on the board and can be dragged to In progress', async ({
  app,
  page,
  tenant,
}) => {
  const mailbox = await connectMailbox(tenant);
  await app.signInAs(tenant.admin);
  await openBoard(app);
  await mailbox.receive({
    from: 'new@unknown.example',
    subject: 'Wi-Fi is down',
    text: 'Since 9.',
  });

  await app.dragCardTo('Wi-Fi is down', 'inProgress');

  await expect(page.getByTestId('column-inProgress')).toContainText(
    'Wi-Fi is down',
  );
  await expect
    .poll(() => tenant.listRecords('tickets'))
    .toMatchObject([{statusId: 'inProgress'}]);
});

test('a card held at the edge scrolls the board and drops on a column', async ({
  app,
  page,
  tenant,
}) => {
  const ticket = await createTicket(tenant);
  await app.signInAs(tenant.admin);
  await openBoard(app);
  await app.holdCardOver(ticket.title, 'inProgress');

  await page.mouse.move(385, 400, {steps: 5});
  await expect(page.getByTestId('column-closed')).toBeInViewport({ratio: 0.9});
  await page.mouse.move(50, 400, {steps: 5});
  await page.mouse.up();

  await expect(page.getByTestId('column-waiting')).toContainText(ticket.title);
});

test('from Home a ticket takes 3 taps and shows before the server answers', async ({
  app,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.waitForWorkingSet();
  await holdCommands(app);

  await app.tapButton('Create new');
  await app.tapRow('Ticket');
  await expect(app.getField('Title')).toBeFocused();
  await app.page.keyboard.type('Backup failed');
  await app.tapButton('Create ticket');

  await expect(
    app.page.getByRole('heading', {name: 'Backup failed'}),
  ).toBeVisible();
});

test('from Home a status change takes 2 taps and shows before the server answers', async ({
  app,
  tenant,
}) => {
  const ticket = await createTicket(tenant, {assigneeId: tenant.admin.id});
  await app.signInAs(tenant.admin);
  await holdCommands(app);

  await app.tapButton('Status: New');
  await app.tapRow('In progress');

  await expect(app.getTicketCard(ticket.title)).toContainText('In progress');
});

test('search finds a closed ticket by a folded umlaut', async ({
  app,
  page,
  tenant,
}) => {
  await moveTicket(
    tenant,
    await createTicket(tenant, {title: 'Notebook für Müller'}),
    ['inProgress', 'closed'],
  );
  await createTicket(tenant, {title: 'Notebook für Schmidt'});
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');

  await app.getField('Number, title or customer').fill('mueller note');

  await expect(page.getByTestId('ticket-card')).toHaveText([
    /Notebook für Müller/,
  ]);
});

test('filters combine', async ({app, page, tenant}) => {
  const customer = await createCustomer(tenant);
  await createTicket(tenant, {
    title: 'Both',
    priority: 'high',
    customerId: customer.id,
  });
  await createTicket(tenant, {title: 'Priority only', priority: 'high'});
  await createTicket(tenant, {title: 'Customer only', customerId: customer.id});
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');

  await app.tapButton('Priority');
  await app.tapRow('High');
  await app.tapButton('Customer');
  await app.tapRow(customer.name);

  await expect(page.getByTestId('ticket-card')).toHaveText([/Both/]);
});

test('the list counts all tickets and pages to the oldest', async ({
  app,
  page,
  tenant,
}) => {
  await createTicket(tenant, {title: 'The oldest'});
  for (let index = 0; index < 54; index++) await createTicket(tenant);
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await expect(app.getButton('Open 55')).toBeVisible();

  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getTicketCard('The oldest')).toBeVisible({timeout: 500});
  }).toPass();
});

test('tapping outside a filled form sheet asks, and keeps the input', async ({
  app,
  page,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.tapButton('Create new');
  await app.tapRow('Customer');
  await app.getField('Company name').fill('Albers');

  await page.mouse.click(200, 60);
  await expect(app.getButton('Keep')).toBeInViewport();
  await app.tapButton('Keep');

  await expect(app.getField('Company name')).toHaveValue('Albers');
});
