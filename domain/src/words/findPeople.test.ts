import { expect, test } from 'vitest';
import { findPeople, peopleNamed } from './findPeople';

const people = [
  'Inés Carvallo',
  'Daniel Okoro',
  'Daniel Fenwick',
  'Will Tarbet',
  'Dr. Anna van Dijk',
  '🌻 Maya Chen',
  'Maya’s mum',
].map(name => ({ id: name, name }));

test.each([
  ['INES', ['Inés Carvallo']],
  ['Ine\u0301s', ['Inés Carvallo']],
  ['okoro', ['Daniel Okoro']],
  ['Daniel', ['Daniel Okoro', 'Daniel Fenwick']],
  ['daniel fenwick', ['Daniel Fenwick']],
  ['Daniel F.', ['Daniel Fenwick']],
  ['@dokoro', ['Daniel Okoro']],
  ['van Dijk', ['Dr. Anna van Dijk']],
  ['Maya', ['🌻 Maya Chen']],
  ["maya's mum", ['Maya’s mum']],
  ['van', []],
  ['Dan', []],
])('"%s" names %j', (text, names) => {
  expect(peopleNamed(text, people).map(({ name }) => name)).toEqual(names);
  expect(findPeople(text, people).flatMap(match => match.people)).toEqual(
    peopleNamed(text, people),
  );
});

test('a match says how the name was used', () => {
  const text = 'will @Maya see Inés’s tasks';
  const uses = findPeople(text, people).map(match => ({
    ...match,
    words: text.slice(match.start, match.end),
  }));
  expect(uses).toMatchObject([
    { words: 'will', everyday: true, mentioned: false },
    { words: '@Maya', everyday: false, mentioned: true },
    { words: 'Inés’s', possessive: true },
  ]);
});
