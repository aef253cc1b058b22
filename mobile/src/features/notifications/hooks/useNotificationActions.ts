import {useLinkTo} from '@react-navigation/native';
import {getNotificationPath, type UserNotification} from '@servitakt/domain';
import {useSubmit} from '@app/sync';
import {useDescribeNotification} from './useDescribeNotification';

interface NotificationActions {
  markRead: (notification: UserNotification) => void;
  /** Marks it as read and opens its subject. */
  openNotification: (notification: UserNotification) => void;
}

export function useNotificationActions(): NotificationActions {
  const linkTo = useLinkTo();
  const {submitOwnRecord} = useSubmit();
  const describeNotification = useDescribeNotification();

  function markRead(notification: UserNotification): void {
    if (notification.isRead) return;
    void submitOwnRecord(
      'notifications',
      notification,
      describeNotification(notification.content).title,
      {isRead: true},
    );
  }

  return {
    markRead,
    openNotification: notification => {
      markRead(notification);
      linkTo(`/${getNotificationPath(notification)}`);
    },
  };
}
