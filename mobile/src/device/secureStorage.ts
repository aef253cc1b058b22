import * as SecureStore from 'expo-secure-store';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore accepts only `[\w.-]` in keys, and Firebase's keys contain `:` and brackets. */
function encodeKey(key: string): string {
  return key.replace(
    /[^A-Za-z0-9.-]/g,
    character => `_${character.charCodeAt(0).toString(16)}_`,
  );
}

export const secureStorage: KeyValueStorage = {
  getItem: key => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) =>
    SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
