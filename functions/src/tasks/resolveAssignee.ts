import type { User } from '@overto/domain/accounts/user';
import type { Group } from '@overto/domain/groups/group';
import { addressOf } from '@overto/domain/people/person';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import type { Assignment } from '@overto/domain/tasks/decision';
import { users } from '../accounts/store';
import { isStopped } from '../delivery/stops';
import { groupsOf } from '../groups/store';
import { kids } from '../kids/store';
import { matchAccount } from '../people/matchAccount';
import { persons } from '../people/store';
import { all } from '../platform/collection';
import type { Work } from '../platform/work';
import { tasksBetween } from './store';

async function haveMet({ server: { db } }: Work, one: string, other: string): Promise<boolean> {
  if (one === other) return true;
  const [given, received, groups] = await Promise.all([
    tasksBetween(db, one, other).limit(1).get(),
    tasksBetween(db, other, one).limit(1).get(),
    all(groupsOf(db, one)),
  ]);
  return (
    !given.empty || !received.empty || groups.some(group => group.participantIds.includes(other))
  );
}

/** One may pick one's own contacts and kids, accounts one has met, and the task's group. */
export async function mayPick(
  work: Work,
  userId: string,
  { kind, id }: AssigneeRef,
  group: Group | null,
): Promise<boolean> {
  const { db } = work.server;
  if (group?.participantIds.includes(userId) && group.memberPersonIds.includes(id)) return true;
  if (kind === 'account') return haveMet(work, userId, id);
  if (kind === 'kid') return (await work.get(kids(db).doc(id)))?.parentId === userId;
  return (await work.get(persons(db).doc(id)))?.ownerId === userId;
}

type Holder = Pick<User, 'id' | 'displayName' | 'timeZone'>;

function assignmentOf({ kind, id }: AssigneeRef, name: string, holder: Holder | null): Assignment {
  return {
    assigneeKind: kind,
    assigneePersonId: id,
    assigneeUserId: holder?.id ?? null,
    assigneeName: holder?.displayName ?? name,
    assigneeZone: holder?.timeZone ?? null,
    isChore: kind === 'kid',
  };
}

/** Looks up who is meant. Someone who stopped the sender is named on the task but never gets it. */
export async function resolveAssignee(
  work: Work,
  senderId: string,
  ref: AssigneeRef,
): Promise<Assignment | null> {
  const { db } = work.server;
  switch (ref.kind) {
    case 'kid': {
      const kid = await work.get(kids(db).doc(ref.id));
      return kid && assignmentOf(ref, kid.name, { ...kid, displayName: kid.name });
    }
    case 'account': {
      const user = await work.get(users(db).doc(ref.id));
      if (!user) return null;
      const stopped = user.id !== senderId && (await isStopped(work, senderId, user.email));
      return assignmentOf(ref, user.displayName, stopped ? null : user);
    }
    case 'contact': {
      const person = await work.get(persons(db).doc(ref.id));
      if (!person) return null;
      const stopped = await isStopped(work, senderId, addressOf(person).to);
      // Another member's contact keeps the name that the group knew, whatever its owner calls it now.
      const name = person.ownerId === senderId ? person.name : ref.name;
      return assignmentOf(ref, name, stopped ? null : await matchAccount(work, person));
    }
  }
}
