import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';
import { getReactNativePersistence } from 'firebase/auth';
import { createAuth } from '../firebase/createAuth';
import { createBackend } from '../firebase/createBackend';
import type { Settings } from '../settings';

const persistence = getReactNativePersistence(createAsyncStorage('overto-sign-in'));

export const phoneBackend = once((settings: Settings) =>
  createBackend(settings, createAuth(settings, persistence)),
);
