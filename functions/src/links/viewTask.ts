import type { LinkTask, Wording } from '@overto/domain/links/linkView';
import type { TaskEvent } from '@overto/domain/tasks/event';
import { isOverdue } from '@overto/domain/tasks/quiet';
import { isByAssignee, type Task } from '@overto/domain/tasks/task';
import type { Language } from '@overto/domain/text/language';
import { foreignTexts, passagesOf, type Passage } from '@overto/domain/translation/passage';
import { dueOf } from '../platform/calendar';
import { all } from '../platform/collection';
import type { Server } from '../platform/server';
import { recipientTranslator } from '../translation/recipientTranslator';
import { latestEventsAfter } from './store';

const TRANSLATOR_PATIENCE = 20_000;

export interface Reading {
  language: Language;
  /** Whether to wait for the translator, or make do with what is cached. */
  translate: boolean;
}

async function notesSinceHandOff({ db }: Server, task: Task): Promise<TaskEvent[]> {
  if (!task.recentNotes.some(({ rev }) => rev > task.assignedRev)) return [];
  const events = await all(latestEventsAfter(db, task.id, task.assignedRev));
  return events.filter(({ text }) => text).reverse();
}

/** Picks out what a link's holder may see: no ids, no group, and nothing from before their time. */
export async function viewTask(server: Server, task: Task, reading: Reading): Promise<LinkTask> {
  const notes = await notesSinceHandOff(server, task);
  const passages = [...passagesOf(task), ...notes];
  const translate = recipientTranslator(server, reading.language, TRANSLATOR_PATIENCE);
  const translations = await translate(
    task.id,
    passages,
    reading.translate ? task.creatorId : null,
  );
  const word = ({ text = '', language }: Passage): Wording => ({
    text,
    language,
    translation: translations.get(text) ?? null,
  });
  const { request, sourceLang } = task;
  return {
    title: word({ text: task.title, language: sourceLang }),
    details: word({ text: task.details, language: sourceLang }),
    due: dueOf(task),
    isOverdue: isOverdue(task, server.now()),
    status: task.status,
    isOpened: task.openedAt !== null,
    request:
      request?.kind === 'time' ? { kind: 'time', due: request.due } : request && { kind: 'reopen' },
    notes: notes.map(note => {
      const isMine = isByAssignee(task, note);
      return { isMine, author: isMine ? null : note.actorName, at: note.at, wording: word(note) };
    }),
    canTranslate:
      server.translator !== null &&
      !reading.translate &&
      foreignTexts(passages, reading.language).some(text => !translations.has(text)),
  };
}
