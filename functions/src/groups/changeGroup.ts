import type { User } from '@overto/domain/accounts/user';
import type { ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import type { changeGroup, GroupChange } from '@overto/domain/groups/changeGroup';
import type { Group } from '@overto/domain/groups/group';
import {
  accountMember,
  changedGroup,
  checkMayChange,
  foundGroup,
} from '@overto/domain/groups/membership';
import pMap from 'p-map';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { resolveMember } from './resolveMember';
import { saveGroup } from './saveGroup';
import { groups, tasksOfGroup } from './store';

const LOOK_UPS_AT_ONCE = 20;

async function groupToChange(work: Work, user: User, change: GroupChange): Promise<Group> {
  const { db } = work.server;
  const ref = groups(db).doc(change.groupId);
  const existing = await work.get(ref);
  if (existing) return existing;
  if (change.type !== 'create') throw new Failure('notFound');
  // Taking the id of a group that is still being deleted would hand its tasks to the taker.
  const leftovers = await work.find(tasksOfGroup(db, ref.id).limit(1));
  if (leftovers.length > 0) throw new Failure('notFound');

  const founded = foundGroup(ref.id, change, accountMember(user));
  work.set(ref, founded);
  return founded;
}

export function handleChangeGroup(
  server: Server,
  user: User,
  change: GroupChange,
): Promise<ResponseOf<typeof changeGroup>> {
  return transact(server, async work => {
    const group = await groupToChange(work, user, change);
    checkMayChange(group, user.id, change);

    const picks = await pMap(
      'members' in change ? change.members : [],
      async ref => ({ name: ref.name, found: await resolveMember(work, user.id, ref) }),
      { concurrency: LOOK_UPS_AT_ONCE },
    );
    const newcomers = picks.flatMap(({ found }) => (typeof found === 'string' ? [] : found));
    const leftOut = picks.flatMap(({ name, found }) =>
      typeof found === 'string' ? { name, reason: found } : [],
    );
    await saveGroup(work, group, changedGroup(group, change, { userId: user.id, newcomers }));
    return { leftOut };
  });
}
