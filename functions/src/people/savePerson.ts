import { orphaned } from '@overto/domain/accounts/formerMember';
import { addressOf, withDetails, type Person } from '@overto/domain/people/person';
import type { CommandResult, SavePerson } from '@overto/domain/sync/submitCommands';
import { userActor } from '@overto/domain/tasks/actor';
import { isActive, type Task } from '@overto/domain/tasks/task';
import type { Query } from 'firebase-admin/firestore';
import { users } from '../accounts/store';
import { followContact } from '../groups/followContact';
import { hasLeftGroup } from '../groups/hasLeftGroup';
import type { Work } from '../platform/work';
import { applyCommand } from '../tasks/applyCommand';
import type { Batch } from '../tasks/change';
import { amendTask } from '../tasks/saveTask';
import { activeTasksOfPerson, tasks, tasksOfPerson } from '../tasks/store';
import { persons } from './store';

/** A query knows nothing of this batch, which may have given them tasks and taken others away. */
async function heldBy(work: Work, { id }: Person, query: Query<Task>): Promise<Task[]> {
  await work.find(query);
  return work.known(tasks(work.server.db)).filter(task => task.assigneePersonId === id);
}

/** Whoever has the task through their account keeps it. Anyone else can no longer be reached. */
function cutLoose(task: Task): Partial<Task> {
  return task.assigneeUserId === null
    ? orphaned(task)
    : { assigneeKind: 'account', assigneePersonId: task.assigneeUserId, assignedRev: task.rev + 1 };
}

/** Hands each task to the corrected address, so whoever had the wrong one loses link and access. */
async function readdress(batch: Batch, person: Person, { id, at }: SavePerson): Promise<void> {
  const { work, actor } = batch;
  const { db } = work.server;
  const assignee = { kind: 'contact', id: person.id, name: person.name } as const;
  for (const task of await heldBy(work, person, tasksOfPerson(db, person.id))) {
    // A group's other members hand tasks to this contact too. Nobody redirects what they can't see.
    if (!task.participantIds.includes(actor.id) || (await hasLeftGroup(work, actor, task))) {
      amendTask(work, task, cutLoose(task));
    } else if (isActive(task)) {
      const creator = await work.get(users(db).doc(task.creatorId));
      if (!creator) continue;
      await applyCommand(
        { ...batch, actor: userActor(creator) },
        { type: 'reassign', id, at, taskId: task.id, assignee },
      );
    } else if (task.status === 'Done' && task.assigneeUserId === null) {
      // Finished work stays finished, but its links die too.
      amendTask(work, task, { assignedRev: task.rev + 1 });
    }
  }
}

async function rename(work: Work, person: Person): Promise<void> {
  for (const task of await heldBy(work, person, activeTasksOfPerson(work.server.db, person.id))) {
    if (isActive(task) && task.assigneeUserId === null)
      amendTask(work, task, { assigneeName: person.name });
  }
}

export async function savePerson(batch: Batch, command: SavePerson): Promise<CommandResult> {
  const { work, actor } = batch;
  const { id, personId, details } = command;
  const ref = persons(work.server.db).doc(personId);
  const before = await work.get(ref);
  if (actor.kind !== 'user' || (before && before.ownerId !== actor.id)) {
    return { id, status: 'refused', reason: 'unknownPerson' };
  }

  const person = withDetails(before, { id: personId, ownerId: actor.id }, details);
  work.set(ref, person);
  if (before) await followContact(work, before, person);
  if (before && addressOf(before).to !== addressOf(person).to)
    await readdress(batch, person, command);
  else if (before && before.name !== person.name) await rename(work, person);
  return { id, status: 'applied', rev: person.rev };
}
