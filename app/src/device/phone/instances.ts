import { memoize, Mutex } from 'es-toolkit';
import type { Instances } from '../ports';

const lockNamed = memoize<(name: string) => Mutex>(() => new Mutex());

/** There is one instance, whose jobs take turns just as they do under a browser's locks. */
export const instances: Instances = {
  async exclusively(name, job) {
    const lock = lockNamed(name);
    await lock.acquire();
    try {
      return await job();
    } finally {
      lock.release();
    }
  },
};
