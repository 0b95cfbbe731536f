import { flattenObject } from 'es-toolkit';
import { expect, test } from 'vitest';
import { en } from './en/catalogue';
import { es } from './es/catalogue';
import { createI18n, speak } from './i18n';
import { createWords } from './words';

const MONDAY = new Date('2027-01-11T09:00').getTime();
const DAYS = ['2027-01-08', '2027-01-10', '2027-01-12', '2027-01-15', '2027-01-18', '2028-01-15'];

test('a weekday alone always means the next one', async () => {
  const i18n = createI18n();
  expect(DAYS.map(createWords(i18n, 'en', { region: 'US' }, MONDAY).day)).toEqual([
    'Fri, Jan 8',
    'yesterday',
    'tomorrow',
    'Friday',
    'Mon, Jan 18',
    'Jan 15, 2028',
  ]);
  await speak(i18n, 'es');
  expect(DAYS.slice(1, 4).map(createWords(i18n, 'es', { region: 'ES' }, MONDAY).day)).toEqual([
    'ayer',
    'mañana',
    'el viernes',
  ]);
});

test('a time set in another zone says which', () => {
  const { due } = createWords(
    createI18n(),
    'en',
    { region: 'US', timeZone: 'America/Los_Angeles' },
    MONDAY,
  );
  const atFive = zone => due({ day: '2027-01-15', time: '17:00', zone }).replace(/\s/g, ' ');
  expect(['America/New_York', 'America/Tijuana'].map(atFive)).toEqual([
    'Friday at 5:00 PM EST',
    'Friday at 5:00 PM',
  ]);
});

test('every Spanish string has the blanks of its English one', () => {
  const blanksOf = catalogue =>
    Object.entries(flattenObject(catalogue))
      .map(([key, text]) => `${key} ${[...new Set(String(text).match(/{{(?!count)\w+/g))].sort()}`)
      .sort();
  expect(blanksOf(es)).toEqual(blanksOf(en));
});
