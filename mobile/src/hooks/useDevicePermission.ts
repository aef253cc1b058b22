import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {DevicePermission, PermissionStatus} from '@app/device/device';
import {useDependencies} from '@app/providers/DependenciesContext';

interface PermissionState {
  /** Undefined until the device has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system's dialog, or its settings if the app may no longer ask. */
  requestAccess: () => Promise<void>;
}

/** Reads the status again when the app returns from the system settings. */
export function useDevicePermission(
  permission: DevicePermission,
): PermissionState {
  const {device} = useDependencies();
  const {data: status, refetch} = useQuery({
    queryKey: ['devicePermission', permission],
    queryFn: () => device.getPermissionStatus(permission),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);

  return {
    status,
    requestAccess: async () => {
      if (status === 'denied') return device.openSystemSettings();
      await device.requestPermission(permission);
      await refetch();
    },
  };
}
