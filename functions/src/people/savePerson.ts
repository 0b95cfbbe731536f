import { orphaned } from '@overto/domain/accounts/formerMember';
import { addressOf, withDetails, type Person } from '@overto/domain/people/person';
import type { CommandResult, SavePerson } from '@overto/domain/sync/submitCommands';
import { userActor } from '@overto/domain/tasks/actor';
import { isActive, type Task } from '@overto/domain/tasks/task';
import type { Query } from 'firebase-admin/firestore';
import { users } from '../accounts/store';
import { followContact } from '../groups/followContact';
import { hasLeftGroup } from '../groups/hasLeftGroup';
import { read } from '../platform/collection';
import type { Work } from '../platform/work';
import { applyCommand } from '../tasks/applyCommand';
import type { Batch } from '../tasks/change';
import { amendTask } from '../tasks/saveTask';
import { activeTasksOfPerson, tasks, tasksOfPerson } from '../tasks/store';
import { contactsAt, persons } from './store';

/** A query knows nothing of this batch, which may have given them tasks and taken others away. */
async function heldBy(work: Work, { id }: Person, query: Query<Task>): Promise<Task[]> {
  await work.find(query);
  return work.known(tasks(work.server.db)).filter(task => task.assigneePersonId === id);
}

/** A group's other members hand tasks to a contact too. Nobody changes what they can't see. */
async function canSee({ work, actor }: Batch, task: Task): Promise<boolean> {
  return task.participantIds.includes(actor.id) && !(await hasLeftGroup(work, actor, task));
}

/** Whoever has the task through their account keeps it. Anyone else can no longer be reached. */
function cutLoose(task: Task): Partial<Task> {
  return task.assigneeUserId === null
    ? orphaned(task)
    : { assigneeKind: 'account', assigneePersonId: task.assigneeUserId, assignedRev: task.rev + 1 };
}

/** Hands each task to the corrected address, so whoever had the wrong one loses link and access. */
async function readdress(batch: Batch, person: Person, { id, at }: SavePerson): Promise<void> {
  const { work } = batch;
  const { db } = work.server;
  const assignee = { kind: 'contact', id: person.id, name: person.name } as const;
  for (const task of await heldBy(work, person, tasksOfPerson(db, person.id))) {
    if (!(await canSee(batch, task))) {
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

async function rename(batch: Batch, person: Person): Promise<void> {
  const { work } = batch;
  for (const task of await heldBy(work, person, activeTasksOfPerson(work.server.db, person.id))) {
    if (isActive(task) && task.assigneeUserId === null && (await canSee(batch, task)))
      amendTask(work, task, { assigneeName: person.name });
  }
}

/** Two devices can add one address while offline, and the app then shows the two as one person. */
async function twinsOf(work: Work, person: Person): Promise<Person[]> {
  const { db } = work.server;
  const { to } = addressOf(person);
  // Added and corrected in one batch, it was never shown as one with anybody.
  if (!(await read(persons(db).doc(person.id)))) return [];
  await work.find(contactsAt(db, person.ownerId, to));
  return work
    .known(persons(db))
    .filter(({ id, ownerId }) => id !== person.id && ownerId === person.ownerId)
    .filter(other => addressOf(other).to === to);
}

async function correct(batch: Batch, before: Person, command: SavePerson): Promise<void> {
  const { work } = batch;
  const person = withDetails(before, { id: before.id, ownerId: before.ownerId }, command.details);
  work.set(persons(work.server.db).doc(person.id), person);
  await followContact(work, before, person);
  if (addressOf(before).to !== addressOf(person).to) await readdress(batch, person, command);
  else if (before.name !== person.name) await rename(batch, person);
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
  if (before) {
    for (const one of [before, ...(await twinsOf(work, before))])
      await correct(batch, one, command);
  } else {
    work.set(ref, person);
  }
  return { id, status: 'applied', rev: person.rev };
}
