import {requestCallback} from '@servitakt/dev/testing/callbackFactories';
import {addPortalCustomer} from '@servitakt/dev/testing/portalFactories';
import {expect, test} from './support/fixtures';

test('a callback is noted, completed and restored offline', async ({
  app,
  tenant,
}) => {
  await app.signInAs(tenant.admin);
  await app.waitForCached('callbacks');
  await app.setOnline(false);
  await app.openTab('More');
  await app.tapRow('Callbacks');

  await app.tapButton('New callback');
  await app.getField('Phone').fill('040 66969 220');
  await app.getField('Name').fill('Uwe Brandt');
  await app.tapButton('Save');
  await app.tapButton('Mark as done: Uwe Brandt');
  await app.getText('Done. Tap to undo.').click();
  await expect(app.getText('Pending sync')).toBeVisible();
  await app.setOnline(true);

  await expect(app.getText('Pending sync')).toBeHidden();
  expect(await tenant.listRecords('callbacks')).toMatchObject([
    {name: 'Uwe Brandt', done: false},
  ]);
});

test('a portal request is converted to a ticket', async ({app, tenant}) => {
  await requestCallback(tenant, (await addPortalCustomer(tenant)).user);
  await app.signInAs(tenant.admin);
  await app.open('/callbacks');

  await app.tapRow('Petra Hansen');
  await app.tapRow('Convert to ticket');
  await app.tapButton(app.t('tickets.create'));

  await expect(app.getText('#1')).toBeVisible();
  expect(await tenant.listRecords('tickets')).toMatchObject([
    {title: 'New laptop', source: 'call', contactName: 'Petra Hansen'},
  ]);
});
