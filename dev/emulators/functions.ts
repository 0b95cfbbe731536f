import { describeServer } from '@overto/domain/api/describeServer';
import { submitCommands } from '@overto/domain/sync/submitCommands';
import { PROJECT_ID, urlAt, type EmulatorPorts } from '../addresses';
import { SetupError } from '../setupError';

export function postToFunction(
  ports: EmulatorPorts,
  name: string,
  data: unknown,
  idToken?: string,
): Promise<Response> {
  return fetch(`${urlAt(ports.functions)}/${PROJECT_ID}/us-central1/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
}

/** The CLI says "ready" even when the functions failed to load. */
export async function requireFunctions(ports: EmulatorPorts, logFile: string): Promise<void> {
  const [answer] = await Promise.all([
    postToFunction(ports, describeServer.name, {}),
    // Refused, but it starts the worker that the first tap would otherwise wait for.
    postToFunction(ports, submitCommands.name, {}),
  ]);
  if (!answer.ok) throw new SetupError(`The functions didn't load. See ${logFile}`);
}

export async function withoutTriggers<T>(hubPort: number, job: () => Promise<T>): Promise<T> {
  await fetch(`${urlAt(hubPort)}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await job();
  } finally {
    await fetch(`${urlAt(hubPort)}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
