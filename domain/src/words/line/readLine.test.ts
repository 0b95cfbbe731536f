import { expect, test } from 'vitest';
import { readLine } from './readLine';

const people = ['Marta Quiroga', 'Sam Whitlow', 'Sam Iwasaki', 'Ana Ruiz'].map(name => ({
  id: name,
  name,
}));
const [marta, samW, samI, anaRuiz] = people;

const read = (text, leave) =>
  readLine(text, { today: '2027-01-11', locale: 'en-US', people, myName: 'Ana Weber', leave });

test('it gives the title, the person and the date, with the words that it took', () => {
  expect(read('ask marta to send the deck by fri 5pm')).toEqual({
    title: 'Send the deck',
    who: { kind: 'person', person: marta, words: 'ask marta to' },
    due: { day: '2027-01-15', time: '17:00', words: 'by fri 5pm' },
  });
});

test('a floor is not a date', () => {
  expect(read('Ask Marta to decorate the 3rd floor')).toMatchObject({
    title: 'Decorate the 3rd floor',
    who: { person: marta },
    due: null,
  });
});

test.each(['by Friday the 13th', 'by Fri, Jan 23', 'not before Friday'])(
  '"%s" gives no date',
  when => {
    expect(read(`send the deck ${when}`).due).toBeNull();
  },
);

test.each([
  'Marta send the deck by Thursday, no wait, Friday',
  'Marta send the deck by thursday actually make that friday',
  'Sam, I mean Marta, send the deck fri',
])('"%s" is read as it was corrected', line => {
  expect(read(line)).toMatchObject({
    title: 'Send the deck',
    who: { person: marta },
    due: { day: '2027-01-15' },
  });
});

test.each(['Don’t deploy until Friday', 'Marta is away Friday so move the standup'])(
  '"%s" sets no deadline, and keeps its day',
  title => {
    expect(read(title)).toEqual({ title, who: null, due: null });
  },
);

test('"don’t forget" forbids nothing', () => {
  expect(read('don’t forget to pay before Friday').due).toMatchObject({ day: '2027-01-15' });
});

test('either part can be left in the title', () => {
  const line = 'Marta send the deck fri';
  expect(read(line, { who: true })).toMatchObject({ title: 'Marta send the deck', who: null });
  expect(read(line, { due: true })).toMatchObject({ title: 'Send the deck fri', due: null });
});

test('a shared name offers everyone who has it, and picks nobody', () => {
  expect(read('Sam: fix the gate').who).toMatchObject({
    kind: 'several',
    candidates: [samW, samI],
  });
  expect(read('Ana: fix the gate').who).toMatchObject({ kind: 'several', candidates: [anaRuiz] });
  expect(read('Ana Weber: fix the gate').who).toMatchObject({ kind: 'me' });
});

test('a day and its time may stand apart', () => {
  expect(read('remind me tomorrow to call the bank at 9:30')).toMatchObject({
    title: 'Call the bank',
    due: { day: '2027-01-12', time: '09:30' },
  });
});

test('pasted spacing and invisible marks change nothing', () => {
  expect(read('\ufeff Marta\u00a0 send the\r\ndeck \u200bfri ')).toEqual(
    read('Marta send the deck fri'),
  );
});

test.each(['iPhone repair', 'https://example.com/2027/03/12/friday', 'Fix the <b> tag (again)?'])(
  '"%s" stays as typed',
  title => {
    expect(read(title)).toEqual({ title, who: null, due: null });
  },
);

test.each([
  ['in two hours', '09:15', { day: '2027-01-11', time: '11:15' }],
  ['in two hours', '23:15', { day: '2027-01-12', time: '01:15' }],
  ['in half an hour', '23:45', { day: '2027-01-12', time: '00:15' }],
  ['45 mins from now', '11:30', { day: '2027-01-11', time: '12:15' }],
  ['in 1 hour and 5 minutes', '04:00', { day: '2027-01-11', time: '05:05' }],
  ['dentro de una hora', '17:00', { day: '2027-01-11', time: '18:00' }],
])('"%s" counts from %s', (when, clock, due) => {
  const context = { today: '2027-01-11', clock, locale: 'en-US', people, myName: 'Ana Weber' };
  expect(readLine(`check the oven ${when}`, context)).toMatchObject({
    title: 'Check the oven',
    due,
  });
});

test('without the time of day, "in two hours" stays in the title', () => {
  expect(read('check the oven in two hours')).toMatchObject({
    title: 'Check the oven in two hours',
    due: null,
  });
});

test('"en marcha" is no slip for March', () => {
  expect(read('poner en marcha el plan mañana')).toMatchObject({
    title: 'Poner en marcha el plan',
    due: { day: '2027-01-12' },
  });
});
