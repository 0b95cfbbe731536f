import { join } from 'node:path';

export function inProject(...segments: string[]): string {
  return join(import.meta.dirname, '..', ...segments);
}
