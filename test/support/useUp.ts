import { DAY } from '@overto/domain/time/durations';
import { spend } from '../../functions/src/platform/quota';
import type { Server } from '../../functions/src/platform/server';
import { transact } from '../../functions/src/platform/work';

/** Brings one of the server's counters near its limit, without doing what it counts. */
export function useUp(server: Server, name: string, subject: string, count: number) {
  return transact(server, async work => {
    for (let used = 0; used < count; used += 1)
      await spend(work, { name, subject, limit: Infinity, window: DAY });
  });
}
