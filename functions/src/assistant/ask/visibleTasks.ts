import type { Narrowing, TaskSource } from '@overto/domain/ask/run/reach';
import { CONTACT_ID_PREFIX } from '@overto/domain/people/person';
import type { Task } from '@overto/domain/tasks/task';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { marks } from '../../accounts/store';
import { all, converter, readByIds } from '../../platform/collection';
import { tasks } from '../../tasks/store';
import { activeTasksSeenBy, closedTasksSeenBy } from '../store';
import {
  activeTasksDue,
  activeTasksFrom,
  activeTasksInGroup,
  activeTasksWithAccount,
  activeTasksWithContact,
} from './store';

/** One bound is enough, and spares an index for each way that they combine. */
function narrowest(
  db: Firestore,
  userId: string,
  { assigneeIds, creatorId, groupId, dueAt }: Narrowing,
): Query<Task>[] {
  if (assigneeIds) {
    return assigneeIds.map(id =>
      (id.startsWith(CONTACT_ID_PREFIX) ? activeTasksWithContact : activeTasksWithAccount)(
        db,
        userId,
        id,
      ),
    );
  }
  if (creatorId) return [activeTasksFrom(db, userId, creatorId)];
  if (groupId) return [activeTasksInGroup(db, userId, groupId)];
  return [dueAt ? activeTasksDue(db, userId, dueAt.from, dueAt.to) : activeTasksSeenBy(db, userId)];
}

function scan(query: Query<Task>, fields: readonly string[]): Promise<Task[]> {
  // `select` drops the converter.
  return all(query.select(...fields).withConverter(converter<Task>()));
}

/** Ask's only way to tasks. Whatever a query says, it gets just those that the user is on. */
export function visibleTasks(db: Firestore, userId: string): TaskSource {
  return {
    async scanActive(narrowing, fields) {
      const scans = narrowest(db, userId, narrowing).map(query => scan(query, fields));
      return (await Promise.all(scans)).flat();
    },
    scanClosed: ({ from, to }, fields) => scan(closedTasksSeenBy(db, userId, from, to), fields),
    get: async ids =>
      (await readByIds(tasks(db), ids)).filter(task => task.participantIds.includes(userId)),
    marks: taskIds => readByIds(marks(db, userId), taskIds),
  };
}
