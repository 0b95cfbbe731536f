import { MINUTE } from '@overto/domain/time/durations';
import type { Server } from '../functions/src/platform/server';
import { createDriver } from '../test/support/driver';

const SCHEDULED = ['sweepEnvelopes', 'checkGoneQuiet', 'resumeErasures', 'resumeGroupJobs'];

/** The emulators never fire a scheduled function, so this does. Calling the result stops it. */
export function runSchedules(server: Server): () => void {
  const { fire } = createDriver(server);
  const timer = setInterval(
    () => SCHEDULED.forEach(name => fire(name).catch(console.error)),
    MINUTE,
  );
  return () => clearInterval(timer);
}
