import type { User } from '@overto/domain/accounts/user';
import type { Group } from '@overto/domain/groups/group';
import { withMembers, withoutMember } from '@overto/domain/groups/membership';
import type { Query } from 'firebase-admin/firestore';
import { users } from '../accounts/store';
import { contactsWithEmail, persons } from '../people/store';
import { all } from '../platform/collection';
import { refsOf } from '../platform/inBatches';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { contactMember } from './resolveMember';
import { finishGroupJob, saveGroup } from './saveGroup';
import { groups, groupsOf, groupsWithPerson, jobsOfGroup } from './store';

type Revision = (group: Group, work: Work) => Group | null | Promise<Group | null>;

/** Revises each group in a transaction of its own, and returns their ids. */
async function reviseEach(
  server: Server,
  query: Query<Group>,
  revise: Revision,
): Promise<string[]> {
  const ids = (await all(query)).map(({ id }) => id);
  for (const id of ids) {
    await transact(server, async work => {
      const group = await work.get(groups(server.db).doc(id));
      if (group) await saveGroup(work, group, await revise(group, work));
    });
  }
  return ids;
}

/** Gives a new account the places that contacts with its address were holding. */
export async function claimGroupPlaces(
  server: Server,
  { email }: Pick<User, 'email'>,
): Promise<void> {
  const { db } = server;
  for (const { id } of await all(contactsWithEmail(db, email))) {
    await reviseEach(server, groupsWithPerson(db, id), async (group, work) => {
      const person = await work.get(persons(db).doc(id));
      const claimant = person && (await contactMember(work, person));
      if (claimant === null || claimant === 'stopped') return group;
      return withMembers(
        group,
        group.members.map(member => (member.personId === id ? claimant : member)),
      );
    });
  }
}

export async function renameInGroups(server: Server, userId: string): Promise<void> {
  const { db } = server;
  await reviseEach(server, groupsOf(db, userId), async (group, work) => {
    const user = await work.get(users(db).doc(userId));
    const members = group.members.map(member =>
      member.userId === user?.id ? { ...member, name: user.displayName } : member,
    );
    return { ...group, members };
  });
}

/** Returns once the tasks have followed, so that nothing is written for a deleted user later. */
export async function leaveAllGroups(server: Server, userId: string): Promise<void> {
  const { db } = server;
  const left = await reviseEach(server, groupsOf(db, userId), group =>
    withoutMember(group, userId),
  );
  for (const groupId of left) {
    for (const { id } of await refsOf(jobsOfGroup(db, groupId))) await finishGroupJob(server, id);
  }
}
