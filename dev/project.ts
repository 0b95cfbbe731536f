import { join } from 'node:path';

/** Firebase keeps a project whose id starts with `demo-` away from its live services. */
export const PROJECT_ID = 'demo-overto';

export function inProject(...segments: string[]): string {
  return join(import.meta.dirname, '..', ...segments);
}
