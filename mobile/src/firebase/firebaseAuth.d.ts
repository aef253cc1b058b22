import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The package's `types` export condition hides its React Native declarations.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
