import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const run = promisify(execFile);

export const inApp = (...segments: string[]) => join(__dirname, '../../../app', ...segments);

export const scratch = mkdtempSync(join(tmpdir(), 'overto-phone-'));

afterAll(() => rmSync(scratch, { recursive: true }));

/** Runs React Native's command line, as Gradle and Xcode do. */
export async function reactNative(args: string[], env = {}) {
  const { stdout } = await run('node', [inApp('../node_modules/react-native/cli.js'), ...args], {
    cwd: inApp(),
    env: { ...process.env, ...env },
  });
  return stdout;
}
