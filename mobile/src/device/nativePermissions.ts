import * as ImagePicker from 'expo-image-picker';
import {openSettings} from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type {Device, DevicePermission, PermissionStatus} from './device';
import {createNotificationChannel} from './nativeNotifications';

/** The part of the permission response that all Expo modules share. */
interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

const PERMISSION_APIS: Record<
  DevicePermission,
  Record<'get' | 'request', () => Promise<PermissionResponse>>
> = {
  camera: {
    get: () => ImagePicker.getCameraPermissionsAsync(),
    request: () => ImagePicker.requestCameraPermissionsAsync(),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    request: async () => {
      await createNotificationChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
};

function getStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const nativePermissions: Pick<
  Device,
  'getPermissionStatus' | 'requestPermission' | 'openSystemSettings'
> = {
  getPermissionStatus: permission =>
    PERMISSION_APIS[permission].get().then(getStatus),
  requestPermission: permission =>
    PERMISSION_APIS[permission].request().then(getStatus),
  openSystemSettings: () => openSettings(),
};
