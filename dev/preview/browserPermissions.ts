import type {
  Device,
  DevicePermission,
  PermissionStatus,
} from '@servitakt/mobile/src/device/device';

function getStorageKey(permission: DevicePermission): string {
  return `preview:permission:${permission}`;
}

/** Grants every request. Store `denied` under the permission's key to see the refusal. */
export const browserPermissions: Pick<
  Device,
  'getPermissionStatus' | 'requestPermission' | 'openSystemSettings'
> = {
  getPermissionStatus: permission =>
    Promise.resolve(
      (localStorage.getItem(getStorageKey(permission)) ??
        'undetermined') as PermissionStatus,
    ),
  requestPermission: permission => {
    localStorage.setItem(getStorageKey(permission), 'granted');
    return Promise.resolve('granted');
  },
  openSystemSettings: () => {
    console.info('Opened the system settings');
    return Promise.resolve();
  },
};
