import type { LeftOut } from '@overto/domain/groups/changeGroup';
import type { Member } from '@overto/domain/groups/group';
import { accountMember } from '@overto/domain/groups/membership';
import { addressOf, type Person } from '@overto/domain/people/person';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { users } from '../accounts/store';
import { isStopped } from '../delivery/stops';
import { matchAccount } from '../people/matchAccount';
import { persons } from '../people/store';
import type { Work } from '../platform/work';
import { mayPick } from '../tasks/resolveAssignee';

/** A contact with an account joins as that account, so two leaders' contacts are one member. */
export async function contactMember(work: Work, person: Person): Promise<Member | 'stopped'> {
  const { id, ownerId, name } = person;
  if (await isStopped(work, ownerId, addressOf(person).to)) return 'stopped';
  const user = await matchAccount(work, person);
  const member = user ? accountMember(user) : { personId: id, userId: null, name };
  return { ...member, contact: { id, ownerId } };
}

/** The member whom a leader picked, or why they can't be one. */
export async function resolveMember(
  work: Work,
  leaderId: string,
  ref: AssigneeRef,
): Promise<Member | LeftOut['reason']> {
  const { db } = work.server;
  if (ref.kind === 'kid' || !(await mayPick(work, leaderId, ref, null))) return 'unknownPerson';
  if (ref.kind === 'contact') {
    const person = await work.get(persons(db).doc(ref.id));
    return person ? contactMember(work, person) : 'unknownPerson';
  }
  const user = await work.get(users(db).doc(ref.id));
  if (!user) return 'unknownPerson';
  return (await isStopped(work, leaderId, user.email)) ? 'stopped' : accountMember(user);
}
