import { isAnswer } from '@overto/domain/delivery/messageKind';
import type { Task } from '@overto/domain/tasks/task';
import type { Language } from '@overto/domain/text/language';
import { tidyLine } from '@overto/domain/text/schemas';
import { SECOND } from '@overto/domain/time/durations';
import { passagesOf } from '@overto/domain/translation/passage';
import pMap from 'p-map';
import { dueOf } from '../platform/calendar';
import type { Server } from '../platform/server';
import { recipientTranslator } from '../translation/recipientTranslator';
import type { News } from './news';
import type { Item } from './wording/item';

interface Reader {
  language: Language;
  /** Their way into a task: the app, or a new link. */
  urlOf(task: Task): string | Promise<string>;
}

/** Translates news and gives each task its address. After `patience`, the rest stay as written. */
export function itemize(
  server: Server,
  news: News[],
  reader: Reader,
  patience: number = 15 * SECOND,
): Promise<Item[]> {
  const translate = recipientTranslator(server, reader.language, patience);

  async function itemOf({ task, kind, notes, requestedDue, ...gist }: News): Promise<Item> {
    const { title, sourceLang } = task ?? gist;
    const details = task && !isAnswer(kind) ? task.details : '';
    const passages = [...passagesOf({ title, details, sourceLang }), ...notes];
    const [translations, url] = await Promise.all([
      // Nothing new is cached for a task that may be gone, because nothing would clear it away.
      translate(gist.taskId, passages, task?.creatorId ?? null),
      task && reader.urlOf(task),
    ]);
    const say = (text: string): string => translations.get(text) ?? text;
    return {
      kind,
      title: tidyLine(say(title)),
      details: say(details),
      notes: notes.map(({ text }) => say(text)),
      due: task && dueOf(task),
      requestedDue,
      isTranslated: translations.size > 0,
      url,
    };
  }

  return pMap(news, itemOf, { concurrency: 8 });
}

export function appUrlOf({ settings }: Server, task: Task): string {
  return `${settings.APP_URL}/tasks/${task.id}`;
}
