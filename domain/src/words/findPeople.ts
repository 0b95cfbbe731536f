import { LONGEST_NAME, nameIndex, nameWords, type Named } from './nameIndex';
import { wordSet } from './phrases';
import { spanOf, tokenize, type Span, type Token } from './tokens';

export type { Named };

export interface NameMatch<P extends Named> extends Span {
  /** More than one when they share the name. */
  people: P[];
  /** "Maya's". The span includes the ending. */
  possessive: boolean;
  /** "@Maya". The span includes the sign. */
  mentioned: boolean;
  /** A lone name that is an ordinary word too, so only its place in the sentence can tell. */
  everyday: boolean;
  /** The index of the first token after it. */
  next: number;
}

const EVERYDAY_WORDS = wordSet(`
  will may mark bill pat sue rob chase grant drew hope faith joy grace dawn april june august summer
  autumn rose lily ivy holly daisy olive ginger basil sage penny ruby amber art ray don dot frank
  jack chuck chip cliff dean earl guy max miles nick norm page rich sandy skip wade ward hunter mason
  cook baker price brown green white black gray young long little wood stone hill park field hall
  bell book call day west north case post close file plan paint water check love best new do an so
  he sun tan home work office school team doctor dentist plumber
  rosa luz sol paz mar cruz pilar blanca clara alba abril julio domingo marco marca lucia salvador
  mercedes dolores flores campos torres calle mesa casa
`);

/** In "get Maya a card", the article is no initial, unless it tells two Mayas apart. */
const LOOKS_LIKE_INITIAL = /^[aeoyI]$/;

/** The longest known name that starts at a token. */
export function nameAt<P extends Named>(
  tokens: readonly Token[],
  at: number,
  people: readonly P[],
): NameMatch<P> | null {
  const index = nameIndex(people);
  const mentioned = tokens[at]?.word === '@';
  const first = mentioned ? at + 1 : at;
  let key = tokens[first]?.word ?? '';
  let found = index.get(key) ?? (mentioned ? index.get(`@${key}`) : undefined);
  if (!found) return null;

  let end = first + 1;
  for (const [offset, { word, text }] of tokens.slice(end, first + LONGEST_NAME).entries()) {
    // The stop in "Dr. Lee" is no part of the name's key.
    if (word === '.' && found.length === 0) continue;
    key += ` ${word}`;
    const longer = index.get(key);
    if (longer?.length && !(found.length === 1 && LOOKS_LIKE_INITIAL.test(text)))
      [found, end] = [longer, first + offset + 2];
  }
  if (found.length === 0) return null;

  const possessive = tokens[end]?.word === "'s";
  const next = possessive ? end + 1 : end;
  const everyday = end === at + 1 && EVERYDAY_WORDS.has(tokens[at]?.word ?? '');
  return { people: found, possessive, mentioned, everyday, next, ...spanOf(tokens, at, next) };
}

/** Every known name in a text, whatever its case and accents. */
export function findPeople<P extends Named>(text: string, people: readonly P[]): NameMatch<P>[] {
  const tokens = tokenize(text);
  const found: NameMatch<P>[] = [];
  for (let at = 0; at < tokens.length;) {
    const match = nameAt(tokens, at, people);
    if (match) found.push(match);
    at = match?.next ?? at + 1;
  }
  return found;
}

/** Everyone whom a name could mean, when all of it is a name. */
export function peopleNamed<P extends Named>(name: string, people: readonly P[]): P[] {
  const index = nameIndex(people);
  const key = nameWords(name).join(' ');
  return index.get(key) ?? index.get(key.replace(/ 's$/, '')) ?? index.get(`@${key}`) ?? [];
}
