import { LIMITS } from '@overto/domain/limits';
import { HOUR } from '@overto/domain/time/durations';
import { renameInGroups } from '../groups/followAccount';
import { spend } from '../platform/quota';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { rewriteHistory } from './rewriteHistory';
import { users } from './store';

/** False for a name that has been changed again, because that change has a trigger of its own. */
function admit(server: Server, id: string, name: string): Promise<boolean> {
  const quota = {
    name: 'namesCarried',
    subject: id,
    limit: LIMITS.namesCarriedPerHour,
    window: HOUR,
  };
  return transact(server, async work => {
    const user = await work.get(users(server.db).doc(id));
    if (user?.displayName !== name) return false;
    // One small write sets off a rewrite of a whole history. Failing has the trigger tried later.
    if (await spend(work, quota)) throw new Error('A name is changing too often to carry it now');
    return true;
  });
}

/** Each step reads the name as it stands, so two quick changes can't finish out of order. */
export async function carryName(server: Server, id: string, newName: string): Promise<void> {
  if (!(await admit(server, id, newName))) return;
  await renameInGroups(server, id);
  await rewriteHistory(server, {
    ids: [id],
    async credit(work) {
      const user = await work.get(users(server.db).doc(id));
      return user && { id, name: user.displayName };
    },
    patch: (task, { name }) => ({
      ...(task.creatorId === id && name !== null && { creatorName: name }),
      ...(task.assigneeUserId === id && { assigneeName: name }),
    }),
  });
}
