import { LIMITS } from '../limits';
import { clip } from '../text/length';
import type { Named } from '../words/findPeople';
import { wordSet } from '../words/phrases';
import { isCapitalised, type Token } from '../words/tokens';
import { isEnglishVerb, isTaskVerb } from '../words/verbs';
import { whoAt, type Who } from '../words/who';
import type { NotesContext, Owner } from './draft';
import { NOT_NAMES, NOUN_ENDING } from './ownerWords';

const MAX_NAME_WORDS = 3;
const SHORT_VERBS = wordSet(
  'abrir bajar crear dar dejar fijar hacer ir lavar leer medir mirar pagar pasar pedir poner regar sacar subir traer usar ver',
);

export interface NameInNotes {
  owner: Owner;
  next: number;
}

export function stranger(name: string): Owner {
  return { kind: 'unsure', name: clip(name, LIMITS.name), candidateIds: [] };
}

function ownerOf(who: Who<Named>, name: string): Owner {
  if (who.kind === 'several') {
    return { kind: 'unsure', name, candidateIds: who.candidates.map(({ id }) => id) };
  }
  return who.kind === 'me' ? who : { kind: 'person', id: who.person.id };
}

function written(tokens: readonly Token[]): string {
  return tokens.flatMap(({ text }) => (text === '@' ? [] : text)).join(' ');
}

function couldBeSurname(word: string): boolean {
  return (
    /^\p{L}[\p{L}'-]+$/u.test(word) &&
    !/'(?:ll|d|m|re|ve|t)$/.test(word) &&
    !NOT_NAMES.has(word) &&
    !isEnglishVerb(word)
  );
}

export function couldBeFirstName(word: string): boolean {
  // Short names end like Spanish verbs: Oskar, Samir.
  const isVerb = isTaskVerb(word) && (word.length > 5 || SHORT_VERBS.has(word));
  return couldBeSurname(word) && !isVerb && !NOUN_ENDING.test(word);
}

function isNamePart(token: Token | undefined, couldBe: (word: string) => boolean): boolean {
  return (
    token !== undefined && isCapitalised(token) && /\p{Ll}/u.test(token.text) && couldBe(token.word)
  );
}

/** Someone whom the user doesn't know. An @ or a title before the words vouches for them. */
export function strangerAt(
  tokens: readonly Token[],
  at: number,
  isTitled: boolean,
): NameInNotes | null {
  const isMention =
    tokens[at]?.word === '@' && couldBeSurname(tokens[at + 1]?.word.replace(/[\d._]/g, '') ?? '');
  if (!isMention && !isNamePart(tokens[at], isTitled ? couldBeSurname : couldBeFirstName))
    return null;

  let next = at + (isMention ? 2 : 1);
  while (next - at < MAX_NAME_WORDS && isNamePart(tokens[next], couldBeSurname)) next++;
  return { owner: stranger(written(tokens.slice(at, next))), next };
}

export function knownAt(
  tokens: readonly Token[],
  at: number,
  context: NotesContext,
): NameInNotes | null {
  const match = whoAt(tokens, at, context);
  if (!match) return null;
  const next = match.possessive ? match.next - 1 : match.next;
  // "Maya Lindt" is not the Maya Chen whom the user knows.
  const hasOtherSurname =
    next === at + 1 && isCapitalised(tokens[at]) && isNamePart(tokens[next], couldBeFirstName);
  return hasOtherSurname
    ? null
    : { owner: ownerOf(match.who, written(tokens.slice(at, next))), next };
}
