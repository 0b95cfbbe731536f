import { isSubset, uniq } from 'es-toolkit';
import { byUrgency } from '../../tasks/quiet';
import { counterpartOf, isHandedOff, isMine, isSelfAssigned, type Task } from '../../tasks/task';

const MOST_NAMED = 8;

export type CheckInTasks = [Task, ...Task[]];

/** One message goes to one person, and either asks how their tasks are going or says how mine are. */
export function fitOneCheckIn(tasks: Task[], userId: string): tasks is CheckInTasks {
  const people = new Set(tasks.map(task => counterpartOf(task, userId).id));
  const isQuestion = tasks.every(
    task => isHandedOff(task, userId) && !task.isChore && task.assigneeName !== null,
  );
  const isUpdate = tasks.every(task => isMine(task, userId) && !isSelfAssigned(task));
  return people.size === 1 && (isQuestion || isUpdate);
}

/**
 * The tasks that a check-in names, most urgent first. It is kept in the history of every task that
 * it covers, so it names none that the readers of another can't see.
 */
export function namedTasks(tasks: Task[]): Task[] {
  const readers = uniq(tasks.flatMap(task => task.participantIds));
  return tasks
    .filter(task => isSubset(task.participantIds, readers))
    .sort(byUrgency)
    .slice(0, MOST_NAMED);
}
