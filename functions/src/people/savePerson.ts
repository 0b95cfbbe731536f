import { addressOf, withDetails, type Person } from '@overto/domain/people/person';
import type { CommandResult, SavePerson } from '@overto/domain/sync/submitCommands';
import { userActor } from '@overto/domain/tasks/actor';
import { isActive, type Task } from '@overto/domain/tasks/task';
import { users } from '../accounts/store';
import { followContact } from '../groups/followContact';
import type { Work } from '../platform/work';
import { applyCommand } from '../tasks/applyCommand';
import type { Batch } from '../tasks/change';
import { amendTask } from '../tasks/saveTask';
import { activeTasksOfPerson, tasks, tasksDoneByLink } from '../tasks/store';
import { persons } from './store';

async function activeTasksOf(work: Work, { id }: Person): Promise<Task[]> {
  await work.find(activeTasksOfPerson(work.server.db, id));
  // Tasks made earlier in this batch count too.
  return work
    .known(tasks(work.server.db))
    .filter(
      task => task.assigneeKind === 'contact' && task.assigneePersonId === id && isActive(task),
    );
}

/** Hands each task to the corrected address, so whoever had the wrong one loses link and access. */
async function readdress(batch: Batch, person: Person, { id, at }: SavePerson): Promise<void> {
  const { work } = batch;
  const assignee = { kind: 'contact', id: person.id, name: person.name } as const;
  // Finished work stays finished, but its links die too.
  for (const task of await work.find(tasksDoneByLink(work.server.db, person.id))) {
    amendTask(work, task, { assignedRev: task.rev + 1 });
  }
  for (const task of await activeTasksOf(work, person)) {
    // In a group, other members hand tasks to this contact as well.
    const creator = await work.get(users(work.server.db).doc(task.creatorId));
    if (!creator) continue;
    await applyCommand(
      { ...batch, actor: userActor(creator) },
      { type: 'reassign', id, at, taskId: task.id, assignee },
    );
  }
}

async function rename(work: Work, person: Person): Promise<void> {
  for (const task of await activeTasksOf(work, person)) {
    if (task.assigneeUserId === null) amendTask(work, task, { assigneeName: person.name });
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
