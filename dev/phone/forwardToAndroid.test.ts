import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { forwardToAndroid } from './forwardToAndroid';

let folder: string;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'overto-adb-'));
  vi.stubEnv('PATH', folder);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(folder, { recursive: true });
});

function standInForAdb(devices: string) {
  const script = `#!/bin/sh\necho "$@" >> "$0.log"\nprintf 'List of devices attached\n${devices}\n'`;
  return writeFile(join(folder, 'adb'), script, { mode: 0o755 });
}

test('each port is forwarded to each device that is ready', async () => {
  await standInForAdb('emulator-5554\tdevice\nR58M\tunauthorized');
  await forwardToAndroid([9099, 8080]);
  expect((await readFile(join(folder, 'adb.log'), 'utf8')).trim().split('\n')).toEqual([
    'devices',
    '-s emulator-5554 reverse tcp:9099 tcp:9099',
    '-s emulator-5554 reverse tcp:8080 tcp:8080',
  ]);
});

test('a missing adb and a missing device are each named', async () => {
  await expect(forwardToAndroid([9099])).rejects.toThrow('adb is missing');
  await standInForAdb('');
  await expect(forwardToAndroid([9099])).rejects.toThrow('No Android device is ready');
});
