import type { Named } from '../findPeople';
import { CORRECTION, matchAt, phrase, skip } from '../phrases';
import { isCapitalised, type Token } from '../tokens';
import { isPlainVerb, isTaskVerb } from '../verbs';
import { whoAt, type Cast, type Who, type WhoMatch } from '../who';
import * as words from './leadWords';

/** The opening of a line, up to the token where the task itself begins. */
export interface Lead<P extends Named> {
  who: Who<P> | null;
  next: number;
}

const FULL_STOP = phrase('[.]');

function startsTask(tokens: readonly Token[], at: number): boolean {
  return isTaskVerb(tokens[at]?.word ?? '') || matchAt(tokens, at, words.VERB_WITH_OBJECT) !== null;
}

/** "Maya Lindt to send" is not for the Maya Chen whom the user knows. */
function isSurname(tokens: readonly Token[], at: number): boolean {
  const next = tokens[at + 1]?.word ?? '';
  const isName =
    /^\p{Lu}\p{Ll}/u.test(tokens[at]?.text ?? '') &&
    !startsTask(tokens, at) &&
    !matchAt(tokens, at, words.HANDS_OVER);
  return isName && (next === 'to' || next === ':' || isPlainVerb(next));
}

/** Whom a line opens by handing its task to. In "call Maya" that is nobody. */
export function readLead<P extends Named>(tokens: readonly Token[], cast: Cast<P>): Lead<P> | null {
  function assigneeAt(at: number): WhoMatch<P> | null {
    const name = whoAt(tokens, at, cast);
    if (!name || isSurname(tokens, name.next)) return null;
    const correction = matchAt(tokens, name.next, CORRECTION);
    const meant = correction && whoAt(tokens, correction.next, cast);
    if (meant && !meant.everyday && !meant.possessive) return meant;
    // "Ben's going to" owns nothing.
    if (name.possessive)
      return matchAt(tokens, name.next - 1, words.HANDS_OVER) && { ...name, next: name.next - 1 };
    const endsInInitial = tokens[name.next - 1]?.word.length === 1;
    return endsInInitial ? { ...name, next: skip(tokens, name.next, FULL_STOP) } : name;
  }

  /** "Ask Maya to", "dile a Maya que". */
  function readRequest(at: number): Lead<P> | null {
    for (const { before, after } of words.REQUESTS) {
      const opening = matchAt(tokens, at, before);
      const name = opening && assigneeAt(opening.next);
      if (!name) continue;
      const next = after ? matchAt(tokens, name.next, after)?.next : name.next;
      if (next !== undefined && (after || startsTask(tokens, skip(tokens, next, words.PREAMBLE))))
        return { who: name.who, next: skip(tokens, next, words.HANDS_OVER) };
    }
    return null;
  }

  /** "Maya: send", "Maya to send" or plain "Maya send". */
  function readName(at: number): Lead<P> | null {
    const name = assigneeAt(at);
    if (!name) return null;
    const lead = { who: name.who, next: skip(tokens, name.next, words.HANDS_OVER) };
    const following = tokens[name.next]?.word ?? '';
    if (following === ',' && whoAt(tokens, name.next + 1, cast)?.everyday === false) return null;
    if (name.mentioned || lead.next > name.next) return lead;
    if (!following || matchAt(tokens, name.next, words.ABOUT_THEM)) return null;
    if (!name.everyday) return lead;

    const isAuxiliary = /^(?:will|may)$/.test(tokens[at]?.word ?? '') && !isCapitalised(tokens[at]);
    // "June rent", "Grant report".
    const isThing = name.next === tokens.length - 1 && !isPlainVerb(following);
    return !isAuxiliary && !isThing && startsTask(tokens, name.next) ? lead : null;
  }

  /** "Remind me to", "add a task for Maya to". A reminder for nobody else is one's own. */
  function readEntry(at: number): Lead<P> | null {
    const entry = matchAt(tokens, at, words.NEW_ENTRY);
    const opening = entry ?? matchAt(tokens, at, words.FOR_MYSELF);
    if (!opening) return null;
    const who = /^t/.test(entry?.groups[0] ?? '') ? null : ({ kind: 'me' } as const);
    return (
      (entry && readRequest(entry.next)) ?? { who, next: skip(tokens, opening.next, words.TO) }
    );
  }

  const start = skip(tokens, 0, words.PREAMBLE);
  return readRequest(start) ?? readEntry(start) ?? readName(start);
}
