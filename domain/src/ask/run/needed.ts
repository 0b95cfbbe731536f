import type { Mark } from '../../tasks/mark';
import { needsOf } from '../../tasks/needsYou';
import type { Task } from '../../tasks/task';
import type { Asker } from '../asker';
import type { TaskSource } from './reach';

/** Those of the tasks that the asker's Needs you lists. */
export async function neededAmong(
  tasks: Task[],
  { me, now }: Asker,
  source: TaskSource,
): Promise<Set<string>> {
  const byId = new Map(tasks.map(task => [task.id, task]));
  function neededWith(marks: Mark[]): string[] {
    const byTask = new Map(marks.map(mark => [mark.taskId, mark]));
    const { waiting, quiet } = needsOf(byId, byTask, me.id, now);
    return [...waiting, ...quiet].map(({ task }) => task.id);
  }
  // A mark only ever takes a task off the list, so the other tasks' marks aren't read.
  return new Set(neededWith(await source.marks(neededWith([]))));
}
