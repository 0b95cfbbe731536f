import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { startBackend } from '../firebase/startBackend';
import type { Backend } from '../ports';
import type { Settings } from '../settings';

const persistence = getReactNativePersistence(createAsyncStorage('overto-sign-in'));

export function phoneBackend(settings: Settings): Backend {
  return startBackend(settings, persistence);
}
