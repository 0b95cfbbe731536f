import { isNewlyQuiet } from '@overto/domain/delivery/newlyQuiet';
import { byUrgency, QUIET_AFTER } from '@overto/domain/tasks/quiet';
import type { Task } from '@overto/domain/tasks/task';
import { keyBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { all, readEach } from '../platform/collection';
import { tasks } from '../tasks/store';
import { snoozesOutlasting, tasksDueBetween, tasksLastHeardBetween } from './store';

/** Reads only tasks that crossed a line since the last check, so a long list costs no more. */
export async function findNewlyQuiet(
  db: Firestore,
  userId: string,
  since: number,
  now: number,
): Promise<Task[]> {
  const [late, silent, snoozes] = await Promise.all([
    all(tasksDueBetween(db, userId, since, now)),
    all(tasksLastHeardBetween(db, userId, since - QUIET_AFTER, now - QUIET_AFTER)),
    all(snoozesOutlasting(db, userId, since)),
  ]);
  const ended = snoozes.filter(({ snooze }) => snooze && snooze.hiddenUntil <= now);
  const woken = await readEach(
    db,
    ended.map(({ taskId }) => tasks(db).doc(taskId)),
  );
  const marks = keyBy(snoozes, ({ taskId }) => taskId);

  return (
    uniqBy([...late, ...silent, ...woken], ({ id }) => id)
      // Owners write their own marks, and could name anyone's task in one.
      .filter(task => task.creatorId === userId && isNewlyQuiet(task, marks[task.id], since, now))
      .sort(byUrgency)
  );
}
