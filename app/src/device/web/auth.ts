import { once } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';
import { createAuth } from '../firebase/createAuth';
import type { Settings } from '../settings';

export const webAuth = once((settings: Settings) => createAuth(settings, browserLocalPersistence));
