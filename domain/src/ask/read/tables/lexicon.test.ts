import { groupBy, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { languageOfQuestion, phrasesOf } from './lexicon';

it.each(['en', 'es'])('gives no phrase two meanings in %s', language => {
  const meanings = Object.values(groupBy(phrasesOf(language), ([phrase]) => phrase));
  const clashes = meanings.map(entries => uniq(entries.map(String))).filter(all => all.length > 1);
  expect(clashes).toEqual([]);
});

it.each([
  ['¿Qué tiene Noor pendiente?', 'en-US', 'es'],
  ['what is overdue', 'es-MX', 'en'],
  ['Noor', 'es-MX', 'es'],
  ['where are we on la casa de papel', 'en-GB', 'en'],
])('reads "%s" from a %s device as %s', (question, locale, language) => {
  expect(languageOfQuestion(question, locale)).toBe(language);
});
