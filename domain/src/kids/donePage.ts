import { sortBy } from 'es-toolkit';
import { isActive, type Task } from '../tasks/task';
import { localDay, type Day } from '../time/days';

/**
 * What is to do, soonest first, then what was finished earlier today. A chore finished since the
 * page opened keeps its place: a kid can't undo, so a second tap mustn't land on the next chore.
 */
export function choresOnPage(chores: Iterable<Task>, today: Day, openedAt: number): Task[] {
  const shown = [...chores].filter(
    chore => isActive(chore) || (chore.status === 'Done' && localDay(chore.closedAt ?? 0) >= today),
  );
  return sortBy(shown, [
    ({ closedAt }) => closedAt !== null && closedAt < openedAt,
    ({ dueAt }) => dueAt ?? Infinity,
    'createdAt',
    'id',
  ]);
}
