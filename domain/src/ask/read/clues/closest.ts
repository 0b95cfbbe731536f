import { maxBy, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { keywordsOf, type Topics } from '../../topics';
import { is, type Term } from '../term';

/** Where a word stands among a title's keywords, give or take its ending. */
export function placeInTitle({ word }: Term, title: string): number {
  return keywordsOf(title).findLastIndex(known => known.slice(0, 4).startsWith(word.slice(0, 3)));
}

const NOUN_ENDING = /(?<=...)(?:s?sion|ment|ance|sis|(?<=er)y|miento)s?$/;

/** "Cert" for "certificate", and "submission" for "submit", which no stemmer joins. */
export function completed(word: Term, topics: Topics): Term {
  if (word.word.length < 4 || topics.find(word.text, 'anywhere').length > 0) return word;
  const root = word.word.replace(NOUN_ENDING, '');
  const fits = (known: string): boolean =>
    root === word.word ? known.length > root.length + 2 : known.length <= root.length + 3;
  const whole = minBy(
    topics.titleWords().filter(known => known.startsWith(root) && fits(known)),
    known => distance(known, word.word),
  );
  return whole ? { ...word, text: whole } : word;
}

/** The most of a question's unknown words that one title has, if they tell which task is meant. */
export function closestWords(terms: Term[], topics: Topics): Term[] {
  const words = terms.filter(term => is(term, 'word'));
  const hits = words.map(({ text }) => new Set(topics.find(text, 'title')));

  // A title opens with a verb that many tasks could have. And "the holiday party" is not "Plan
  // the birthday party", though "the office lease" may be "Renew the lease".
  function tellsAlone(word: Term, id: string): boolean {
    const place = placeInTitle(word, topics.titleOf(id));
    return is(terms[terms.indexOf(word) - 1], 'word') ? place === 1 : place > 0;
  }

  const candidates = [...new Set(hits.flatMap(ids => [...ids]))].flatMap(id => {
    const shared = words.filter((_, at) => hits[at]?.has(id));
    return shared.length > 1 || shared.some(word => tellsAlone(word, id)) ? [shared] : [];
  });
  const best = maxBy(candidates, shared => shared.length) ?? [];
  const isContested = candidates.some(
    shared => shared.length === best.length && shared.some(word => !best.includes(word)),
  );
  return isContested || best.length * 2 < words.length ? [] : best;
}
