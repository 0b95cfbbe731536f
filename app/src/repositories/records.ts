import { attempt } from 'es-toolkit';
import type { KeyValueStore } from '../device/ports';

/** Null for a value that is missing or damaged. */
export function parseRecord<T>(text: string | null | undefined): T | null {
  const [, record] = attempt((): T | null => JSON.parse(text ?? 'null'));
  return record;
}

export async function readRecord<T>(storage: KeyValueStore, key: string): Promise<T | null> {
  return parseRecord<T>(await storage.getItem(key));
}

export function writeRecord(storage: KeyValueStore, key: string, record: unknown): Promise<void> {
  return record === null ? storage.removeMany([key]) : storage.setItem(key, JSON.stringify(record));
}

/** For what is still in memory and can be had again: a full store only costs keeping it. */
export function keepRecord(storage: KeyValueStore, key: string, record: unknown): void {
  writeRecord(storage, key, record).catch(() => undefined);
}

async function keysUnder(storage: KeyValueStore, prefixes: string[]): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
}

export async function readUnder(
  storage: KeyValueStore,
  prefix: string,
): Promise<Record<string, string | null>> {
  return storage.getMany(await keysUnder(storage, [prefix]));
}

export async function removeUnder(storage: KeyValueStore, prefixes: string[]): Promise<void> {
  await storage.removeMany(await keysUnder(storage, prefixes));
}
