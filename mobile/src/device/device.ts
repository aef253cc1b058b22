import type {Language} from '@servitakt/domain';
import type {FileAccess} from './files';

export type Unsubscribe = () => void;

export type DevicePermission = 'camera' | 'notifications';

/** `undetermined`: the app may ask. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

/** What the app needs from the phone. Each entry point hands in one implementation. */
export interface Device extends FileAccess {
  generateId: () => string;
  getLanguage: () => Language;
  /** Calls `listener` with the current state and after each change. */
  watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Runs `listener` instead of the default action of Android's back button. */
  interceptBackButton: (listener: () => void) => Unsubscribe;
  playHaptic: (kind: 'lift' | 'select' | 'refuse') => void;
  /** Rejects if no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  getPermissionStatus: (
    permission: DevicePermission,
  ) => Promise<PermissionStatus>;
  requestPermission: (
    permission: DevicePermission,
  ) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotifications: () => Promise<void>;
  /** Also reports the tap that started the app. */
  watchNotificationTaps: (listener: (id: string) => void) => Unsubscribe;
}
