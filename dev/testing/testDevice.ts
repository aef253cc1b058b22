import {randomUUID} from 'node:crypto';
import type {Device} from '@servitakt/mobile/src/device/device';
import {createTestFileAccess} from './testFileAccess';

export interface TestDevice extends Device {
  setConnected: (isConnected: boolean) => void;
  openedUrls: string[];
}

/** A phone for Jest: English, and connected until a test says otherwise. */
export function createTestDevice(): TestDevice {
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  const openedUrls: string[] = [];
  let isConnected = true;

  return {
    ...createTestFileAccess(),
    openedUrls,
    setConnected: value => {
      isConnected = value;
      for (const listener of connectionListeners) listener(value);
    },
    generateId: () => randomUUID(),
    getLanguage: () => 'en',
    watchConnection: listener => {
      connectionListeners.add(listener);
      listener(isConnected);
      return () => connectionListeners.delete(listener);
    },
    interceptBackButton: () => () => undefined,
    getPermissionStatus: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    openSystemSettings: () => Promise.resolve(),
    showNotification: () => Promise.resolve(),
    dismissNotifications: () => Promise.resolve(),
    watchNotificationTaps: () => () => undefined,
    playHaptic: () => undefined,
    openUrl: url => {
      openedUrls.push(url);
      return Promise.resolve();
    },
  };
}
