import * as Notifications from 'expo-notifications';
import type {Device} from './device';

const CHANNEL_ID = 'alerts';

// Without a handler, the system drops a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android needs the channel before it asks for permission or shows a notification. iOS ignores it. */
export async function createNotificationChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Servitakt',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const nativeNotifications: Pick<
  Device,
  'showNotification' | 'dismissNotifications' | 'watchNotificationTaps'
> = {
  showNotification: async ({id, title, body}) => {
    await createNotificationChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {title, body},
      trigger: {channelId: CHANNEL_ID},
    });
  },
  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  watchNotificationTaps: listener => {
    function reportTap({
      notification,
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
