import * as SecureStore from 'expo-secure-store';
import {secureStorage} from './secureStorage';

jest.mock('expo-secure-store');

async function getStoredKey(key: string) {
  await secureStorage.setItem(key, 'value');
  return jest.mocked(SecureStore.setItemAsync).mock.lastCall![0];
}

test('a Firebase key becomes a key that SecureStore accepts', async () => {
  expect(await getStoredKey('firebase:authUser:key:[DEFAULT]')).toMatch(
    /^[\w.-]+$/,
  );
});

test('distinct keys stay distinct', async () => {
  expect(await getStoredKey('a:b')).not.toBe(await getStoredKey('a_3a_b'));
});
