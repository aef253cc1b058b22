import type {Language} from '@servitakt/domain';

export type Unsubscribe = () => void;

/** What the app needs from the phone. Each entry point hands in one implementation. */
export interface Device {
  generateId: () => string;
  getLanguage: () => Language;
  /** Calls `listener` with the current state and after each change. */
  watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Runs `listener` instead of the default action of Android's back button. */
  interceptBackButton: (listener: () => void) => Unsubscribe;
  playHaptic: (kind: 'lift' | 'select' | 'refuse') => void;
  /** Rejects if no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}
