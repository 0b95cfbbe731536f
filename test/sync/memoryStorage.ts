import { Mutex, sumBy } from 'es-toolkit';
import type { Instances, KeyValueStore } from '../../app/src/device/ports';

const ANDROID_VALUE_LIMIT = 2_000_000;

/** A device's disk. Like Android's it refuses a value over 2 MB, and it can fill up. */
export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  capacity = Infinity;
  bytesWritten = 0;
  private readonly lock = new Mutex();

  readonly instances: Instances = {
    exclusively: async (_name, job) => {
      await this.lock.acquire();
      return job().finally(() => this.lock.release());
    },
  };

  get size() {
    return sumBy([...this.values.values()], value => value.length);
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  async setMany(written: Record<string, string>) {
    const entries = Object.entries(written);
    const growth = sumBy(
      entries,
      ([key, value]) => value.length - (this.values.get(key)?.length ?? 0),
    );
    if (entries.some(([, value]) => value.length > ANDROID_VALUE_LIMIT))
      throw new Error('Row too big');
    if (this.capacity < Infinity && this.size + growth > this.capacity)
      throw new Error('The disk is full');
    for (const [key, value] of entries) {
      this.values.set(key, value);
      this.bytesWritten += value.length;
    }
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }
}
