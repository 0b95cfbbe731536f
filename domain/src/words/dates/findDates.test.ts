import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/days';
import { findDates } from './findDates';

const wednesday = { today: '2027-03-10', locale: 'en-US' };

const dueOf = (text, context) => findDates(text, { ...wednesday, ...context })[0]?.due;

function periodOf(text, context) {
  const [{ from, to }] = findDates(text, { ...wednesday, ...context });
  return `${from?.slice(5) ?? ''}..${to?.slice(5) ?? ''}`;
}

test.each([
  ['next week', '03-15..03-21'],
  ['la semana que viene', '03-15..03-21'],
  ['last month', '02-01..02-28'],
  ['this weekend', '03-13..03-14'],
  ['in april', '04-01..04-30'],
  ['in Q2', '04-01..06-30'],
  ['between March 22 and 26', '03-22..03-26'],
  ['del 22 al 26 de marzo', '03-22..03-26'],
  ['from friday to tuesday', '03-12..03-16'],
  ['between now and friday', '03-10..03-12'],
  ['in the next few days', '03-10..03-13'],
  ['within two weeks', '03-10..03-24'],
  ['in the last week', '03-03..03-10'],
  ['later this week', '03-10..03-14'],
  ['by friday', '..03-12'],
  ['before friday', '..03-11'],
  ['after friday', '03-13..'],
  ['later than friday', '03-13..'],
  ['friday or later', '03-12..'],
  ['since monday', '03-08..'],
])('"%s" covers %s', (text, period) => {
  expect(periodOf(text)).toBe(period);
});

test.each([
  ['on monday', '03-08..03-08'],
  ['on the 20th', '02-20..02-20'],
  ['in december', '12-01..12-31'],
  ['over the weekend', '03-06..03-07'],
  ['hace 3 días', '03-07..03-07'],
])('looking back, "%s" covers %s', (text, period) => {
  expect(periodOf(text, { direction: 'past' })).toBe(period);
});

test.each([
  ['friday at 3', '15:00'],
  ['friday at 9', '09:00'],
  ['friday 12pm', '12:00'],
  ['friday 12 am', '00:00'],
  ['5:30 p.m. on friday', '17:30'],
  ['friday at half past seven in the evening', '19:30'],
  ['friday night at 8', '20:00'],
  ['friday at 06:15', '06:15'],
  ['by midnight friday', '23:59'],
  ['el viernes a las nueve y media de la noche', '21:30'],
  ['friday morning', null],
])('"%s" is Friday at %s', (text, time) => {
  expect(dueOf(text)).toEqual({ day: '2027-03-12', time });
});

test.each([
  ['wednesday', '2027-03-10', '2027-03-17'],
  ['this wednesday', '2027-03-10', '2027-03-10'],
  ['next friday', '2027-03-10', '2027-03-19'],
  ['end of the week', '2027-03-12', '2027-03-12'],
  ['end of the week', '2027-03-13', '2027-03-19'],
  ['by the 31st', '2027-04-05', '2027-05-31'],
  ['jan 5', '2027-12-20', '2028-01-05'],
  ['february 29', '2027-06-01', '2028-02-29'],
  ['in a month', '2027-01-31', '2027-02-28'],
  ['in 2 business days', '2027-03-13', '2027-03-16'],
])('"%s", said on %s, is %s', (text, today, day) => {
  expect(dueOf(text, { today }).day).toBe(day);
});

test.each([
  ['en-US', '2027-06-04'],
  ['es-US', '2027-06-04'],
  ['en-GB', '2027-04-06'],
  ['es-MX', '2027-04-06'],
])('in %s, 6/4 is %s', (locale, day) => {
  expect(dueOf('by 6/4', { locale }).day).toBe(day);
});

test('each phrase has the span of what was typed', () => {
  const text = '🙂 Inés, ¿para el veintitrés de marzo o tmrw?';
  const phrases = findDates(text, wednesday).map(({ start, end }) => text.slice(start, end));
  expect(phrases).toEqual(['para el veintitrés de marzo', 'tmrw']);
});

test('any day in the coming months reads back from the usual ways to write it', () => {
  const formats = fc.constantFrom(
    'MMMM D',
    'D MMM',
    'ddd, MMM D',
    'dddd D MMMM YYYY',
    'M/D',
    'M/D/YY',
    'YYYY-MM-DD',
  );
  fc.assert(
    fc.property(fc.nat(1_500), fc.nat(330), formats, (start, ahead, format) => {
      const today = addDays('2027-01-01', start);
      const day = addDays(today, ahead);
      expect(dueOf(`by ${dayjs(day).format(format)}`, { today }).day).toBe(day);
    }),
    { seed: 11, numRuns: 500 },
  );
});
