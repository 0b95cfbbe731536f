import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { HOST } from '../../dev/addresses';
import { SetupError } from '../../dev/setupError';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_BROWSER = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

/** The installed Chromium, unable to reach any host but this one. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is missing. Put it on PATH, or its path in CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  };
}
