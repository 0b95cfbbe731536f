import { HOUR, MINUTE } from '@overto/domain/time/durations';
import type { Server } from '../functions/src/platform/server';
import { createDriver } from '../test/support/driver';

const PERIODS = { sweepEnvelopes: MINUTE, checkGoneQuiet: HOUR };

/** The emulators never fire a scheduled function, so this does. Calling the result stops it. */
export function runSchedules(server: Server): () => void {
  const { fire } = createDriver(server);
  const timers = Object.entries(PERIODS).map(([name, period]) =>
    setInterval(() => fire(name).catch(console.error), period),
  );
  return () => timers.forEach(clearInterval);
}
