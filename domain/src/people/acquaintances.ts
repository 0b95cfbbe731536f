import { sortBy } from 'es-toolkit';
import type { Group } from '../groups/group';
import type { Kid } from '../kids/kid';
import type { AssigneeRef } from '../tasks/commands';
import { counterpartOf, isHandedOff, isMine, type Task } from '../tasks/task';
import { fold } from '../text/fold';
import { addressOf, type Person } from './person';

/** Someone the user can hand a task to, however the two met. */
export interface Acquaintance {
  /** Their account's id if they have one, and otherwise their contact's. */
  id: string;
  /** Every id that their tasks may carry: two devices can add the same address while offline. */
  ids: string[];
  name: string;
  assignee: AssigneeRef;
  contact: Person | null;
  /** When a task last went between the two, or 0. */
  lastAt: number;
}

interface Sources {
  persons: Iterable<Person>;
  tasks: Iterable<Task>;
  groups: Group[];
  kids: Kid[];
}

/** Contacts, kids, fellow members and those who sent a task: each once, the most recent first. */
export function acquaintancesOf(
  userId: string,
  { persons, tasks, groups, kids }: Sources,
): Acquaintance[] {
  const byKey = new Map<string, Acquaintance>();

  function meet(assignee: AssigneeRef, ids: string[], contact: Person | null = null): Acquaintance {
    const keys = contact ? [...ids, addressOf(contact).to] : ids;
    const known = keys.map(key => byKey.get(key)).find(Boolean) ?? {
      id: ids[0] ?? assignee.id,
      ids: [],
      name: assignee.name,
      assignee,
      contact,
      lastAt: 0,
    };
    known.ids.push(...ids.filter(id => !byKey.has(id)));
    keys.forEach(key => byKey.set(key, known));
    return known;
  }

  for (const person of persons) {
    const ids = person.userId ? [person.userId, person.id] : [person.id];
    meet({ kind: 'contact', id: person.id, name: person.name }, ids, person);
  }
  for (const { id, name } of kids) meet({ kind: 'kid', id, name }, [id]);
  for (const { userId: id, name } of groups.flatMap(group => group.members)) {
    if (id !== null) meet({ kind: 'account', id, name }, [id]);
  }
  for (const task of tasks) {
    const { id, name } = counterpartOf(task, userId);
    if (name === null || !isBetween(task, userId, [id])) continue;
    const hasAccount = task.assigneeUserId !== null && !task.isChore;
    const known = byKey.get(id) ?? (hasAccount && meet({ kind: 'account', id, name }, [id]));
    if (!known || task.assignedAt < known.lastAt) continue;
    known.lastAt = task.assignedAt;
    // Account holders go by the name that they chose themselves.
    if (hasAccount) known.name = known.assignee.name = name;
  }

  const others = [...new Set(byKey.values())].filter(({ id }) => id !== userId);
  return sortBy(others, [({ lastAt }) => -lastAt, ({ name }) => fold(name)]);
}

/** Whether a task runs, either way, between the user and the person who goes by these ids. */
export function isBetween(task: Task, userId: string, ids: string[]): boolean {
  return (
    (isMine(task, userId) || isHandedOff(task, userId)) &&
    ids.includes(counterpartOf(task, userId).id)
  );
}
