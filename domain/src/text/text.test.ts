import { expect, onTestFinished, test, vi } from 'vitest';
import { codeSchema } from '../accounts/signIn';
import { questionSchema } from '../ask/ask';
import { pairKid } from '../kids/pairKid';
import { LIMITS } from '../limits';
import { eventSchema } from '../plan/planEvent';
import { noteSchema, taskFieldsSchema } from '../tasks/commands';
import { writeReport } from '../writers/writeReport';
import { firstName, initials } from './names';
import { emailSchema, nameSchema } from './schemas';

const { title, details } = taskFieldsSchema.shape;

test.each([
  ['Maya Chen', 'MC'],
  ['inés de la Cruz', 'IC'],
  ['👩🏽‍🔧 Plumber', '👩🏽‍🔧'],
  ['🇪🇸 Luis', '🇪🇸'],
  ['Mum ❤️', 'M'],
  ['𠮷田', '𠮷'],
])('the avatar of %s has the whole glyphs %s', (name, expected) => {
  expect(initials(name)).toBe(expected);
});

test('a first name skips emoji and titles', () => {
  expect(['🌻 Luis Ramos', 'Dr. Ana Weber', '🌻'].map(firstName)).toEqual(['Luis', 'Ana', '🌻']);
});

test.each([
  ['title', title, LIMITS.title],
  ['details', details, LIMITS.details],
  ['note', noteSchema, LIMITS.note],
  ['name', nameSchema, LIMITS.name],
  ['question', questionSchema, LIMITS.question],
  ['description of an event', eventSchema.shape.description, LIMITS.eventDescription],
  ['list of values', writeReport.request.options[1].shape.companyValues, LIMITS.companyValues],
])('a %s may reach its limit in code points, and not pass it', (_name, schema, limit) => {
  expect(schema.parse(` ${'😀'.repeat(limit)}\n`)).toBe('😀'.repeat(limit));
  expect(schema.safeParse('x'.repeat(limit + 1)).error?.issues).toMatchObject([
    { message: 'tooLong' },
  ]);
});

test.each([
  ['name', nameSchema],
  ['sign-in code', codeSchema],
  ['pairing code', pairKid.request.shape.code],
])('a huge %s is refused before any work is done on it', (_name, schema) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  expect(schema.safeParse('1'.repeat(1_000_000)).success).toBe(false);
  expect(normalize).not.toHaveBeenCalled();
});

test('a letter keeps thirty accents at most', () => {
  expect(title.parse(`x${'\u0301'.repeat(50_000)}y`)).toBe(`x${'\u0301'.repeat(30)}y`);
});

test('pasted text is tidied, and invisible text is blank', () => {
  expect(title.parse('\ufeffSend\u00a0the\r\nBcc: deck\u0000\u202e')).toBe('Send the Bcc: deck');
  expect(details.parse('One\r\nTwo\u2028Cafe\u0301')).toBe('One\nTwo\nCafé');
  expect(title.safeParse(' \u200b ').error?.issues).toMatchObject([{ message: 'required' }]);
});

test.each([' Maya@Example.com ', '"Chen, Maya" <maya@example.com>', 'mailto:maya@example.com'])(
  '%s is an address',
  typed => {
    expect(emailSchema.parse(typed)).toBe('maya@example.com');
  },
);
