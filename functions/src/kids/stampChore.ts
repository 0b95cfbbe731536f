import type { Kid } from '@overto/domain/kids/kid';
import { isOnTime, type Stamp } from '@overto/domain/kids/stamp';
import { isActive, type Task } from '@overto/domain/tasks/task';
import type { TaskEffect } from '../tasks/change';
import { deadlineFor } from './chores';
import { kids, stamps } from './store';

function stampFor(kid: Kid, chore: Task, at: number): Stamp {
  const onTime = isOnTime(at, deadlineFor(kid, chore).dueAt);
  return { id: chore.id, taskId: chore.id, kidId: kid.id, parentId: kid.parentId, onTime, at };
}

/**
 * Done earns a stamp, and a new date judges it again. Making the chore active withdraws it, but
 * tidying it away doesn't.
 */
export const stampChore: TaskEffect = async ({ work }, { before, after, event }) => {
  if (!before?.isChore || !after || !event) return;
  const isEarned = after.status === 'Done' && ['done', 'due_changed'].includes(event.type);
  const isWithdrawn = before.status === 'Done' && isActive(after);
  if (!isEarned && !isWithdrawn) return;

  const kidRef = kids(work.server.db).doc(before.assigneePersonId);
  const stampRef = stamps(work.server.db).doc(before.id);
  await work.load([kidRef, stampRef]);
  const kid = await work.get(kidRef);
  if (!kid) return;
  const earlier = await work.get(stampRef);
  const stamp = isEarned ? stampFor(kid, after, after.closedAt ?? event.at) : null;
  work.set(stampRef, stamp);

  const gain = (stamp?.onTime ? 1 : 0) - (earlier?.onTime ? 1 : 0);
  if (gain !== 0) work.set(kidRef, { ...kid, onTimeStamps: kid.onTimeStamps + gain });
};
