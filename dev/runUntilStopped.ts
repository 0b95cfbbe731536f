import { once } from 'es-toolkit';
import { SetupError } from './setupError';

export type OnStop = (cleanUp: () => unknown) => void;

/** Starts servers, and on Ctrl-C or a failure cleans them up in reverse order and exits. */
export function runUntilStopped(start: (onStop: OnStop) => Promise<void>): void {
  const cleanUps: (() => unknown)[] = [];
  const stop = once(async (failure?: unknown) => {
    if (failure) console.error(failure instanceof SetupError ? failure.message : failure);
    for (const cleanUp of cleanUps.toReversed()) {
      await Promise.resolve().then(cleanUp).catch(console.error);
    }
    process.exit(failure ? 1 : 0);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop());
  start(cleanUp => cleanUps.push(cleanUp)).catch(stop);
}
