import NetInfo from '@react-native-community/netinfo';
import {randomUUID} from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import {openURL} from 'expo-linking';
import {getLocales} from 'expo-localization';
import {AppState, BackHandler} from 'react-native';
import type {Device} from './device';
import {nativeNotifications} from './nativeNotifications';
import {nativePermissions} from './nativePermissions';
import {nativeFileAccess} from './nativeFileAccess';

// NetInfo would otherwise poll a Google host. Firestore reports whether the server is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

// iOS reports no connection change that happened in the background.
AppState.addEventListener('change', state => {
  if (state === 'active') void NetInfo.refresh();
});

const HAPTIC_EFFECTS = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  select: () => Haptics.selectionAsync(),
  refuse: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const nativeDevice: Device = {
  ...nativeNotifications,
  ...nativePermissions,
  ...nativeFileAccess,
  generateId: () => randomUUID(),
  getLanguage: () => (getLocales()[0].languageCode === 'de' ? 'de' : 'en'),
  // `isConnected` is null while unknown, which must not block requests.
  watchConnection: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
  interceptBackButton: listener => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
  playHaptic: kind => void HAPTIC_EFFECTS[kind](),
  openUrl: async url => {
    await openURL(url);
  },
};
