import type { MessageKind } from '@overto/domain/delivery/messageKind';
import type { Deadline, DueDate } from '@overto/domain/tasks/due';
import type { Language } from '@overto/domain/text/language';
import { isEqual } from 'es-toolkit';

/** One task's part of a message, already in the reader's language as far as that was possible. */
export interface Item {
  kind: MessageKind;
  title: string;
  details: string;
  notes: string[];
  due: Deadline['due'];
  requestedDue: DueDate | null;
  isTranslated: boolean;
  /** Null when there is no longer anything to open. */
  url: string | null;
}

export interface Occasion {
  senderName: string;
  language: Language;
  now: number;
  /** The reader's own, if they have an account. */
  zone?: string;
}

/** Words that were sent about every task alike, as one check-in is. They are said once. */
export function commonNotes(items: Item[]): string[] {
  const [first] = items;
  const isAlike = items.every(
    ({ kind, notes }) => kind === first?.kind && isEqual(notes, first.notes),
  );
  return first && isAlike ? first.notes : [];
}
