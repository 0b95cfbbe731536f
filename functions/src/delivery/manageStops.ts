import type { User } from '@overto/domain/accounts/user';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import type { manageStops, StoppedSender } from '@overto/domain/delivery/manageStops';
import { compact, orderBy } from 'es-toolkit';
import { users } from '../accounts/store';
import { all, read } from '../platform/collection';
import type { Server } from '../platform/server';
import { visibleTask } from '../tasks/visibleTask';
import { addressKeyOf, stopRef } from './stops';
import { stopsMadeBy } from './store';

async function senderOf(server: Server, user: User, taskId: string): Promise<string> {
  const task = await visibleTask(server, user, taskId);
  if (task.creatorId === user.id) throw new Failure('notAllowed');
  return task.creatorId;
}

/** Latest first. It includes those that this address stopped from a link, before it had an account. */
export async function stoppedSenders(server: Server, address: string): Promise<StoppedSender[]> {
  const made = await all(stopsMadeBy(server.db, addressKeyOf(server, address)));
  const senders = await Promise.all(
    made.map(async ({ senderId, at }) => {
      const sender = await read(users(server.db).doc(senderId));
      return sender && { id: senderId, name: sender.displayName, at };
    }),
  );
  return orderBy(compact(senders), ['at'], ['desc']);
}

export async function handleManageStops(
  server: Server,
  user: User,
  request: RequestOf<typeof manageStops>,
): Promise<ResponseOf<typeof manageStops>> {
  const addressKey = addressKeyOf(server, user.email);
  if (request.action === 'stop') {
    const pair = { senderId: await senderOf(server, user, request.taskId), addressKey };
    await stopRef(server.db, pair).set({ ...pair, bySharedLink: false, at: server.now() });
  }
  if (request.action === 'allow')
    await stopRef(server.db, { senderId: request.senderId, addressKey }).delete();
  return { senders: await stoppedSenders(server, user.email) };
}
