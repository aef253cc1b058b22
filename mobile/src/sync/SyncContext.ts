import {createContext, use} from 'react';
import type {SyncClient} from './SyncClient';

export const SyncContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  const client = use(SyncContext);
  if (!client) throw new Error('useSyncClient needs a SyncContext provider');
  return client;
}
