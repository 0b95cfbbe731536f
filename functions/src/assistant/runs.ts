import { Failure } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { DAY } from '@overto/domain/time/durations';
import type { DocumentReference } from 'firebase-admin/firestore';
import { spend } from '../platform/quota';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { aiRuns, type AiRun, type AssistantFeature } from './store';

export type Run = DocumentReference<AiRun>;

/**
 * Counts a run and records it in one commit, so that a good answer waits for no later write. Runs
 * for a user's recipients count apart, so that a link's holder can't use up the user's own.
 */
export function startRun(
  server: Server,
  userId: string,
  feature: AssistantFeature,
  counter: 'assistantRuns' | 'recipientRuns' = 'assistantRuns',
): Promise<Run> {
  const quota = { name: counter, subject: userId, limit: LIMITS.assistantRunsPerDay, window: DAY };
  return transact(server, async work => {
    if (await spend(work, quota)) throw new Failure('tooManyRuns');
    const run = aiRuns(server.db).doc();
    work.set(run, { id: run.id, userId, feature, at: server.now(), ok: true });
    return run;
  });
}

/** Does a job as part of a run, and records a failure. */
export async function inRun<T>(run: Run, job: () => Promise<T>): Promise<T> {
  try {
    return await job();
  } catch (error) {
    // Unlike `set`, this can't bring back the record of an account that was deleted meanwhile.
    await run.update({ ok: false });
    throw error;
  }
}
