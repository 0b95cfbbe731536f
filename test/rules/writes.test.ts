import { DEFAULT_NOTICES } from '@overto/domain/accounts/user';
import { LIMITS } from '@overto/domain/limits';
import { LANGUAGES } from '@overto/domain/text/language';
import { mapValues } from 'es-toolkit';
import { deleteDoc, deleteField, doc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { ACCOUNTS, assembleCast, DOCUMENTS, isAllowed, merge } from './support/cast';

const { cast, whoCan } = await assembleCast('writes');
const { db: owner } = cast.creator;

describe('a profile', () => {
  const accepts = (fields, stamps) => isAllowed(merge(owner, 'users/creator', fields, stamps));

  test('is changed by its owner alone, and made or deleted by nobody', async () => {
    expect(await whoCan(db => merge(db, 'users/creator', { language: 'es' }))).toEqual(['creator']);
    const { id, email, ...whole } = DOCUMENTS['users/creator'];
    expect(await whoCan((db, uid) => merge(db, `users/${uid}`, whole))).toEqual(ACCOUNTS);
    expect(await whoCan((db, uid) => deleteDoc(doc(db, 'users', uid)))).toEqual([]);
  });

  test.each([
    ['the longest name', { displayName: '🙂'.repeat(LIMITS.name) }],
    ['a name with joined emoji and accents', { displayName: 'Inés 👩‍🔧 O’Brien' }],
    ['the longest company values', { companyValues: '🌱'.repeat(LIMITS.companyValues) }],
    ['company values on several lines', { companyValues: 'Own it\n\tSay it plainly' }],
    ['no company values', { companyValues: '' }],
    ['a zone of three parts', { timeZone: 'America/Argentina/Buenos_Aires' }],
    ['a zone with a sign', { timeZone: 'Etc/GMT+5' }],
    ['one notice', { notices: { emailDigest: false } }],
    ['every notice', { notices: mapValues(DEFAULT_NOTICES, () => false) }],
    ...LANGUAGES.map(language => [`the language ${language}`, { language }]),
  ])('takes %s', async (_, fields) => expect(await accepts(fields)).toBe(true));

  test.each([
    ['more Pro', { proUntil: Date.parse('2100-01-01') }],
    ['another address', { email: 'stranger@example.com' }],
    ['another id', { id: 'stranger' }],
    ['another start', { createdAt: 2 }],
    ['a role', { isAdmin: true }],
    ['a blank name', { displayName: '  ' }],
    ['too long a name', { displayName: 'a'.repeat(LIMITS.name + 1) }],
    ['a name with a line break', { displayName: 'Maya\nBcc: all@example.com' }],
    ['a name that is not text', { displayName: 7 }],
    ['too long company values', { companyValues: 'a'.repeat(LIMITS.companyValues + 1) }],
    ['company values that are not text', { companyValues: ['Own it'] }],
    ['an unknown language', { language: 'tlh' }],
    ['a zone that is no name', { timeZone: '<b>' }],
    ['an unknown notice', { notices: { pigeon: true } }],
    ['a notice that is neither on nor off', { notices: { emailTasks: 'yes' } }],
    ['a removed field', {}, { companyValues: deleteField() }],
    ['a removed end of Pro', {}, { proUntil: deleteField() }],
    ["the device's own time", {}, { updatedAt: new Date() }],
    ['another format', {}, { format: 2 }],
  ])('refuses %s', async (_, fields, stamps) => expect(await accepts(fields, stamps)).toBe(false));
});

describe('a mark', () => {
  const path = 'users/creator/marks/shared';
  const accepts = (fields, stamps) =>
    isAllowed(merge(owner, path, { taskId: 'shared', ...fields }, stamps));

  test('is written and deleted by its owner alone, who must have an account', async () => {
    const mark = { taskId: 'shared', readRev: 1 };
    expect(await whoCan((db, id) => merge(db, `users/${id}/marks/shared`, mark))).toEqual(ACCOUNTS);
    expect(await whoCan(db => merge(db, path, mark))).toEqual(['creator']);
    expect(await whoCan(db => deleteDoc(doc(db, path)))).toEqual(['creator']);
  });

  test.each([
    ['a snooze', { snooze: { rev: 2, hiddenUntil: 1 } }],
    ['the end of a snooze', { snooze: null }],
    ['a revision that was read', { readRev: 3 }],
  ])('takes %s', async (_, fields) => expect(await accepts(fields)).toBe(true));

  test.each([
    ['another task', { taskId: 'private' }],
    ['an unknown field', { note: 'hello' }],
    ['a revision that is not a count', { readRev: -1 }],
    ['a snooze with no end', { snooze: { rev: 2 } }],
    ['a snooze with more in it', { snooze: { rev: 2, hiddenUntil: 1, note: 'hello' } }],
    ["the device's own time", {}, { updatedAt: new Date() }],
  ])('refuses %s', async (_, fields, stamps) => expect(await accepts(fields, stamps)).toBe(false));
});

const SERVERS = Object.keys(DOCUMENTS).filter(path => !/^users\/\w+(\/marks\/\w+)?$/.test(path));

test.each(SERVERS)('nobody makes, changes or deletes the like of %s', async path => {
  expect(await whoCan(db => merge(db, `${path}2`, DOCUMENTS[path]))).toEqual([]);
  expect(await whoCan(db => merge(db, path, DOCUMENTS[path]))).toEqual([]);
  expect(await whoCan(db => deleteDoc(doc(db, path)))).toEqual([]);
});
