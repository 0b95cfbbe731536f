import { hasPro, type User } from '@overto/domain/accounts/user';
import type { Endpoint, RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { DAY } from '@overto/domain/time/durations';
import type { DocumentReference } from 'firebase-admin/firestore';
import { userCallable, type Callable } from '../platform/callable';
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

/** The door to every assistant feature: sign-in, Pro, the daily limit and the run's record. */
export function assistantCallable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  feature: AssistantFeature | ((request: RequestOf<E>) => AssistantFeature),
  handler: (server: Server, user: User, request: RequestOf<E>) => Promise<ResponseOf<E>>,
): Callable<E> {
  return userCallable(getServer, endpoint, async (server, user, request) => {
    if (!hasPro(user, server.now())) throw new Failure('proRequired');
    const used = typeof feature === 'string' ? feature : feature(request);
    const run = await admit(server, user.id, used);
    try {
      return await handler(server, user, request);
    } catch (error) {
      // Unlike `set`, this can't bring back the record of an account that was deleted meanwhile.
      await run.update({ ok: false });
      throw error;
    }
  });
}
