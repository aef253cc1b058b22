import {
  buildQuery,
  notificationQueries,
  type UserNotification,
} from '@servitakt/domain';
import {useRecords} from '@app/sync';
import {useNotificationSettings} from './useNotificationSettings';

/** The bell counts up to this number, which bounds its reads. */
export const MAX_UNREAD_COUNT = 19;

/** The newest unread notifications: at most one more than `MAX_UNREAD_COUNT`. */
export function useUnreadNotifications(): {
  rows: UserNotification[];
  isLive: boolean;
} {
  const {settings, status} = useNotificationSettings();
  const query = buildQuery(notificationQueries.inbox, {
    equals: {isRead: false},
    range: {from: settings?.allReadAt},
    pageSize: MAX_UNREAD_COUNT + 1,
  });
  const {rows, isLive} = useRecords(status === 'loading' ? null : query);
  return {rows, isLive};
}
