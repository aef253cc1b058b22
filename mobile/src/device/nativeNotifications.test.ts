import * as Notifications from 'expo-notifications';
import {nativeNotifications} from './nativeNotifications';
import {nativePermissions} from './nativePermissions';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  addNotificationResponseReceivedListener: jest.fn(() => ({remove: jest.fn()})),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(Notifications);

function buildResponse(identifier: string) {
  return {
    notification: {request: {identifier}},
  } as Notifications.NotificationResponse;
}

afterEach(() => jest.clearAllMocks());

test('showNotification presents at once on the created channel', async () => {
  await nativeNotifications.showNotification({
    id: 'n1',
    title: 'Title',
    body: 'Body',
  });

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: {title: 'Title', body: 'Body'},
    trigger: {channelId: expo.setNotificationChannelAsync.mock.calls[0]![0]},
  });
});

test('the tap that started the app is reported and cleared', () => {
  expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse('n1'));
  const listener = jest.fn();

  nativeNotifications.watchNotificationTaps(listener);

  expect(listener.mock.calls).toEqual([['n1']]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported', () => {
  const listener = jest.fn();
  nativeNotifications.watchNotificationTaps(listener);

  expo.addNotificationResponseReceivedListener.mock.calls[0]![0](
    buildResponse('n2'),
  );

  expect(listener.mock.calls).toEqual([['n2']]);
});

test.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])(
  'granted=%s canAskAgain=%s is %s',
  async (granted, canAskAgain, expectedStatus) => {
    expo.getPermissionsAsync.mockResolvedValueOnce({
      granted,
      canAskAgain,
    } as Notifications.NotificationPermissionsStatus);

    expect(await nativePermissions.getPermissionStatus('notifications')).toBe(
      expectedStatus,
    );
  },
);
