import { condense, type Gist } from '@overto/domain/delivery/condense';
import { isFinal } from '@overto/domain/delivery/messageKind';
import type { Message } from '@overto/domain/delivery/messagesFor';
import type { Task } from '@overto/domain/tasks/task';
import { compact, uniq } from 'es-toolkit';
import { readByIds } from '../platform/collection';
import type { Server } from '../platform/server';
import { tasks } from '../tasks/store';

export interface News extends Gist {
  /** The task as it stands. Null where it is no longer the reader's to see. */
  task: Task | null;
}

/** What is still worth saying to one person, task by task, in the order that it was queued. */
export async function gatherNews(
  { db }: Server,
  readerId: string,
  messages: Message[],
): Promise<News[]> {
  const ids = uniq(messages.map(({ taskId }) => taskId));
  const surviving = await readByIds(tasks(db), ids);
  return compact(
    ids.map(id => {
      const task = surviving.find(found => found.id === id) ?? null;
      const gist = condense(
        messages.filter(({ taskId }) => taskId === id),
        task,
        readerId,
      );
      return gist && { ...gist, task: isFinal(gist.kind) ? null : task };
    }),
  );
}
