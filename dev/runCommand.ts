import { HOUR } from '@overto/domain/time/durations';
import { once } from 'es-toolkit';
import { SetupError } from './setupError';

export type OnStop = (cleanUp: () => unknown) => void;

/** Runs a command. At its end, a failure or Ctrl-C, it cleans up in reverse order and exits. */
export function runCommand(command: (onStop: OnStop) => Promise<void>): void {
  const cleanUps: (() => unknown)[] = [];
  const stop = once(async (failure?: unknown) => {
    if (failure) console.error(failure instanceof SetupError ? failure.message : failure);
    for (const cleanUp of cleanUps.toReversed()) {
      await Promise.resolve().then(cleanUp).catch(console.error);
    }
    process.exit(failure ? 1 : process.exitCode);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop());
  process.on('uncaughtException', stop);
  command(cleanUp => cleanUps.push(cleanUp)).then(() => stop(), stop);
}

/** Keeps a command running until it is interrupted. */
export function untilInterrupted(): Promise<never> {
  return new Promise(() => setInterval(() => {}, HOUR));
}
