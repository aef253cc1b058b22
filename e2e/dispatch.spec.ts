import {
  addNetworkTechnician,
  createNetworkCategory,
} from '@servitakt/dev/testing/dispatchFactories';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {applyPlan} from '@servitakt/functions/src/plans/applyPlan';
import {expect, test} from './support/fixtures';

test('acceptance 4: a network ticket set to automatic goes to the technician with 0 open hours', async ({
  app,
  page,
  tenant,
}) => {
  await createNetworkCategory(tenant);
  await addNetworkTechnician(tenant, 'Zoe Adler');
  const busyTechnician = await addNetworkTechnician(tenant, 'Ben Brandt');
  await createTicket(tenant, {
    assigneeId: busyTechnician.id,
    estimatedMinutes: 30 * 60,
  });
  await app.signInAs(await tenant.addUser('dispatcher'));
  await app.openTab('Tickets');

  await app.tapButton('New ticket');
  await app.getField('Title').fill('Core switch is down');
  await app.pickOption('Category', 'Network');
  await app.pickOption(app.t('tickets.assignee'), 'Automatic');
  await app.tapButton(app.t('tickets.create'));

  await expect(
    app.getButton(`${app.t('tickets.assignee')}: Zoe Adler`),
  ).toBeVisible();
  await app.tapButton(/Why\?/);
  await expect(page.getByTestId('candidate-card')).toContainText([
    /Zoe Adler.*0:00 of 40:00 h/,
    /Ben Brandt.*30:00 of 40:00 h/,
  ]);
  await expect(app.getText('No matching skill')).toBeVisible();
});

test('Automatic queues offline, and the dispatcher overrides its result', async ({
  app,
  tenant,
}) => {
  const categoryId = await createNetworkCategory(tenant);
  await addNetworkTechnician(tenant, 'Zoe Adler');
  const {title} = await createTicket(tenant, {categoryId});
  const label = app.t('tickets.assignee');
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await app.getTicketCard(title).click();
  await app.setOnline(false);

  await app.pickOption(label, 'Automatic');
  await expect(app.getText(app.t('sync.pending'))).toBeVisible();
  await app.setOnline(true);
  await expect(app.getButton(`${label}: Zoe Adler`)).toBeVisible();

  await app.pickOption(label, tenant.admin.name);
  await expect(app.getButton(`${label}: ${tenant.admin.name}`)).toBeVisible();
});

test('Essential sees Automatic locked', async ({app, page, tenant}) => {
  await applyPlan(tenant.dependencies, tenant.id, 'essential');
  await app.signInAs(tenant.admin);
  await app.openTab('Tickets');
  await app.tapButton('New ticket');
  await app.tapButton(`${app.t('tickets.assignee')}: Unassigned`);

  await app.tapRow('Automatic');

  await expect(
    page.getByRole('dialog', {name: 'Included in Pro'}),
  ).toBeVisible();
});
