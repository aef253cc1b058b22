import {createTicket, moveTicket} from '@servitakt/dev/testing/ticketFactories';
import {expect, test} from './support/fixtures';

test('acceptance 11: a technician is denied the audit log', async ({
  app,
  tenant,
}) => {
  await app.signInAs(await tenant.addUser('technician'));

  await app.open('/audit');

  await expect(app.getText('No access')).toBeVisible();
  await expect(app.getText('Company registered')).toBeHidden();
});

test('an admin sees a change with before and after, and opens its record', async ({
  app,
  page,
  tenant,
}) => {
  const technician = await tenant.addUser('technician', {name: 'Jonas Weber'});
  const ticket = await createTicket(tenant);
  await moveTicket(tenant, ticket, ['waiting'], technician);
  await tenant.runCommand('deleteWorkflowStatus', {
    id: 'waiting',
    targetStatusId: 'inProgress',
  });
  await app.signInAs(tenant.admin);
  await app.openTab('More');
  await app.tapRow('Audit log');
  await expect(app.getText('Workflow status deleted')).toBeVisible();

  await app.tapButton('Person');
  await app.tapRow('Jonas Weber');
  await expect(app.getText('Workflow status deleted')).toBeHidden();
  await app.getText('Status changed').click();

  await expect(page.getByTestId('statusId-before')).toContainText('New');
  await expect(page.getByTestId('statusId-after')).toContainText(
    'Waiting for customer',
  );
  await app.tapRow(ticket.title);
  await expect(app.getButton('Status: In progress')).toBeVisible();
});

test('an admin filters by record and by date', async ({app, tenant}) => {
  const ticket = await createTicket(tenant);
  await app.signInAs(tenant.admin);
  await app.open('/audit');
  await expect(app.getText('Company registered')).toBeVisible();

  await app.tapButton('Record');
  await app.tapRow(ticket.title);
  await expect(app.getText('Company registered')).toBeHidden();
  await expect(app.getText('Ticket created')).toBeVisible();

  await app.tapButton('From');
  await app.tapButton('Next');
  await app.tapButton('15');
  await expect(app.getText('No matches')).toBeVisible();
});
