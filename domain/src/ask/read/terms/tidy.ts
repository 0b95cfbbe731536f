import { fold } from '../../../text/fold';
import { findDates } from '../../../words/dates/findDates';
import { findPeople } from '../../../words/findPeople';
import { nameWords } from '../../../words/nameIndex';
import { overlaps, tokenize, type Token } from '../../../words/tokens';
import { isTaskVerb } from '../../../words/verbs';
import type { Topics } from '../../topics';
import type { Setting } from '../reading';
import { lexiconOf, plain } from '../tables/lexicon';
import type { Sense } from '../tables/senses';
import { respell, restoreLetter } from './spelling';

/** The date reader mends the longer ones itself. */
const DATE_WORDS =
  `today yesterday monday friday sunday march april june july ayer week month weekend manana semana pasada proxima viene lunes martes
  miercoles jueves viernes sabado domingo`.split(/\s+/);

/** So common that three of their four letters are enough. */
const SHORT_WORDS = `what when have does this that next last most late list with will dont over been
  done week from hace`.split(/\s+/);

const CLIPPED_PERIOD = /\bthis (week|month) (?:or|and) (?:next|last)\b(?! week| month| \w+day)/gi;

const HESITATION =
  /,? ?(?<![\p{L}\d'’-]|\d )(?:[uU]+[mh]+|e+[hm]+|erm?|[hH]?mm+|hm)(?![\p{L}'’-])[,.…]*|, (?:like|you know|o sea|este),/gu;

/** Speech puts these anywhere, even inside a phrase: "next, uh, week". */
export function withoutHesitations(text: string): string {
  return text.replace(HESITATION, '').trim();
}

/** "Road map" for a title's "roadmap". */
function withCompounds(text: string, topics: Topics): string {
  return text.replace(/(\p{L}{2,}) (?=(\p{L}+))/gu, (spaced, first: string, second: string) => {
    const isCompound = topics.titleWords().includes(fold(first + second));
    return isCompound && topics.find(spaced + second, 'title').length === 0 ? first : spaced;
  });
}

/** The question with its typos mended and its stammers gone. */
export function tidyQuestion(typed: string, { asker, language }: Setting, topics: Topics): string {
  const lexicon = lexiconOf(language);
  const inFull = typed.replace(/\bnon-/gi, 'non ').replace(CLIPPED_PERIOD, '$& $1');
  const text = withCompounds(inFull, topics);
  const dates = findDates(text, asker);
  const names = [...asker.people, ...asker.groups].flatMap(({ name }) => nameWords(name));
  const isInTasks = (word: string): boolean => topics.find(word, 'anywhere').length > 0;
  const senseOf = (token: Token | undefined): Sense =>
    lexicon.senses.get(token?.word ?? '')?.[0] ?? 'word';

  /** "Priyas list", but not "pay the bills". */
  function lacksApostrophe(word: string, before: Token | undefined): boolean {
    const [name] = word.endsWith('s') ? findPeople(word.slice(0, -1), asker.people) : [];
    return (
      name !== undefined &&
      !(name.everyday && before && ['the', 'my', 'word', 'due'].includes(senseOf(before)))
    );
  }

  function mend(token: Token, before: Token | undefined): string {
    const word = plain(token.word);
    if (!/\p{L}/u.test(word) || dates.some(date => overlaps(date, token))) return token.text;
    if (word === before?.word && word !== 'do') return '';
    if (lexicon.words.has(word) || names.includes(token.word) || DATE_WORDS.includes(word))
      return token.text;
    if (lacksApostrophe(word, before)) return `${word.slice(0, -1)}'s`;
    if (isInTasks(word)) return token.text;
    // Any word with a Spanish verb's ending passes for one, so that alone proves nothing.
    if (isTaskVerb(word) && !/[ai]r$/.test(word)) return token.text;

    const joined = word.replaceAll(' ', '');
    if (joined !== word) return isInTasks(joined) ? joined : token.text;
    // After an article stands a noun, which may well be one that nothing here knows.
    const isNoun = senseOf(before) === 'the' && word.length < 6;
    const meant =
      respell(word, [...names, ...SHORT_WORDS, ...(isNoun ? [] : lexicon.words), ...DATE_WORDS]) ??
      respell(word, topics.words()) ??
      restoreLetter(word, [...SHORT_WORDS, ...(isNoun ? [] : names)]);
    // Another form of a known word is no slip.
    const isInflected = word === `${meant}s` || meant === `${word}d`;
    return meant && !isInflected ? meant : token.text;
  }

  return tokenize(text)
    .map((token, at, tokens) => {
      const before = tokens[at - 1];
      return text.slice(before?.end ?? 0, token.start) + mend(token, before);
    })
    .join('');
}
