import type { Named } from '../findPeople';
import { matchAt, phrase, skip } from '../phrases';
import { isCapitalised, type Token } from '../tokens';
import { isPlainVerb, isTaskVerb } from '../verbs';
import { whoAt, type Cast, type Who, type WhoMatch } from '../who';
import {
  ABOUT_THEM,
  FOR_MYSELF,
  HANDS_OVER,
  NEW_ENTRY,
  PREAMBLE,
  REQUESTS,
  TO,
  VERB_WITH_OBJECT,
} from './leadWords';

/** The opening of a line, up to the token where the task itself begins. */
export interface Lead<P extends Named> {
  who: Who<P> | null;
  next: number;
}

const FULL_STOP = phrase('[.]');

function startsTask(tokens: readonly Token[], at: number): boolean {
  return isTaskVerb(tokens[at]?.word ?? '') || matchAt(tokens, at, VERB_WITH_OBJECT) !== null;
}

/** "Maya Lindt to send" is not for the Maya Chen whom the user knows. */
function isSurname(tokens: readonly Token[], at: number): boolean {
  const next = tokens[at + 1]?.word ?? '';
  const isName =
    /^\p{Lu}\p{Ll}/u.test(tokens[at]?.text ?? '') &&
    !startsTask(tokens, at) &&
    !matchAt(tokens, at, HANDS_OVER);
  return isName && (next === 'to' || next === ':' || isPlainVerb(next));
}

function assigneeAt<P extends Named>(
  tokens: readonly Token[],
  at: number,
  cast: Cast<P>,
): WhoMatch<P> | null {
  const name = whoAt(tokens, at, cast);
  if (!name || isSurname(tokens, name.next)) return null;
  if (name.possessive) {
    // "Ben's going to" owns nothing.
    return matchAt(tokens, name.next - 1, HANDS_OVER) && { ...name, next: name.next - 1 };
  }
  const endsInInitial = tokens[name.next - 1]?.word.length === 1;
  return endsInInitial ? { ...name, next: skip(tokens, name.next, FULL_STOP) } : name;
}

/** "Ask Maya to", "dile a Maya que". */
function readRequest<P extends Named>(
  tokens: readonly Token[],
  at: number,
  cast: Cast<P>,
): Lead<P> | null {
  for (const { before, after } of REQUESTS) {
    const opening = matchAt(tokens, at, before);
    const name = opening && assigneeAt(tokens, opening.next, cast);
    if (!name) continue;
    const next = after ? matchAt(tokens, name.next, after)?.next : name.next;
    if (next !== undefined && (after || startsTask(tokens, skip(tokens, next, PREAMBLE)))) {
      return { who: name.who, next: skip(tokens, next, HANDS_OVER) };
    }
  }
  return null;
}

/** "Maya: send", "Maya to send" or plain "Maya send". */
function readName<P extends Named>(
  tokens: readonly Token[],
  at: number,
  cast: Cast<P>,
): Lead<P> | null {
  const name = assigneeAt(tokens, at, cast);
  if (!name) return null;
  const lead = { who: name.who, next: skip(tokens, name.next, HANDS_OVER) };
  const isListed =
    tokens[name.next]?.word === ',' && whoAt(tokens, name.next + 1, cast)?.everyday === false;
  if (isListed) return null;
  if (name.mentioned || lead.next > name.next) return lead;
  if (name.next === tokens.length || matchAt(tokens, name.next, ABOUT_THEM)) return null;
  if (!name.everyday) return lead;

  const isAuxiliary = /^(?:will|may)$/.test(tokens[at]?.word ?? '') && !isCapitalised(tokens[at]);
  // "June rent", "Grant report".
  const isThing = name.next === tokens.length - 1 && !isPlainVerb(tokens[name.next]?.word ?? '');
  return !isAuxiliary && !isThing && startsTask(tokens, name.next) ? lead : null;
}

function readMyself<P extends Named>(tokens: readonly Token[], at: number): Lead<P> | null {
  const match = matchAt(tokens, at, FOR_MYSELF);
  return match && { who: { kind: 'me' }, next: skip(tokens, match.next, TO) };
}

/** "Add a task for Maya to". A reminder for nobody else is one's own. */
function readNewEntry<P extends Named>(
  tokens: readonly Token[],
  at: number,
  cast: Cast<P>,
): Lead<P> | null {
  const entry = matchAt(tokens, at, NEW_ENTRY);
  if (!entry) return null;
  const isTask = /^t/.test(entry.groups[0] ?? '');
  return (
    readRequest(tokens, entry.next, cast) ?? {
      who: isTask ? null : { kind: 'me' },
      next: skip(tokens, entry.next, TO),
    }
  );
}

/** Whom a line opens by handing its task to. In "call Maya" that is nobody. */
export function readLead<P extends Named>(tokens: readonly Token[], cast: Cast<P>): Lead<P> | null {
  const at = skip(tokens, 0, PREAMBLE);
  return (
    readRequest(tokens, at, cast) ??
    readNewEntry(tokens, at, cast) ??
    readMyself(tokens, at) ??
    readName(tokens, at, cast)
  );
}
