import { expect, test } from 'vitest';
import { formatDue } from './formatDue';

const reader = { language: 'en', now: Date.parse('2027-01-11'), zone: 'Europe/Madrid' };
const read = (due, as = {}) => formatDue(due, { ...reader, ...as }).replace(/\s/g, ' ');

test('a day reads as it was written, with its year only when that is another', () => {
  const due = { day: '2027-01-15', time: null, zone: 'Asia/Tokyo' };
  expect(read(due)).toBe('Friday, January 15');
  expect(read(due, { language: 'es' })).toBe('viernes, 15 de enero');
  expect(read({ ...due, day: '2028-01-15' })).toBe('Saturday, January 15, 2028');
});

test('a time names its zone only to a reader whose clocks differ', () => {
  const due = { day: '2027-03-14', time: '19:00', zone: 'America/New_York' };
  expect(read(due)).toBe('Sunday, March 14 at 7:00 PM EDT');
  expect(read(due, { zone: 'America/Toronto' })).toBe('Sunday, March 14 at 7:00 PM');
});
