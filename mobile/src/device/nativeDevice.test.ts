import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import {getLocales} from 'expo-localization';
import {BackHandler} from 'react-native';
import {nativeDevice} from './nativeDevice';

jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-notifications', () => ({setNotificationHandler: jest.fn()}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('NetInfo isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeDevice.watchConnection(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0]({isConnected} as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('NetInfo polls no outside host', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  ['de', 'de'],
  ['fr', 'en'],
])('device language %s selects %s', (languageCode, expected) => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{languageCode}] as unknown as ReturnType<
      typeof getLocales
    >);

  expect(nativeDevice.getLanguage()).toBe(expected);
});

test('an intercepted back press suppresses the default action', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  nativeDevice.interceptBackButton(jest.fn());

  const handlePress = addListener.mock.lastCall![1] as () => boolean;

  expect(handlePress()).toBe(true);
});

test('a refusal plays the error pattern', () => {
  nativeDevice.playHaptic('refuse');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(
    Haptics.NotificationFeedbackType.Error,
  );
});
