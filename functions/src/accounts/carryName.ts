import { renameInGroups } from '../groups/followAccount';
import type { Server } from '../platform/server';
import { rewriteHistory } from './rewriteHistory';
import { users } from './store';

/** Each step reads the name as it stands, so two quick changes can't finish out of order. */
export async function carryName(server: Server, id: string): Promise<void> {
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
