import AsyncStorage from '@react-native-async-storage/async-storage';
import {SCHEMA_VERSION, type DisplayPreferences} from '@servitakt/domain';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface DisplayState extends DisplayPreferences {
  ticketView: 'list' | 'board';
}

/** How this device shows the app, also before sign-in. */
export const useDisplayStore = create<DisplayState>()(
  persist(
    (): DisplayState => ({
      language: 'system',
      theme: 'system',
      ticketView: 'list',
    }),
    {
      name: 'display',
      version: SCHEMA_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
