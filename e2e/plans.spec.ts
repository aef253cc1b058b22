import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {setTrialEnd} from '@servitakt/dev/testing/trialFactories';
import {applyPlan} from '@servitakt/functions/src/plans/applyPlan';
import {expect, test} from './support/fixtures';

test('acceptance 12: after the trial, a plan-selection prompt blocks creating a ticket', async ({
  app,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await expect(app.getText('Trial: 14 days left')).toBeVisible();
  await setTrialEnd(tenant, Date.now() - 60_000);
  await expect(app.getText('Your trial has ended')).toBeVisible();

  await app.openTab('Tickets');
  await app.tapButton(app.t('tickets.new'));
  await app.tapButton('Choose a plan');
  await expect(app.getText('€39')).toBeVisible();
  await app.tapButton('Request Pro');
  await app.tapButton('Send request');
  await expect(app.getText('Requested')).toBeVisible();

  await app.open('/tickets/new');
  await expect(app.getText('Your trial has ended')).toBeVisible();
  const titleField = app.getField(app.t('records.fields.title'));
  await expect(titleField).toHaveCount(0);

  await applyPlan(tenant.dependencies, tenant.id, 'pro');
  await expect(titleField).toBeVisible();
});

test('a module outside the plan names its plan and whom to ask', async ({
  app,
  tenant,
}) => {
  await applyPlan(tenant.dependencies, tenant.id, 'essential');
  await app.signInAs(await tenant.addUser('technician'));

  await app.openTab('Calendar');

  await expect(app.getText('Included in Pro')).toBeVisible();
  await expect(app.getText(/Please ask Test Admin/)).toBeVisible();
});

test('a write outside a form shows the prompt and keeps its text', async ({
  app,
  page,
  tenant,
}) => {
  const ticket = await createTicket(tenant);
  await setTrialEnd(tenant, Date.now() - 60_000);
  await app.signInAs(tenant.admin);
  await app.open(`/tickets/${ticket.id}`);
  const noteField = app.getField(app.t('tickets.internalNote'));
  await noteField.fill('Toner replaced');

  await app.tapButton(app.t('tickets.addNote'));

  await expect(
    page.getByRole('dialog', {name: 'Your trial has ended'}),
  ).toBeVisible();
  await app.tapButton('Not now');
  await expect(noteField).toHaveValue('Toner replaced');
});
