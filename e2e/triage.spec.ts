import {connectMailbox} from '@servitakt/dev/mail/connectMailbox';
import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {expect, test} from './support/fixtures';

test('a merge brings the tasks along, and a checklist is edited offline', async ({
  app,
  page,
  tenant,
}) => {
  await createTicket(tenant, {title: 'Original'});
  await createTicket(tenant, {title: 'Duplicate'});
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await app.getTicketCard('Duplicate').click();
  await app.tapButton('Task');
  await app.getField('New task').fill('Swap the toner');
  await app.tapButton('Add');

  await app.tapButton('More actions');
  await app.tapRow('Merge');
  await app.tapRow('Original');
  await app.tapButton('Merge');
  await expect(app.getText('#2 merged into this ticket')).toBeVisible();
  await page.getByRole('radio', {name: 'Tasks 0/1'}).click();
  await app.tapRow('Swap the toner');

  await app.setOnline(false);
  for (const text of ['Install', 'Order', 'Obsolete']) {
    await app.getField('New item').fill(text);
    await app.tapButton('Add');
    await expect(app.getRow(text)).toBeVisible();
  }
  await app.tapRow('Obsolete');
  await app.tapButton('Delete');
  await expect(app.getText('0 of 2 done')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Order'}).click();
  await app.tapButton('Move “Order”');
  await app.tapRow('Move up');
  await app.setOnline(true);

  await expect
    .poll(() => tenant.listRecords('checklistItems'))
    .toMatchObject([
      {text: 'Install', order: 1, done: false},
      {text: 'Order', order: 0, done: true},
    ]);
});

test('a bulk status change skips what the workflow forbids, and spam can be restored', async ({
  app,
  tenant,
}) => {
  const started = await createTicket(tenant, {title: 'Started'});
  await moveTicket(tenant, started, ['inProgress']);
  await createTicket(tenant, {title: 'Cheap toner'});
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await expect(app.getButton('Open 2')).toBeVisible();

  await app.tapButton('Select tickets');
  await app.tapButton('Select all');
  await app.tapButton('Status');
  await app.tapRow('Closed');
  await expect(
    app.getToast('1 ticket changed. The workflow does not allow this for 1'),
  ).toBeVisible();
  await app.tapButton('End selection');

  await app.getTicketCard('Cheap toner').click();
  await app.tapButton('More actions');
  await app.tapRow('Discard as spam');
  await app.tapButton('Back');
  await app.tapButton('Open 0');
  await expect(app.getButton('All 1')).toBeVisible();
  await app.tapButton('Spam');
  await app.getTicketCard('Cheap toner').click();
  await app.tapButton('Restore');
  await expect(app.getText(/^Restored from spam/)).toBeVisible();
});

test('an unknown sender becomes a contact, and a follow-up filter is saved', async ({
  app,
  tenant,
}) => {
  const {id: customerId} = await createCustomer(tenant);
  const mailbox = await connectMailbox(tenant);
  await mailbox.receive({
    from: {name: 'Anna Berger', address: 'anna@ra-berger.example'},
    subject: 'Scanner',
    text: 'Offline',
  });
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await app.tapButton('No customer 1');
  await app.getTicketCard('Scanner').click();
  await expect(app.getText('Suggested: Kanzlei Berger')).toBeVisible();

  await app.tapButton('Add as contact');
  await app.tapButton('More actions');
  await app.tapRow('Follow-up');
  await app.tapRow('In two weeks');
  await expect
    .poll(() => tenant.listRecords('tickets'))
    .toMatchObject([
      {customerId, contactName: 'Anna Berger', hasFollowUp: true},
    ]);

  await app.tapButton('Back');
  await app.tapButton('Clear filters');
  await app.tapButton('Follow-up');
  await app.tapButton('Save filter');
  await app.getField('Name').fill('Later');
  await app.tapButton('Save');
  await expect
    .poll(() => tenant.listRecords('savedFilters'))
    .toMatchObject([{name: 'Later', filter: {hasFollowUp: true}}]);
  await app.tapButton('Later');
  await app.tapRow('Delete filter');
  await expect
    .poll(() => tenant.listRecords('savedFilters'))
    .toMatchObject([{isDeleted: true}]);
});

test('a series is created and paused', async ({app, tenant}) => {
  await app.signInAs(tenant.admin);
  await app.open('/recurring');
  await app.tapButton('New series');
  await app.getField('Title').fill('Check the backup');
  await app.getField('Checklist').fill('Read the log\n\nRestore a file');
  await app.tapButton('Save');

  await app.tapRow('Check the backup');
  await app.page.getByRole('switch', {name: 'Paused'}).click();
  await app.tapButton('Save');

  await expect
    .poll(() => tenant.listRecords('recurringTickets'))
    .toMatchObject([
      {checklist: ['Read the log', 'Restore a file'], nextDay: null},
    ]);
});
