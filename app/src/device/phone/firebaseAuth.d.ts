import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Metro gets the SDK's React Native build, but the package declares only the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
