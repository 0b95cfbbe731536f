import { findDates } from '../../words/dates/findDates';
import { findPeople, nameAt, type Named, type NameMatch } from '../../words/findPeople';
import { nameWords } from '../../words/nameIndex';
import { isCapitalised, overlaps, spanOf, tokenize, type Token } from '../../words/tokens';
import type { Asker } from '../asker';
import type { Topics } from '../topics';
import { ageAt } from './age';
import { phraseAt, type Lexicon } from './lexicon';
import type { Sense } from './senses';
import { is, PREPOSITIONS, STATES, type Term } from './term';

interface Match extends Pick<Term, 'named' | 'isPossessive' | 'dates'> {
  senses: Sense[];
  next: number;
}

/** What stands on each side of a name. */
interface Place {
  token: Token;
  before: Term | undefined;
  after: Sense | undefined;
  /** The sense that the name has as an ordinary word. */
  otherwise: Sense | undefined;
}

const BEFORE_A_NAME: Sense[] = [
  ...PREPOSITIONS,
  ...([
    'do',
    'be',
    'past',
    'hold',
    'not',
    'except',
    'and',
    'or',
    'instead',
    'only',
    'whether',
  ] as const),
  ...(['give', 'await', 'owe', 'quiet', 'chased'] as const),
];

const AFTER_A_NAME: Sense[] = [...STATES, 'and', 'or', 'task', 'pause', 'owe', 'say', 'handle'];

/** Tells "what does Will have" from "what will be due", and Bill from the water bill. */
function isPerson(name: NameMatch<Named>, place: Place, nextWord: string): boolean {
  const { token, before, after, otherwise } = place;
  if (name.possessive || name.end > token.end || !(name.everyday || otherwise)) return true;
  if (is(before, 'the', 'my')) return false;
  if (before && !is(before, 'pause') && isCapitalised(token) && /\p{Ll}/u.test(token.text))
    return true;
  if (!name.people.some(person => nameWords(person.name)[0] === token.word))
    return !before && !after;
  if (!otherwise) return !is(before, 'word');
  if (is(before, ...BEFORE_A_NAME) || /^(?:is|has|had|hasn'?t|needs|wants)$|ed$/.test(nextWord))
    return true;
  return !after || (AFTER_A_NAME.includes(after) && !is(before, 'what', 'who', 'task'));
}

/** Part of a group's name, or a name such as "Work", needs a sign that the group is meant. */
function isGroup(name: NameMatch<Named>, place: Place, words: string, topics: Topics): boolean {
  const { before, after, otherwise } = place;
  if (after === 'team' || is(before, 'team')) return true;
  const isLabel = after === 'task' || after === 'thing' || after === 'list' || after === 'those';
  if (otherwise && name.end === place.token.end)
    return (
      ['thing', 'soft', 'kids', 'team', 'task'].includes(otherwise) &&
      (isLabel || is(before, 'on', 'for', 'except'))
    );
  const isWhole = name.people.some(
    group => nameWords(group.name).length <= nameWords(words).length,
  );
  return isWhole || isLabel || (after !== 'word' && topics.find(words, 'title').length === 0);
}

/** Gives every stretch of a question its sense: a date, a name, a phrase of the table, or none. */
export function readTerms(text: string, asker: Asker, lexicon: Lexicon, topics: Topics): Term[] {
  const tokens = tokenize(text);
  const everyone = [asker.me, ...asker.people];
  // A group may be called "Year-End Audit".
  const groups = findPeople(text, asker.groups);
  const ahead = findDates(text, asker).filter(
    date => !groups.some(group => overlaps(group, date) && group.end > date.end),
  );
  const behind = findDates(text, { ...asker, direction: 'past' });
  const terms: Term[] = [];

  function tokenFrom(offset: number): number {
    const at = tokens.findIndex(({ start }) => start >= offset);
    return at < 0 ? tokens.length : at;
  }

  function dateAt({ start }: Token): Match | null {
    const future = ahead.find(date => date.start <= start && start < date.end);
    if (!future) return null;
    const past = behind.find(date => date.end === future.end) ?? future;
    return { senses: ['date'], next: tokenFrom(future.end), dates: { future, past } };
  }

  function wordAt(at: number, { word, start }: Token): Match {
    const date = ahead.find(phrase => phrase.start > start);
    // A phrase may take a date's preposition, as in "waiting on Friday", but no more of it.
    const opening = date ? tokenFrom(date.start) : tokens.length;
    const isLed = /^(?:on|for|de|del)$/.test(tokens[opening]?.word ?? '');
    const phrase = phraseAt(tokens, at, opening + Number(isLed), lexicon);
    // "Give me" asks to be shown, except in "what did Ben give me".
    const hasSubject = word === 'give' && is(terms.at(-1), 'person', 'them', 'others', 'anyone');
    if (phrase) return hasSubject ? { senses: ['give'], next: at + 1 } : phrase;
    if (/[\p{L}\p{N}]/u.test(word)) return { senses: ['word'], next: at + 1 };
    return { senses: [/[,;:.?!¿—–-]/.test(word) ? 'pause' : 'filler'], next: at + 1 };
  }

  function namedAt(at: number, token: Token, word: Match): Match | null {
    const placeOf = ({ next }: NameMatch<Named>): Place => ({
      token,
      before: terms.findLast(term => !is(term, 'filler')),
      after: tokens[next] && wordAt(next, tokens[next]).senses[0],
      otherwise: word.senses.find(sense => sense !== 'word'),
    });
    const person = nameAt(tokens, at, everyone);
    const group = nameAt(tokens, at, asker.groups);
    if (group && group.next >= Math.max(word.next, (person?.next ?? 0) + 1)) {
      if (isGroup(group, placeOf(group), text.slice(group.start, group.end), topics))
        return { senses: ['group'], next: group.next, named: group.people };
    }
    if (!person || person.next < word.next) return null;
    const { next, people: named, possessive: isPossessive } = person;
    return isPerson(person, placeOf(person), tokens[next]?.word ?? '')
      ? { senses: ['person'], next, named, isPossessive }
      : null;
  }

  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const word = wordAt(at, token);
    const { senses, next, ...found }: Match =
      dateAt(token) ?? ageAt(tokens, at) ?? namedAt(at, token, word) ?? word;
    const span = spanOf(tokens, at, next);
    const words = tokens.slice(at, next).map(part => part.word);
    const written = { ...span, text: text.slice(span.start, span.end), word: words.join(' ') };
    terms.push(...senses.map(sense => ({ ...written, ...found, sense })));
    at = next;
  }
  return terms;
}
