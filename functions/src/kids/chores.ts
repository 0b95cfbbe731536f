import type { Kid } from '@overto/domain/kids/kid';
import { deadlineOf, type Deadline } from '@overto/domain/tasks/due';
import { calendar } from '../platform/calendar';
import type { Work } from '../platform/work';
import { amendTask } from '../tasks/saveTask';
import { activeTasksOfPerson } from '../tasks/store';
import { kids } from './store';

/** A whole day ends where the kid lives now, wherever that was thought to be when it was set. */
export function deadlineFor({ timeZone }: Kid, { due }: Deadline): Deadline {
  return deadlineOf(due, { forTime: due?.zone ?? timeZone, forDay: timeZone }, calendar);
}

/** Saves a kid, and carries a new name or zone into the chores that are still to do. */
export async function saveKidAndChores(work: Work, kid: Kid): Promise<void> {
  const { db } = work.server;
  work.set(kids(db).doc(kid.id), kid);
  for (const chore of await work.find(activeTasksOfPerson(db, kid.id))) {
    if (chore.assigneeName === kid.name && chore.assigneeZone === kid.timeZone) continue;
    amendTask(work, chore, {
      assigneeName: kid.name,
      assigneeZone: kid.timeZone,
      ...deadlineFor(kid, chore),
    });
  }
}
