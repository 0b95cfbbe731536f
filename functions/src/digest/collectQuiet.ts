import { LIMITS } from '@overto/domain/limits';
import { hasGoneQuiet, QUIET_AFTER } from '@overto/domain/tasks/quiet';
import type { Task } from '@overto/domain/tasks/task';
import { keyBy, union, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { users } from '../accounts/store';
import { pagesOf, readByIds } from '../platform/collection';
import { tasks } from '../tasks/store';
import { morningAfter } from './morning';
import { digests, snoozesEndedBetween, tasksDueBetween, tasksLastHeardBetween } from './store';

async function* crossedALine(db: Firestore, from: number, to: number): AsyncGenerator<Task[]> {
  yield* pagesOf(tasksDueBetween(db, from, to));
  yield* pagesOf(tasksLastHeardBetween(db, from - QUIET_AFTER, to - QUIET_AFTER));
  for await (const marks of pagesOf(snoozesEndedBetween(db, from, to)))
    yield await readByIds(tasks(db), uniq(marks.map(({ taskId }) => taskId)));
}

async function addToDigests(db: Firestore, quiet: Task[], since: number): Promise<void> {
  const creatorIds = uniq(quiet.map(({ creatorId }) => creatorId));
  const [creators, waiting] = await Promise.all([
    readByIds(users(db), creatorIds),
    readByIds(digests(db), creatorIds),
  ]);
  const digestOf = keyBy(waiting, ({ userId }) => userId);
  const batch = db.batch();
  for (const { id: userId, timeZone } of creators.filter(({ notices }) => notices.emailDigest)) {
    const digest = digestOf[userId];
    const added = quiet.filter(({ creatorId }) => creatorId === userId).map(({ id }) => id);
    batch.set(digests(db).doc(userId), {
      ...(digest ?? { userId, openedAt: since, sendAt: morningAfter(since, timeZone) }),
      taskIds: union(digest?.taskIds ?? [], added).slice(-LIMITS.activeTasks),
    });
  }
  await batch.commit();
}

/**
 * Puts each task that went quiet since the last check in its creator's next digest. It reads only
 * those tasks, so more users and longer lists cost nothing. Safe to repeat if it is cut short.
 */
export async function collectQuiet(db: Firestore, since: number, now: number): Promise<void> {
  for await (const page of crossedALine(db, since, now)) {
    const quiet = page.filter(task => hasGoneQuiet(task, task.creatorId, now));
    await addToDigests(db, quiet, since);
  }
}
