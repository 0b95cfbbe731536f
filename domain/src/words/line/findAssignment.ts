import type { Named } from '../findPeople';
import { matchAt, phrase, skip } from '../phrases';
import { overlaps, spanOf, type Span, type Token } from '../tokens';
import { whoAt, type Cast, type Who } from '../who';
import { REMIND_ME, TO } from './leadWords';
import { readLead } from './readLead';

interface Assignment<P extends Named> {
  who: Who<P> | null;
  spans: Span[];
}

const ASSIGNED_TO = phrase(
  '(?:and )?(?:assign|assigned|delegate)(?: it| this)? to|(?:asignar|asignad[ao]|asignal[ao]) a',
);

const TO_WHOM = phrase('to|a');

/** The one "@Maya" or "assign … to Maya", wherever it stands. */
function findMention<P extends Named>(tokens: Token[], cast: Cast<P>): Assignment<P> | null {
  const verb = tokens.slice(0, 1).find(({ word }) => word === 'assign' || word === 'asigna');
  const [first, ...others] = tokens.flatMap((token, at) => {
    const nameAt =
      token.word === '@' ? at : matchAt(tokens, at, verb ? TO_WHOM : ASSIGNED_TO)?.next;
    const name = nameAt === undefined ? null : whoAt(tokens, nameAt, cast);
    return name && !name.possessive ? [{ ...name, ...spanOf(tokens, at, name.next) }] : [];
  });
  return first && others.every(other => overlaps(other, first))
    ? { who: first.who, spans: verb ? [verb, first] : [first] }
    : null;
}

function findRemindMe(tokens: Token[], from: number): Span[] {
  for (let at = from; at < tokens.length; at++) {
    const match = matchAt(tokens, at, REMIND_ME);
    if (match) return [spanOf(tokens, at, skip(tokens, match.next, TO))];
  }
  return [];
}

/** Whom a line is for, and the words that say so. */
export function findAssignment<P extends Named>(tokens: Token[], cast: Cast<P>): Assignment<P> {
  const lead = readLead(tokens, cast);
  const isUnclaimed = !lead?.who || lead.who.kind === 'me';
  const mention = lead?.who ? null : findMention(tokens, cast);
  const reminder = isUnclaimed && !mention ? findRemindMe(tokens, lead?.next ?? 0) : [];
  const spans = [...tokens.slice(0, lead?.next ?? 0), ...(mention?.spans ?? []), ...reminder];
  // The question mark of "Maya, can you…?" goes with the question.
  const closing = tokens.slice(-1).filter(({ word }) => word === '?' && spans.length > 0);
  return {
    who: lead?.who ?? mention?.who ?? (reminder.length > 0 ? { kind: 'me' } : null),
    spans: [...spans, ...closing],
  };
}
