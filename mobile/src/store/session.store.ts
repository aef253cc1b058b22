import AsyncStorage from '@react-native-async-storage/async-storage';
import {SCHEMA_VERSION} from '@servitakt/domain';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Session} from '@app/firebase/authGateway';

export type SessionEnd = 'signedOut' | 'revoked';

interface SessionState {
  session: Session | null;
  lastEnd: SessionEnd | null;
}

/**
 * Who is signed in. It holds no token: Firebase keeps those in the secure
 * store, but needs the network to restore claims, which an offline start lacks.
 */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({session: null, lastEnd: null}), {
    name: 'session',
    version: SCHEMA_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
