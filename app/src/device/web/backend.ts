import { once } from 'es-toolkit';
import { createBackend } from '../firebase/createBackend';
import type { Settings } from '../settings';
import { webAuth } from './auth';

export const webBackend = once((settings: Settings) => createBackend(settings, webAuth(settings)));
