import { isLive, type LinkToken } from '@overto/domain/links/linkToken';
import type { ListedTask } from '@overto/domain/links/linkView';
import type { Task } from '@overto/domain/tasks/task';
import type { Language } from '@overto/domain/text/language';
import { dueOf } from '../platform/calendar';
import { readByIds, readEach } from '../platform/collection';
import type { Server } from '../platform/server';
import { tasks } from '../tasks/store';
import { recipientTranslator } from '../translation/recipientTranslator';
import { linkRef, listedToken } from './tokens';

/** Those of a link's listed tasks whose own links are still active. */
export async function viewList(
  server: Server,
  { listedIds }: LinkToken,
  token: string,
  language: Language,
): Promise<ListedTask[]> {
  const { db } = server;
  const linkRefs = listedIds.map(id => linkRef(db, listedToken(token, id)));
  const [found, links] = await Promise.all([
    readByIds(tasks(db), listedIds),
    readEach(db, linkRefs),
  ]);
  const live = found.filter(task =>
    links.some(link => link.taskId === task.id && isLive(link, task, server.now())),
  );
  const translate = recipientTranslator(server, language, 0);

  async function rowOf(task: Task): Promise<ListedTask> {
    const title = { text: task.title, language: task.sourceLang };
    const cached = await translate(task.id, [title], null);
    return {
      token: listedToken(token, task.id),
      title: { ...title, translation: cached.get(task.title) ?? null },
      due: dueOf(task),
      status: task.status,
    };
  }

  return Promise.all(live.map(rowOf));
}
