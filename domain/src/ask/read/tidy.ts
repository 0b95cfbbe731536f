import { findDates } from '../../words/dates/findDates';
import { nameWords } from '../../words/nameIndex';
import { overlaps, tokenize, type Token } from '../../words/tokens';
import { isTaskVerb } from '../../words/verbs';
import type { Asker } from '../asker';
import type { Topics } from '../topics';
import { plain, type Lexicon } from './lexicon';
import { respell } from './spelling';

const DATE_WORDS = `yesterday week month weekend manana semana pasada proxima viene lunes martes
  miercoles jueves viernes sabado domingo`.split(/\s+/);

/** The question with its typos mended and its stammers gone. */
export function tidyQuestion(text: string, asker: Asker, lexicon: Lexicon, topics: Topics): string {
  const dates = findDates(text, asker);
  const names = [...asker.people, ...asker.groups].flatMap(({ name }) => nameWords(name));
  const isInTasks = (word: string): boolean => topics.find(word, 'anywhere').length > 0;

  function mend(token: Token, before: Token | undefined): string {
    const word = plain(token.word);
    if (!/\p{L}/u.test(word) || dates.some(date => overlaps(date, token))) return token.text;
    if (word === before?.word && word !== 'do') return '';
    if (lexicon.words.has(word) || names.includes(token.word) || DATE_WORDS.includes(word))
      return token.text;
    if (names.includes(word.replace(/s$/, '')) && !topics.titleWords().includes(word))
      return `${word.slice(0, -1)}'s`;
    if (isInTasks(word) || isTaskVerb(word)) return token.text;

    const joined = word.replaceAll(' ', '');
    if (joined !== word) return isInTasks(joined) ? joined : token.text;
    // After an article stands a noun, which may well be one that nothing here knows.
    const isNoun = lexicon.senses.get(before?.word ?? '')?.[0] === 'the' && word.length < 5;
    const known = [...names, ...(isNoun ? [] : lexicon.words), ...DATE_WORDS];
    return respell(word, [...known, ...topics.titleWords()]) ?? token.text;
  }

  return tokenize(text)
    .map((token, at, tokens) => {
      const before = tokens[at - 1];
      return text.slice(before?.end ?? 0, token.start) + mend(token, before);
    })
    .join('');
}
