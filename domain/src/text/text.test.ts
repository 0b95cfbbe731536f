import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { noteSchema, taskFieldsSchema } from '../tasks/commands';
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
])('a %s may reach its limit in code points, and not pass it', (_name, schema, limit) => {
  expect(schema.parse(` ${'😀'.repeat(limit)}\n`)).toBe('😀'.repeat(limit));
  expect(schema.safeParse('x'.repeat(limit + 1)).error?.issues).toMatchObject([
    { message: 'tooLong' },
  ]);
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
