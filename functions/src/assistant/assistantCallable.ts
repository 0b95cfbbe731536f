import { hasPro, type User } from '@overto/domain/accounts/user';
import type { Endpoint, RequestOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { DAY } from '@overto/domain/time/durations';
import type { DocumentReference } from 'firebase-admin/firestore';
import { userCallable, type Callable, type Handler } from '../platform/callable';
import { spend } from '../platform/quota';
import type { GetServer, Server } from '../platform/server';
import { transact } from '../platform/work';
import { aiRuns, type AiRun, type AssistantFeature } from './store';

/** Counts a run and records it in one commit, so that a good answer waits for no later write. */
function admit(
  server: Server,
  userId: string,
  feature: AssistantFeature,
): Promise<DocumentReference<AiRun>> {
  const quota = {
    name: 'assistantRuns',
    subject: userId,
    limit: LIMITS.assistantRunsPerDay,
    window: DAY,
  };
  return transact(server, async work => {
    if (await spend(work, quota)) throw new Failure('tooManyRuns');
    const run = aiRuns(server.db).doc();
    work.set(run, { id: run.id, userId, feature, at: server.now(), ok: true });
    return run;
  });
}

/** Does a job as one of the user's runs for the day, and records how it went. */
export async function asRun<T>(
  server: Server,
  user: User,
  feature: AssistantFeature,
  job: () => Promise<T>,
): Promise<T> {
  const run = await admit(server, user.id, feature);
  try {
    return await job();
  } catch (error) {
    // Unlike `set`, this can't bring back the record of an account that was deleted meanwhile.
    await run.update({ ok: false });
    throw error;
  }
}

export function proCallable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  handler: Handler<E, User>,
): Callable<E> {
  return userCallable(getServer, endpoint, async (server, user, request) => {
    if (!hasPro(user, server.now())) throw new Failure('proRequired');
    return handler(server, user, request);
  });
}

/** A Pro feature where every call is a run. */
export function assistantCallable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  feature: AssistantFeature | ((request: RequestOf<E>) => AssistantFeature),
  handler: Handler<E, User>,
): Callable<E> {
  return proCallable(getServer, endpoint, (server, user, request) => {
    const used = typeof feature === 'string' ? feature : feature(request);
    return asRun(server, user, used, () => handler(server, user, request));
  });
}
