import { startEmulators } from '../../dev/emulators/startEmulators';

/** Vitest's workers inherit the environment, and find the emulators by it. */
export async function setup() {
  const emulators = await startEmulators({ name: 'test-emulators' });
  Object.assign(process.env, emulators.environment);
  return emulators.stop;
}
