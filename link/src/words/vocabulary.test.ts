import { LANGUAGES } from '@overto/domain/text/language';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ENGLISH } from './vocabulary';

const FILES = import.meta.glob('./*.json', { import: 'default', eager: true });
const blanksOf = words => mapValues(words, text => text.match(/\{\w+\}/g)?.sort() ?? []);

test.each(LANGUAGES)('%s has every phrase, with the same blanks to fill as English', language => {
  expect(blanksOf(FILES[`./${language}.json`])).toEqual(blanksOf(ENGLISH.words));
});
