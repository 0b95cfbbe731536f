import { delay } from 'es-toolkit';

/** Every tab shares this lock for as long as it is open. */
const OPEN_TABS = 'overto-open-tabs';

/** The page that a reload replaces holds the lock for a moment longer. */
const LETTING_GO = 500;

/** Saving the app downloads all of it, which must not slow the first screen. */
const HEAD_START = 3_000;

async function joinOpenTabs(): Promise<{ isAlone: boolean }> {
  const signal = AbortSignal.timeout(LETTING_GO);
  const isAlone = await navigator.locks.request(OPEN_TABS, { signal }, Boolean).catch(() => false);
  void navigator.locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => {}));
  return { isAlone };
}

/**
 * Saves the app so that it opens offline. A new version downloads in the background and takes over
 * only as a lone tab starts: nothing has been typed yet, and no other tab needs the old files.
 */
export async function keepForOffline(): Promise<void> {
  const { serviceWorker } = navigator;
  const [{ isAlone }, saved] = await Promise.all([joinOpenTabs(), serviceWorker.getRegistration()]);
  if (isAlone && saved?.waiting) {
    // A browser can put the change off. By then someone may be typing, so it waits for the next start.
    const signal = AbortSignal.timeout(HEAD_START);
    serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
    saved.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await delay(HEAD_START);
  if (!saved) await serviceWorker.register('/sw.js');
}
