import { createHmac } from 'node:crypto';
import type { Server } from './server';

/** For values that could be found by trying them all: six-digit codes, addresses and numbers. */
export function keyedHash({ settings }: Server, ...parts: string[]): string {
  return createHmac('sha256', settings.HASH_KEY).update(parts.join('\n')).digest('hex');
}
