import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {getCalendarDay, isHoliday} from '@servitakt/domain';
import type {App} from './support/App';
import {expect, test} from './support/fixtures';

/** Longer than the sortable list's activation delay. */
const DRAG_DELAY_MS = 400;

async function dragRow(
  {page}: App,
  name: string,
  targetName: string,
): Promise<void> {
  await page.getByLabel(`Move “${name}”`).hover();
  const target = (await page.getByLabel(`Move “${targetName}”`).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_DELAY_MS);
  await page.mouse.move(target.x + target.width / 2, target.y, {steps: 15});
  await page.waitForTimeout(DRAG_DELAY_MS);
  await page.mouse.up();
}

test.beforeEach(({app, tenant}) => app.signInAs(tenant.admin));

test('an admin reorders statuses by drag and by menu', async ({
  app,
  tenant,
}) => {
  const getOrder = async (): Promise<number> =>
    (await tenant.getRecord('workflowStatuses', 'waiting')).order;
  await app.open('/settings/workflow');

  await dragRow(app, 'Waiting for customer', 'In progress');
  await expect.poll(getOrder).toBe(1);

  await app.tapButton('Move “Waiting for customer”');
  await app.tapRow('Move up');
  await expect.poll(getOrder).toBe(0);
});

test('an admin replaces a status, and its ticket follows', async ({
  app,
  page,
  tenant,
}) => {
  const ticket = await createTicket(tenant);
  const closedChip = page
    .getByRole('group', {name: 'Leads to'})
    .getByRole('button', {name: 'Closed'});
  await app.open('/settings/workflow');
  await app.tapButton('Add status');
  await app.getField('Name').fill('Triage');
  await closedChip.click();
  await expect(
    app.getText(/No closed status can be reached from “Triage”/),
  ).toBeVisible();
  await closedChip.click();
  await app.tapButton('Save');
  await expect(app.getButton('Move “Triage”')).toBeVisible();

  await app.tapRow('New');
  await app.tapButton('Delete status');
  await app.tapRow('Triage');
  await app.tapButton('Delete and move tickets');
  await expect(app.getButton('Add status')).toBeVisible();

  await app.open(`/tickets/${ticket.id}`);
  await expect(app.getButton('Status: Triage')).toBeVisible();
});

test('a new category can be set on a ticket', async ({app, tenant}) => {
  const ticket = await createTicket(tenant);
  await app.open('/settings/categories');
  await app.tapButton('Add category');
  await app.getField('Name').fill('Network');
  await app.getField('Keywords').fill('VPN,firewall, ');
  await app.tapButton('Save');
  await expect(app.getText('VPN, firewall')).toBeVisible();

  await app.open(`/tickets/${ticket.id}/edit`);
  await app.pickOption('Category', 'Network');
  await app.tapButton('Save');

  await expect
    .poll(() => tenant.getRecord('tickets', ticket.id))
    .toMatchObject({categoryName: 'Network'});
});

test('an admin changes the state and adds a holiday', async ({app, tenant}) => {
  await app.open('/settings/holidays');
  await app.tapButton('Change');
  await app.pickOption('State', 'Bavaria');
  await app.tapButton('Save');
  await expect(app.getText('Corpus Christi')).toBeVisible();

  await app.tapRow('Add holiday');
  await app.getField('Name').fill('Company outing');
  await app.tapButton(/^Date: /);
  await app.tapButton('11');
  await app.tapButton('Save');

  await expect(app.getButton('Remove “Company outing”')).toBeVisible();
  const day = `${getCalendarDay(Date.now()).slice(0, 8)}11`;
  expect(isHoliday(day, await tenant.getRecord('tenants', tenant.id))).toBe(
    true,
  );
});
