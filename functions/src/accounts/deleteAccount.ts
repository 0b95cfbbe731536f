import {
  FRESH_SIGN_IN,
  type deleteAccount,
  type previewDeletion,
} from '@overto/domain/accounts/deletion';
import type { User } from '@overto/domain/accounts/user';
import type { ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { SECOND } from '@overto/domain/time/durations';
import type { CallableRequest } from 'firebase-functions/https';
import { groupsOf } from '../groups/store';
import { kidsOf } from '../kids/store';
import { contactsOf } from '../people/store';
import { countOf } from '../platform/collection';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { tasksAssignedTo, tasksBetween, tasksMadeBy } from '../tasks/store';
import { deleteAuthUser } from './authUsers';
import { deletions, users } from './store';

export async function handlePreviewDeletion(
  { db }: Server,
  { id }: User,
): Promise<ResponseOf<typeof previewDeletion>> {
  const [tasks, people, kids, groups, assigned, ownAssigned] = await Promise.all([
    countOf(tasksMadeBy(db, id)),
    countOf(contactsOf(db, id)),
    countOf(kidsOf(db, id)),
    countOf(groupsOf(db, id)),
    countOf(tasksAssignedTo(db, id)),
    countOf(tasksBetween(db, id, id)),
  ]);
  return { tasks, people, kids, groups, tasksOfOthers: assigned - ownAssigned };
}

/** Ends the account at once, and leaves the note that makes `eraseAccount` do the rest. */
export async function handleDeleteAccount(
  server: Server,
  { auth }: CallableRequest<unknown>,
): Promise<ResponseOf<typeof deleteAccount>> {
  if (!auth) throw new Failure('signedOut');
  await transact(server, async work => {
    const ref = users(server.db).doc(auth.uid);
    if (!(await work.get(ref))) throw new Failure('signedOut');
    if (server.now() - auth.token.auth_time * SECOND > FRESH_SIGN_IN)
      throw new Failure('staleSignIn');
    work.delete(ref);
    work.set(deletions(server.db).doc(auth.uid), {});
  });
  await deleteAuthUser(server.auth, auth.uid);
  return {};
}
