import type { DueDate } from '../../tasks/due';
import { tidyLine } from '../../text/schemas';
import type { DateContext } from '../dates/context';
import { findDue } from '../dates/findDue';
import type { Named } from '../findPeople';
import { matchAt, phrase } from '../phrases';
import { titleWithout } from '../title';
import { overlaps, spanOf, tokenize, type Span, type Token } from '../tokens';
import { whoAt, type Cast, type Who } from '../who';
import { readLead } from './readLead';

export interface LineContext<P extends Named> extends DateContext, Cast<P> {
  /** The parts whose words stay in the title, unread. */
  leave?: { who?: boolean; due?: boolean };
}

export interface LineReading<P extends Named> {
  title: string;
  who: (Who<P> & { words: string }) | null;
  due: (DueDate & { words: string }) | null;
}

interface Assignment<P extends Named> {
  who: Who<P> | null;
  spans: Span[];
}

const ASSIGNED_TO = phrase(
  '(?:and )?(?:assign|assigned|delegate)(?: it| this)? to|(?:asignar|asignad[ao]|asignal[ao]) a',
);

/** The one "@Maya" or "assign to Maya", wherever it stands. */
function findMention<P extends Named>(tokens: Token[], cast: Cast<P>): Assignment<P> | null {
  const [first, ...others] = tokens.flatMap((token, at) => {
    const nameAt = token.word === '@' ? at : matchAt(tokens, at, ASSIGNED_TO)?.next;
    const name = nameAt === undefined ? null : whoAt(tokens, nameAt, cast);
    return name && !name.possessive ? [{ ...name, ...spanOf(tokens, at, name.next) }] : [];
  });
  return first && others.every(other => overlaps(other, first))
    ? { who: first.who, spans: [first] }
    : null;
}

function findAssignment<P extends Named>(tokens: Token[], cast: Cast<P>): Assignment<P> | null {
  const lead = readLead(tokens, cast);
  if (!lead) return findMention(tokens, cast);
  const mention = lead.who ? null : findMention(tokens, cast);
  // The question mark of "Maya, can you…?" goes with the question.
  const closing = tokens.slice(-1).filter(({ word }) => word === '?');
  return {
    who: lead.who ?? mention?.who ?? null,
    spans: [...tokens.slice(0, lead.next), ...(mention?.spans ?? []), ...closing],
  };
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
