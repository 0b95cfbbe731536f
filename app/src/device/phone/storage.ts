import { chunk } from 'es-toolkit';
import type { KeyValueStore } from '../ports';

/** AsyncStorage binds every key in one SQL statement, and before Android 12 SQLite takes this many. */
const KEYS_PER_STATEMENT = 999;

export function withAnyNumberOfKeys(store: KeyValueStore): KeyValueStore {
  const inParts = <T>(keys: string[], job: (part: string[]) => Promise<T>): Promise<T[]> =>
    Promise.all(chunk(keys, KEYS_PER_STATEMENT).map(job));
  return {
    getItem: key => store.getItem(key),
    setItem: (key, value) => store.setItem(key, value),
    setMany: entries => store.setMany(entries),
    getAllKeys: () => store.getAllKeys(),
    getMany: async keys => Object.assign({}, ...(await inParts(keys, part => store.getMany(part)))),
    async removeMany(keys) {
      await inParts(keys, part => store.removeMany(part));
    },
  };
}
