import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import type {KeyValueStorage} from '@app/device/secureStorage';

export function createPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence(storage);
}
