import { browserLocalPersistence } from 'firebase/auth';
import { startBackend } from '../firebase/startBackend';
import type { Backend } from '../ports';
import type { Settings } from '../settings';

export function webBackend(settings: Settings): Backend {
  return startBackend(settings, browserLocalPersistence);
}
