import type {TestTenant} from '../testing/TestTenant';

const UNREAD_COUNT_PER_USER = 3;

/** Leaves each user's newest notifications unread, as if they had read the rest. */
export async function markOlderNotificationsRead(
  tenant: TestTenant,
): Promise<void> {
  const notifications = await tenant.listRecords('notifications');
  const ownerIds = new Set(notifications.map(({ownerId}) => ownerId));
  const olderNotifications = [...ownerIds].flatMap(userId =>
    notifications
      .filter(({ownerId}) => ownerId === userId)
      .slice(0, -UNREAD_COUNT_PER_USER),
  );
  await tenant.changeRecords(records => {
    for (const notification of olderNotifications)
      records.update('notifications', notification, {isRead: true});
  });
}
