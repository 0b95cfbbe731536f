import type { DueDate } from '../tasks/due';
import { findDates } from '../words/dates/findDates';
import { findDue } from '../words/dates/findDue';
import { titleWithout } from '../words/title';
import type { NoteDraft, NotesContext } from './draft';

/** Reads words that are known to be a due date, such as a cell in that column. */
export function dueOf(words: string, context: NotesContext): DueDate | null {
  return words ? (findDates(`due ${words}`, context)[0]?.due ?? null) : null;
}

/** A task's words as a title and a due date. */
export function withDue(text: string, context: NotesContext): Pick<NoteDraft, 'title' | 'due'> {
  const found = findDue(text, context);
  const closing = { start: text.replace(/[?!]$/, '').length, end: text.length };
  const taken = found && !found.isWovenIn ? found.spans : [];
  return { title: titleWithout(text, [...taken, closing]), due: found?.date ?? null };
}

/** Null unless the words are a date and nothing else. */
export function wholeDateOf(words: string, context: NotesContext): DueDate | null {
  const [phrase] = findDates(`due ${words}`, context);
  const isTimeStamp = !phrase?.namesDay && /^\d/.test(words);
  return phrase && phrase.end - phrase.start === words.length && !isTimeStamp ? phrase.due : null;
}
