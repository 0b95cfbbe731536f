import type { User } from '@overto/domain/accounts/user';
import { userActor } from '@overto/domain/tasks/actor';
import { assigneeRefOf } from '@overto/domain/tasks/decide';
import { placeDue } from '@overto/domain/tasks/rules/placement';
import { union } from 'es-toolkit';
import { contactsWithEmail } from '../people/store';
import { calendar } from '../platform/calendar';
import { all } from '../platform/collection';
import { inBatches, refsOf } from '../platform/inBatches';
import type { Server } from '../platform/server';
import { resolveAssignee } from '../tasks/resolveAssignee';
import { amendTask } from '../tasks/saveTask';
import { activeTasksOfPerson } from '../tasks/store';

/** Gives a new account the open tasks already sent to its address. Their links keep working. */
export async function claimTasks(server: Server, user: User): Promise<void> {
  const contacts = await all(contactsWithEmail(server.db, user.email));
  const sent = await refsOf(...contacts.map(({ id }) => activeTasksOfPerson(server.db, id)));

  await inBatches(server, sent, async (work, task) => {
    if (task.assigneeUserId !== null) return;
    const assignment = await resolveAssignee(work, task.creatorId, assigneeRefOf(task));
    if (assignment?.assigneeUserId !== user.id) return;
    const circumstances = { actor: userActor(user), calendar, assignment, group: null };
    amendTask(work, task, {
      ...assignment,
      ...placeDue({ ...task, ...assignment }, task.due, circumstances),
      participantIds: union(task.participantIds, [user.id]),
    });
  });
}
