import { LIMITS } from '@overto/domain/limits';
import { byUrgency, hasGoneQuiet } from '@overto/domain/tasks/quiet';
import { assigneeIdOf, isActive, isHandedOff, type Task } from '@overto/domain/tasks/task';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';

/**
 * The task, then the same person's others that one check-in could cover: the named ones, or else
 * the quiet ones. Worked out once, so that the draft doesn't change under the user's eyes.
 */
export function useRelatedTasks(task: Task, named: string[]): Task[] {
  const { id } = useSession().account;
  const now = useNow();
  const tasks = useView(view => view.tasks);
  const [related] = useState(() => {
    const theirs = [...tasks.values()].filter(
      other =>
        other.id !== task.id &&
        assigneeIdOf(other) === assigneeIdOf(task) &&
        isHandedOff(other, id) &&
        isActive(other),
    );
    const others = theirs.filter(other =>
      named.length > 0 ? named.includes(other.id) : hasGoneQuiet(other, id, now),
    );
    return [task, ...others.sort(byUrgency)].slice(0, LIMITS.commandsPerCall);
  });
  return related;
}
