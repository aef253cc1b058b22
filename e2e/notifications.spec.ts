import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {addDepartmentUser} from '@servitakt/dev/testing/userFactories';
import {expect, test} from './support/fixtures';

test('an assignment shows in the bell and opens the ticket', async ({
  app,
  tenant,
}) => {
  const technician = await addDepartmentUser(tenant, 'technician');
  await app.signInAs(technician);

  await createTicket(tenant, {
    description: 'Tray 2 jams',
    assigneeId: technician.id,
  });
  await app.tapButton('Notifications, 1 unread');
  await app.tapRow('Test Admin assigned you a ticket');

  await expect(app.getText('Tray 2 jams')).toBeVisible();
  await expect
    .poll(() => tenant.listRecords('notifications'))
    .toMatchObject([{isRead: true}]);
});

test('after "mark all read", a new assignment alerts the device and its tap opens the ticket', async ({
  app,
  page,
  tenant,
}) => {
  const technician = await tenant.addUser('technician');
  await createTicket(tenant, {assigneeId: technician.id});
  await app.signInAs(technician);
  await app.tapButton('Notifications, 1 unread');
  await app.tapButton('Allow');
  await app.tapButton('Mark all read');
  await expect(app.getButton('Mark as read')).toHaveCount(0);
  await expect
    .poll(() => tenant.listRecords('notificationSettings'))
    .toHaveLength(1);

  await createTicket(tenant, {
    description: 'Tray 2 jams',
    assigneeId: technician.id,
  });
  await page.getByTestId('device-notification').click();

  await expect(app.getText('Tray 2 jams')).toBeVisible();
});

test('a mail preference is stored', async ({app, page, tenant}) => {
  await app.signInAs(tenant.admin);
  await app.open('/settings/notifications');

  await page.getByRole('switch', {name: 'Customer reply'}).last().click();

  await expect
    .poll(() => tenant.listRecords('notificationSettings'))
    .toMatchObject([{device: {}, mail: {customerReplied: true}}]);
});
