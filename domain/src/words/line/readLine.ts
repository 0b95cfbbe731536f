import type { DueDate } from '../../tasks/due';
import { tidyLine } from '../../text/schemas';
import type { DateContext } from '../dates/context';
import { findDue } from '../dates/findDue';
import type { Named } from '../findPeople';
import { titleWithout } from '../title';
import { overlaps, tokenize, type Span } from '../tokens';
import type { Cast, Who } from '../who';
import { findAssignment } from './findAssignment';

export interface LineContext<P extends Named> extends DateContext, Cast<P> {
  /** The parts whose words stay in the title, unread. */
  leave?: { who?: boolean; due?: boolean };
}

export interface LineReading<P extends Named> {
  title: string;
  who: (Who<P> & { words: string }) | null;
  due: (DueDate & { words: string }) | null;
}

function wordsOf(text: string, spans: Span[]): string {
  const words = spans.map(({ start, end }) =>
    text.slice(text[start - 1] === ' ' ? start - 1 : start, end),
  );
  return words.join('').trim();
}

/** Reads "Maya send the deck fri" as a title, a person and a due date. In doubt it takes nothing. */
export function readLine<P extends Named>(typed: string, context: LineContext<P>): LineReading<P> {
  const text = tidyLine(typed);
  const found = findDue(text, context);
  // The date goes first, as it can stand inside the rest: "remind me tomorrow to".
  const tokens = tokenize(text).filter(token => !found?.spans.some(span => overlaps(span, token)));
  const assignment = context.leave?.who ? null : findAssignment(tokens, context);
  const due = context.leave?.due ? null : found;

  return {
    title: titleWithout(text, [
      ...(assignment?.spans ?? []),
      ...(due && !due.isWovenIn ? due.spans : []),
    ]),
    who: assignment?.who ? { ...assignment.who, words: wordsOf(text, assignment.spans) } : null,
    due: due && { ...due.date, words: wordsOf(text, due.spans) },
  };
}
