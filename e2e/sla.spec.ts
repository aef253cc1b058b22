import {setSlaPolicy} from '@servitakt/dev/testing/slaFactories';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {expect, test} from './support/fixtures';

test('a default SLA counts down, stops and pauses, also offline', async ({
  app,
  page,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.open('/settings/sla');
  await page.getByRole('switch', {name: 'Default SLA'}).click();
  await app.getField('Resolution (hours)').fill('1');
  await app.tapButton('Save');
  await expect(app.getText('No shorter than the response.')).toBeVisible();
  await app.getField('Resolution (hours)').fill('6,5');
  await app.tapButton('Save');
  await app.waitForWorkingSet();
  await app.openTab('Tickets');
  await app.setOnline(false);

  await app.createTicket('Server is slow');
  await expect(app.getText('6 h left')).toBeVisible();

  await app.tapButton('Already responded?');
  await app.tapButton('Stop the response time');
  await expect(app.getText('Met')).toBeVisible();

  await app.tapButton(app.t('tickets.statusButton', {status: 'New'}));
  await app.tapRow('Waiting for customer');
  await expect(app.getText('SLA paused')).toBeVisible();

  await app.setOnline(true);
  await expect
    .poll(() => tenant.listRecords('tickets'))
    .toMatchObject([
      {
        sla: {
          pausedAt: expect.any(Number),
          response: {completedAt: expect.any(Number)},
        },
      },
    ]);
});

test('Home counts a ticket as at risk once a quarter of its time is left', async ({
  app,
  page,
  tenant,
}) => {
  await setSlaPolicy(tenant, {slaResponseH: 0.5, slaResolveH: 8});
  const {title} = await createTicket(tenant, {assigneeId: tenant.admin.id});
  await page.clock.install();
  await app.signInAs(tenant.admin);
  await expect(app.getRow('SLA at risk')).toContainText('0');

  await page.clock.fastForward('24:00');

  await expect(app.getRow('SLA at risk')).toContainText('1');
  await app.tapRow('SLA at risk');
  await expect(app.getTicketCard(title)).toContainText(
    /Response: [45] min left/,
  );
});
