import { FORMER_MEMBER_ID, orphaned } from '@overto/domain/accounts/formerMember';
import { assigneeIdOf } from '@overto/domain/tasks/task';
import { without } from 'es-toolkit';
import { digests } from '../digest/store';
import { leaveAllGroups } from '../groups/followAccount';
import { removeKidsOf } from '../kids/removeKid';
import { contactsMatchedTo, contactsOf } from '../people/store';
import { deleteAll, inBatches, refsOf } from '../platform/inBatches';
import { resumeEach } from '../platform/resumeEach';
import type { Server } from '../platform/server';
import { deleteTask } from '../tasks/saveTask';
import { tasksMadeBy } from '../tasks/store';
import { deleteAuthUser } from './authUsers';
import { rewriteHistory } from './rewriteHistory';
import {
  aiRunsOf,
  deletions,
  deliveriesFrom,
  deliveriesTo,
  linksFrom,
  linksTo,
  receiptsOf,
  stopsAgainst,
  translationsOf,
  users,
} from './store';

async function deleteRecords({ db }: Server, userId: string, ids: string[]): Promise<void> {
  const owned = [contactsOf, aiRunsOf, translationsOf, stopsAgainst, linksFrom];
  const naming = [deliveriesFrom, deliveriesTo, linksTo, receiptsOf];
  const refs = await refsOf<object>(
    ...owned.map(query => query(db, userId)),
    ...naming.flatMap(query => ids.map(id => query(db, id))),
  );
  await Promise.all([
    deleteAll(db, [...refs, digests(db).doc(userId)]),
    db.recursiveDelete(users(db).doc(userId)),
  ]);
}

/** Erases what a deleted account left. Every step can be repeated, and the note goes last. */
export async function eraseAccount(server: Server, userId: string): Promise<void> {
  const { db } = server;
  await deleteAuthUser(server.auth, userId);
  await inBatches(server, await refsOf(tasksMadeBy(db, userId)), (work, task) =>
    deleteTask(work, { ...task, participantIds: without(task.participantIds, userId) }),
  );
  await removeKidsOf(server, userId);
  await leaveAllGroups(server, userId);

  // Through a link, they acted under the id of someone's contact.
  const contacts = await refsOf(contactsMatchedTo(db, userId));
  const ids = [userId, ...contacts.map(({ id }) => id)];
  await rewriteHistory(server, {
    ids,
    credit: () => ({ id: FORMER_MEMBER_ID, name: null }),
    patch: task => ({
      participantIds: without(task.participantIds, userId),
      ...(ids.includes(assigneeIdOf(task)) && orphaned(task)),
    }),
  });
  await deleteRecords(server, userId, ids);
  await inBatches(server, contacts, (work, person, ref) => {
    if (person.userId === userId) work.set(ref, { ...person, userId: null, rev: person.rev + 1 });
  });
  await deletions(db).doc(userId).delete();
}

/** A trigger is retried for a day at most. This finishes whatever outlasted that. */
export async function resumeErasures(server: Server): Promise<void> {
  await resumeEach(await refsOf(deletions(server.db)), id => eraseAccount(server, id));
}
