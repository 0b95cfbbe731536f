import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { lengthOf } from '../text/length';
import { readNotes } from './readNotes';

const people = ['Inés Carvallo', 'Sam Whitlow', 'Sam Iwasaki'].map(name => ({ id: name, name }));

const read = notes =>
  readNotes(notes, { today: '2027-03-10', locale: 'en-US', myName: 'Ana Weber', people });

test('a draft keeps the sentence that it came from', () => {
  expect(read('Sales are up. Inés will book the café by Friday. Nobody objected.')).toEqual([
    {
      title: 'Book the café',
      owner: { kind: 'person', id: 'Inés Carvallo' },
      due: { day: '2027-03-12', time: null },
      source: 'Inés will book the café by Friday.',
    },
  ]);
});

test.each([
  ['Sam', ['Sam Whitlow', 'Sam Iwasaki']],
  ['Lennart', []],
  ['Inés Duarte', []],
])('it does not guess who %s is', (name, candidateIds) => {
  expect(read(`${name} to fix the gate`)[0].owner).toEqual({ kind: 'unsure', name, candidateIds });
});

test.each([
  ['Windows line ends', notes => notes.replaceAll('\n', '\r\n')],
  ['empty lines between', notes => notes.replaceAll('\n', '\n\n')],
  ['Word’s bullets', notes => notes.replaceAll('- ', '\uf0b7\t')],
  ['no-break spaces', notes => notes.replaceAll(' ', '\u00a0')],
  ['separate accents', notes => notes.normalize('NFD')],
  ['a reply’s quote marks', notes => notes.replace(/^/gm, '> ')],
])('%s change nothing', (_, retype) => {
  const notes =
    'Action items\n- Inés to book the café by March 19\n- [x] pay the deposit\n- banners';
  expect(read(notes)).toHaveLength(2);
  expect(read(retype(notes))).toEqual(read(notes));
});

test('a list needs no bullets or heading', () => {
  const titles = read('buy milk\ncall the dentist\nbudget review\nInés take out the bins').map(
    ({ title }) => title,
  );
  expect(titles).toEqual(['Buy milk', 'Call the dentist', 'Take out the bins']);
});

test('a mail’s closing words are no task', () => {
  expect(
    read(
      'Inés will book the café.\nLet me know\nSee you there\nHave a good weekend\nTalk soon\nAna',
    ),
  ).toHaveLength(1);
});

test('a spreadsheet cell may hold a line break', () => {
  expect(read('Task\tOwner\tDue\n"Book the café\nand the band"\tInés\t3/19')).toMatchObject([
    { title: 'Book the café and the band', due: { day: '2027-03-19' } },
  ]);
});

test('a title is shortened to what a task can hold', () => {
  const [{ title }] = read(`Inés to send ${'the very long deck '.repeat(20)}`);
  expect(lengthOf(title)).toBeLessThanOrEqual(LIMITS.title);
  expect(title).toMatch(/^Send the .*…$/);
});
