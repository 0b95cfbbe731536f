import { fold } from '../../../text/fold';
import { findDates } from '../../../words/dates/findDates';
import { findPeople, nameAt, type Named, type NameMatch } from '../../../words/findPeople';
import { overlaps, spanOf, tokenize, type Token } from '../../../words/tokens';
import type { Topics } from '../../topics';
import type { Setting } from '../reading';
import { lexiconOf, phraseAt, type Lexicon } from '../tables/lexicon';
import { QUESTION_WORDS, STATES } from '../tables/senses';
import { is, type Match, type Term } from '../term';
import { ageAt } from './age';
import { isGroup, isPerson, type Place } from './names';

/** Tells the date reader, by a comma in place of the space, that no noun follows "the 15th". */
function withDatesEnded(text: string, { senses }: Lexicon): string {
  return text.replace(
    /(?<=\d(?:st|nd|rd|th)?) (?=(\p{L}+)( \p{L}+)?)/giu,
    (space, word: string, next = '') => {
      const [sense = 'word'] = senses.get(fold(word + next)) ?? senses.get(fold(word)) ?? [];
      return is({ sense }, 'except', 'not', 'only', ...STATES, ...QUESTION_WORDS) ? ',' : space;
    },
  );
}

/** Gives every stretch of a question its sense: a date, a name, a phrase of the table, or none. */
export function readTerms(text: string, { asker, language }: Setting, topics: Topics): Term[] {
  const lexicon = lexiconOf(language);
  const tokens = tokenize(text);
  const everyone = [asker.me, ...asker.people];
  // A group may be called "Year-End Audit".
  const groups = findPeople(text, asker.groups);
  const dated = withDatesEnded(text, lexicon);
  const ahead = findDates(dated, asker).filter(
    date => !groups.some(group => overlaps(group, date) && group.end > date.end),
  );
  const behind = findDates(dated, { ...asker, direction: 'past' });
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
    if (word === 'no' && tokens[at + 1]?.word === ',') return { senses: ['rather'], next: at + 2 };
    if (phrase) return hasSubject ? { senses: ['give'], next: at + 1 } : phrase;
    if (/[\p{L}\p{N}]/u.test(word)) return { senses: ['word'], next: at + 1 };
    return { senses: [/[,;:.?!¿—–-]/.test(word) ? 'pause' : 'filler'], next: at + 1 };
  }

  function namedAt(at: number, token: Token, word: Match): Match | null {
    function placeOf(name: NameMatch<Named>): Place {
      const after = tokens[name.next];
      return {
        name,
        token,
        before: terms.findLast(term => !is(term, 'filler', 'rather', 'all')),
        after: after && { word: after.word, sense: wordAt(name.next, after).senses[0] ?? 'word' },
        otherwise: word.senses.find(sense => sense !== 'word'),
      };
    }

    const person = nameAt(tokens, at, everyone);
    const group = nameAt(tokens, at, asker.groups);
    if (group && group.next >= Math.max(word.next, (person?.next ?? 0) + 1)) {
      if (isGroup(placeOf(group), text.slice(group.start, group.end), topics))
        return { senses: ['group'], next: group.next, named: group.people };
    }
    if (!person || person.next < word.next) return null;
    const { next, people: named, possessive: isPossessive } = person;
    return isPerson(placeOf(person)) ? { senses: ['person'], next, named, isPossessive } : null;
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
