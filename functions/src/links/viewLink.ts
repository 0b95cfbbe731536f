import type { RequestOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import type { getLink } from '@overto/domain/links/getLink';
import { isLive } from '@overto/domain/links/linkToken';
import type { LinkView } from '@overto/domain/links/linkView';
import { users } from '../accounts/store';
import { canUndo, stopRef } from '../delivery/stops';
import { persons } from '../people/store';
import { read } from '../platform/collection';
import type { Server } from '../platform/server';
import { tasks } from '../tasks/store';
import { linkRef } from './tokens';
import { viewList } from './viewList';
import { viewTask } from './viewTask';

/** Reads outside any transaction, so that looking at a task never holds up a change to it. */
export async function viewLink(
  server: Server,
  request: RequestOf<typeof getLink>,
): Promise<LinkView> {
  const { db } = server;
  const link = await read(linkRef(db, request.token));
  if (!link) throw new Failure('linkInactive');
  const [found, person, stop] = await Promise.all([
    link.taskId === null ? null : read(tasks(db).doc(link.taskId)),
    read(persons(db).doc(link.personId)),
    read(stopRef(db, link)),
  ]);
  const task = found && isLive(link, found, server.now()) ? found : null;
  const senderName = task?.creatorName ?? (await read(users(db).doc(link.senderId)))?.displayName;
  if (senderName === undefined) throw new Failure('linkInactive');

  const language = request.language ?? person?.language ?? 'en';
  return {
    language,
    senderName,
    stop: stop && { canUndo: canUndo(stop, link) },
    task: task && (await viewTask(server, task, { language, translate: request.translate })),
    listed: await viewList(server, link, request.token, language),
    wasHandedBack: link.wasHandedBack,
  };
}
