import { groupBy } from 'es-toolkit';
import { LIMITS } from '../limits';
import { clip } from '../text/length';
import type { Named } from '../words/findPeople';
import { nameWords } from '../words/nameIndex';
import { matchAt, phrase } from '../words/phrases';
import { isCapitalised, tokenize, type Token } from '../words/tokens';
import { isTaskVerb } from '../words/verbs';
import { whoAt, type Who } from '../words/who';
import type { NotesContext, Owner } from './draft';
import { EVERYONE, HONORIFIC, NOT_NAMES, NOUN_ENDING } from './noteWords';

export interface OwnerMatch {
  /** Null for "the team" and "TBD". */
  owner: Owner | null;
  /** What shows that these words mean a person. Capitals alone are weak evidence. */
  evidence: 'known' | 'pronoun' | 'capitals' | 'group';
  next: number;
}

/** Finds the people in one set of notes. */
export interface Owners {
  at(tokens: readonly Token[], index: number): OwnerMatch | null;
  /** When the whole text is a name, or a list of names, of which the first counts. */
  named(text: string): OwnerMatch | null;
  /** For words that are known to name the owner, however little they look like a name. */
  called(name: string): Owner | null;
}

const MYSELF = phrase('(?:@ )?(?:i|me|myself|yo)');
const JOINS_NAMES = phrase('and|y|e|[&+/,]');
const MAX_NAME_WORDS = 3;

function ownerOf(who: Who<Named>, name: string): Owner {
  if (who.kind === 'several') {
    return { kind: 'unsure', name, candidateIds: who.candidates.map(({ id }) => id) };
  }
  return who.kind === 'me' ? who : { kind: 'person', id: who.person.id };
}

function stranger(name: string): Owner {
  return { kind: 'unsure', name: clip(name, LIMITS.name), candidateIds: [] };
}

function written(tokens: readonly Token[]): string {
  return tokens.flatMap(({ text }) => (text === '@' ? [] : text)).join(' ');
}

function looksLikeName(token: Token | undefined, isFirst: boolean): boolean {
  if (!token || !/^\p{Lu}['’]?\p{Lu}?\p{Ll}[\p{L}-]*$/u.test(token.text)) return false;
  const { word } = token;
  return !NOT_NAMES.has(word) && !isTaskVerb(word) && !(isFirst && NOUN_ENDING.test(word));
}

function strangerAt(tokens: readonly Token[], at: number, isTitled: boolean): OwnerMatch | null {
  const isMention = tokens[at]?.word === '@' && /^\p{L}/u.test(tokens[at + 1]?.word ?? '');
  let next = isMention ? at + 2 : at;
  while (next - at < MAX_NAME_WORDS && looksLikeName(tokens[next], next === at && !isTitled))
    next++;
  if (next === at) return null;
  const owner = stranger(written(tokens.slice(at, next)));
  return { owner, evidence: isMention || isTitled ? 'known' : 'capitals', next };
}

function knownAt(tokens: readonly Token[], at: number, context: NotesContext): OwnerMatch | null {
  const match = whoAt(tokens, at, context);
  if (!match) return null;
  const next = match.possessive ? match.next - 1 : match.next;
  // "Maya Lindt" is not the Maya Chen whom the user knows.
  const surname = next === at + 1 && isCapitalised(tokens[at]) && looksLikeName(tokens[next], true);
  return surname
    ? null
    : { owner: ownerOf(match.who, written(tokens.slice(at, next))), evidence: 'known', next };
}

/** Minutes call people by their initials, or by a role given beside a name: "Ann Lee (Clerk)". */
function aliasesIn(notes: string, context: NotesContext): Map<string, Owner | null> {
  const names = [context.myName, ...context.people.map(({ name }) => name)];
  const byInitials = groupBy(names, name =>
    nameWords(name)
      .map(word => word.charAt(0).toUpperCase())
      .join(''),
  );
  const pairs = [
    ...Object.entries(byInitials).flatMap(([initials, [name, other]]) =>
      other || initials.length < 2 ? [] : [[name, initials]],
    ),
    ...Array.from(
      notes.matchAll(/((?:\p{Lu}[\p{L}'’-]{1,30} ){1,2})\((\p{Lu}\p{L}{1,20})\)/gu),
      match => match.slice(1),
    ),
  ];
  return new Map(
    pairs.map(([name = '', alias = '']) => [
      alias,
      knownAt(tokenize(name), 0, context)?.owner ?? null,
    ]),
  );
}

export function ownersIn(notes: string, context: NotesContext): Owners {
  const aliases = aliasesIn(notes, context);

  function oneAt(tokens: readonly Token[], index: number): OwnerMatch | null {
    const myself = matchAt(tokens, index, MYSELF);
    if (myself) return { owner: { kind: 'me' }, evidence: 'pronoun', next: myself.next };
    const group = matchAt(tokens, index, EVERYONE);
    if (group) return { owner: null, evidence: 'group', next: group.next };

    const roleAt = tokens[index]?.word === 'the' ? index + 1 : index;
    const alias = aliases.get(tokens[roleAt]?.text ?? '');
    const nameAt = matchAt(tokens, index, HONORIFIC)?.next ?? index;
    return (
      knownAt(tokens, nameAt, context) ??
      (alias
        ? { owner: alias, evidence: 'known', next: roleAt + 1 }
        : strangerAt(tokens, nameAt, nameAt > index))
    );
  }

  /** A task has one assignee, so "Ann and Bo" gives it to Ann. */
  function at(tokens: readonly Token[], index: number): OwnerMatch | null {
    const first = oneAt(tokens, index);
    const joint =
      first && tokens[first.next]?.word !== ',' && matchAt(tokens, first.next, JOINS_NAMES);
    const second = joint ? oneAt(tokens, joint.next) : null;
    return first && second ? { ...first, next: second.next } : first;
  }

  function named(text: string): OwnerMatch | null {
    const tokens = tokenize(text.replace(/ \([^()]*\)$/, ''));
    const match = at(tokens, 0);
    const rest = match && matchAt(tokens, match.next, JOINS_NAMES);
    const next = rest ? at(tokens, rest.next)?.next : match?.next;
    return next === tokens.length || (next === tokens.length - 1 && text.endsWith('.'))
      ? match
      : null;
  }

  function called(name: string): Owner | null {
    const match = named(name);
    if (match) return match.owner;
    return /\p{L}/u.test(name) ? stranger(name) : null;
  }

  return { at, named, called };
}
