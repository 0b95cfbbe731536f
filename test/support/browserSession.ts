import { HOUR } from '@overto/domain/time/durations';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { appSettingsFor, type EmulatorPorts } from '../../dev/addresses';
import { callAuth } from './admin';
import type { Account } from './makers';

/** A browser's storage just after the Firebase SDK signed in, with nothing of the app's own yet. */
export async function signedInState(
  ports: EmulatorPorts,
  { email, password }: Pick<Account, 'email' | 'password'>,
): Promise<BrowserContextOptions['storageState']> {
  const { OVERTO_APP_URL: origin, OVERTO_FIREBASE_API_KEY: apiKey } = appSettingsFor(ports);
  const reply = await callAuth('signInWithPassword', { email, password });
  if (reply.error) throw new Error(`${email} couldn't sign in: ${reply.error.message}`);
  const user = {
    uid: reply.localId,
    email,
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: {
      accessToken: reply.idToken,
      refreshToken: reply.refreshToken,
      expirationTime: Date.now() + HOUR,
    },
  };
  const entry = { name: `firebase:authUser:${apiKey}:[DEFAULT]`, value: JSON.stringify(user) };
  return { cookies: [], origins: [{ origin, localStorage: [entry] }] };
}

const SILENCE = 250;

/** A page that really leaves is gone before the SDK has sent this, so it is only told that it is. */
export async function unsubscribe(page: Page): Promise<void> {
  await page.evaluate(() => dispatchEvent(new PageTransitionEvent('pagehide')));
  let isTalking = true;
  while (isTalking) {
    isTalking = await page
      .waitForResponse(/\/Listen\//, { timeout: SILENCE })
      .then(Boolean, () => false);
  }
}

/** A listener that a closed page abandons slows every later write. */
export async function closeSession(context: BrowserContext): Promise<void> {
  await Promise.allSettled(context.pages().map(unsubscribe));
  await context.close();
}
