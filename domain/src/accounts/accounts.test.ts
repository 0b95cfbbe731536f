import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../time/durations';
import { assembleExport } from './exportData';
import { newPasswordFormSchema, signUpFormSchema } from './forms';
import { codeSchema } from './signIn';
import { hasPro, proDaysLeft } from './user';

const SEEDED = { seed: 11 };

test.each(['042517', ' 042 517\n', '042-517', '０４２５１７', '042517 is your Overto code'])(
  'a code pasted as %j is its six digits',
  pasted => expect(codeSchema.parse(pasted)).toBe('042517'),
);

test.each(['', '04251', '0425170', 'abcdef'])('%j is not a code', typed =>
  expect(codeSchema.safeParse(typed).error.issues[0].message).toBe('code'),
);

test('a password is optional only when signing up, and is kept exactly as typed', () => {
  const signUp = password => signUpFormSchema.safeParse({ displayName: 'Maya', password });
  expect(signUp('').success).toBe(true);
  expect(signUp('1234567').success).toBe(false);
  expect(signUp(' 123456 ').data.password).toBe(' 123456 ');
  expect(newPasswordFormSchema.safeParse({ password: '' }).success).toBe(false);
});

test('days of Pro are left exactly while the account has Pro', () => {
  fc.assert(
    fc.property(fc.option(fc.integer({ min: -DAY, max: 3 * DAY })), proUntil => {
      expect(proDaysLeft({ proUntil }, 0) > 0).toBe(hasPro({ proUntil }, 0));
    }),
    SEEDED,
  );
});

test('a new trial reads as 60 days on a clock that is a few minutes off', () => {
  const days = [-5, 0, 5].map(drift => proDaysLeft({ proUntil: 60 * DAY }, drift * MINUTE));
  expect(days).toEqual([60, 60, 60]);
});

test('an export is one JSON value with every record, however they were paged', async () => {
  const records = fc.array(fc.string({ unit: 'grapheme' }).map(title => ({ title })));
  await fc.assert(
    fc.asyncProperty(records, fc.integer({ min: 1, max: 4 }), async (tasks, pageSize) => {
      const pages = chunk(
        tasks.map(task => JSON.stringify(task)),
        pageSize,
      );
      function pageFor({ section, after }) {
        const page = section === 'tasks' ? pages[Number(after)] : undefined;
        return { section, records: page ?? [], next: page ? String(Number(after) + 1) : null };
      }
      const text = await assembleExport(async ({ wanted }) => ({ pages: wanted.map(pageFor) }), 0);
      expect(JSON.parse(text)).toMatchObject({ format: 1, tasks, kids: [] });
    }),
    SEEDED,
  );
});
