import { updateLink } from '@overto/domain/links/updateLink';
import { DAY } from '@overto/domain/time/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { linkRef } from '../../functions/src/links/tokens';
import { Work } from '../../functions/src/platform/work';
import { newAddress } from '../support/makers';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';

const NOW = Date.parse('2027-01-11T09:00Z');
const world = await createWorld({ now: NOW });
const { account, contact, handOff, act, submit, task, call, clock, db, server } = world;
const { latestToken, view, tap, inbox } = postOffice(world);
const ana = await account('Ana Weber');
const on = (day: string) => ({ day, time: '12:00' });
const stored = async (token: string) => (await linkRef(db, token).get()).data();

beforeEach(() => clock.set(NOW));

async function sendLink(fields = {}, details = {}, sender = ana) {
  const sam = await contact(sender, 'Sam the slow one', details);
  const job = await handOff(sender, sam, fields);
  return { sam, job, token: await latestToken(sam.email) };
}

test('a link shows its holder nothing from before their time, no ids and not their label', async () => {
  const { job, token: earlier } = await sendLink();
  await tap(earlier, { type: 'note', text: 'Private trouble' });
  const ben = await contact(ana, 'Ben the backup');
  await act(ana, job, { type: 'reassign', assignee: ben });
  const token = await latestToken(ben.email);
  await act(ana, job, { type: 'note', text: 'Thanks for stepping in' });
  const { view: seen } = await tap(token, { type: 'note', text: 'Sure' });

  expect(seen.task.notes).toMatchObject([
    { author: 'Ana Weber', isMine: false, wording: { text: 'Thanks for stepping in' } },
    { author: null, isMine: true, wording: { text: 'Sure' } },
  ]);
  for (const secret of ['Private', 'backup', 'slow', job.id, ana.id, ben.id, ana.email])
    expect(JSON.stringify(seen)).not.toContain(secret);
  expect(await stored(earlier)).toMatchObject({ revoked: true });

  for (const collection of await db.listCollections()) {
    const everything = (await collection.get()).docs.map(found => [found.id, found.data()]);
    expect(JSON.stringify(everything)).not.toContain(token);
  }
});

test('correcting an address ends the link that went to the wrong one', async () => {
  const { sam, token } = await sendLink();
  const details = { ...sam, email: newAddress() };
  await submit(ana, { type: 'savePerson', personId: sam.id, details });

  expect((await view(await latestToken(details.email))).task).not.toBeNull();
  expect((await view(token)).task).toBeNull();
  expect(await inbox(sam.email)).toHaveLength(1);
});

test.each([
  ['14 days after the due date', on('2027-01-15'), Date.parse('2027-01-29T12:00Z')],
  ['30 days after sending, with no due date', null, NOW + 30 * DAY],
  ['14 days after sending, when it was already late', on('2026-11-01'), NOW + 14 * DAY],
])('a link expires %s', async (_, due, expiresAt) => {
  const { token } = await sendLink({ due });
  clock.set(expiresAt - 1);
  expect((await tap(token, { type: 'start' })).isSaved).toBe(true);
  clock.set(expiresAt);
  expect(await tap(token, { type: 'done' })).toMatchObject({
    isSaved: false,
    view: { task: null },
  });
});

test('a retried tap changes nothing twice, even one that ended the link', async () => {
  const { job, token } = await sendLink();
  const twice = async (id, change) => {
    const send = () => call(updateLink, null, { token, language: 'de', changes: [{ id, change }] });
    return [(await send()).isSaved, (await send()).isSaved];
  };

  expect(await twice('a', { type: 'note', text: 'Moment' })).toEqual([true, true]);
  expect(await twice('b', { type: 'handBack', text: 'Krank' })).toEqual([true, true]);
  expect(await task(job.id)).toMatchObject({
    rev: 3,
    assigneeUserId: ana.id,
    lastEvent: { type: 'handed_back', text: 'Krank', language: 'de' },
  });
});

test('a link takes a note of 500 characters, and none of the creator’s commands', async () => {
  const { token } = await sendLink();
  expect((await tap(token, { type: 'note', text: '👍'.repeat(500) })).isSaved).toBe(true);
  await expect(tap(token, { type: 'note', text: 'a'.repeat(501) })).rejects.toThrow('invalid');
  await expect(tap(token, { type: 'cancel' })).rejects.toThrow('invalid');
  for (const wrong of ['', 'a/b', token.slice(1), linkRef(db, token).id])
    await expect(view(wrong)).rejects.toThrow('linkInactive');
});

test('Start reads nothing for messages or links', async ({ onTestFinished }) => {
  const maya = await account();
  const job = await handOff(ana, await contact(ana, 'Maya', { email: maya.email }));
  const [load, find] = [vi.spyOn(Work.prototype, 'load'), vi.spyOn(Work.prototype, 'find')];
  onTestFinished(() => void vi.restoreAllMocks());
  await act(maya, job, { type: 'start' });

  const collections = load.mock.calls.flatMap(([refs]) => refs.map(ref => ref.parent.id));
  expect(new Set(collections)).toEqual(new Set(['users', 'receipts', 'tasks']));
  expect(find).not.toHaveBeenCalled();
});

describe('translation', () => {
  const translate = vi.fn(async (texts, to) => texts.map(text => `[${to}]\n${text}`));
  beforeEach(() => {
    server.translator = { translate };
    return () => void (server.translator = null);
  });

  test('a hand-off arrives translated, and its page needs no second run', async () => {
    const { sam, token } = await sendLink({ title: 'Paint' }, { language: 'es' });
    const [letter] = await inbox(sam.email);
    expect(letter.subject).toBe('Ana Weber te pide: [es] Paint');
    expect(letter.text).toContain('Traducido automáticamente.');
    expect((await view(token)).task).toMatchObject({
      title: { text: 'Paint', translation: '[es]\nPaint' },
      canTranslate: false,
    });

    expect((await view(token, { language: 'fr' })).task).toMatchObject({
      title: { translation: null },
      canTranslate: true,
    });
    expect((await view(token, { language: 'fr', translate: true })).task.title.translation).toBe(
      '[fr]\nPaint',
    );
  });

  test('without the creator’s Pro, a link can’t make the translator run', async () => {
    const lapsed = await account('Lee', { proUntil: NOW });
    translate.mockClear();
    const { token } = await sendLink({}, { language: 'es' }, lapsed);

    expect(await view(token, { translate: true })).toMatchObject({
      language: 'es',
      task: { title: { translation: null } },
    });
    expect(translate).not.toHaveBeenCalled();
  });
});
