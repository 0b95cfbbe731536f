import { uniq } from 'es-toolkit';
import type { Task } from '../tasks/task';
import type { Language } from '../text/language';

/** Words in their author's language. A task's event or chat message is one as it stands. */
export interface Passage {
  text?: string;
  language: Language;
}

/** Keyed by the original text. A text with no entry is shown as it was written. */
export type Translations = ReadonlyMap<string, string>;

export function passagesOf(task: Pick<Task, 'title' | 'details' | 'sourceLang'>): Passage[] {
  return [task.title, task.details].map(text => ({ text, language: task.sourceLang }));
}

/** The texts that a reader of `language` needs translated, each once. */
export function foreignTexts(passages: Passage[], language: Language): string[] {
  return uniq(
    passages.flatMap(({ text = '', language: written }) =>
      written !== language && /\p{L}/u.test(text) ? text : [],
    ),
  );
}
