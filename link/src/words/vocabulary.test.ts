import { LANGUAGES } from '@overto/domain/text/language';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ENGLISH, loadVocabulary } from './vocabulary';

const blanksOf = ({ words }) => mapValues(words, text => text.match(/\{\w+\}/g)?.sort());

test.each(LANGUAGES)('%s loads, with the same blanks to fill as English', async language => {
  const vocabulary = await loadVocabulary(language);
  expect(vocabulary.language).toBe(language);
  expect(blanksOf(vocabulary)).toEqual(blanksOf(ENGLISH));
});
