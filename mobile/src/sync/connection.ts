import {createStore, type StoreApi} from 'zustand/vanilla';

export interface Connection {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<Connection>;

export function createConnectionStore(): ConnectionStore {
  return createStore<Connection>(() => ({
    isDeviceConnected: true,
    isServerReachable: true,
  }));
}

export function selectIsOnline({
  isDeviceConnected,
  isServerReachable,
}: Connection): boolean {
  return isDeviceConnected && isServerReachable;
}
