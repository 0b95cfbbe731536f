import { DEFAULT_NOTICES } from '@overto/domain/accounts/user';
import { DAY, HOUR } from '@overto/domain/time/durations';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { digests, progress } from '../../functions/src/digest/store';
import { countOf, PAGE_SIZE } from '../../functions/src/platform/collection';
import { tasks } from '../../functions/src/tasks/store';
import { createWorld } from '../support/world';

const MONDAY = Date.parse('2027-01-11T08:00Z');
const { account, contact, handOff, act, fire, clock, mail, db } = await createWorld();
const on = (day: string) => ({ day, time: null });

beforeEach(async () => {
  clock.set(MONDAY);
  await Promise.all([tasks, digests, progress].map(part => db.recursiveDelete(part(db))));
});

/** Runs the check at a time, and gives what it mailed to the user. */
async function check(user, days: number, hours = 0) {
  clock.set(MONDAY + days * DAY + hours * HOUR);
  const before = mail.to(user.email).length;
  await fire('checkGoneQuiet');
  return mail.to(user.email).slice(before);
}

const subjects = async (...args: Parameters<typeof check>) =>
  (await check(...args)).map(({ subject }) => subject);

async function team(overrides = {}) {
  const [ana, maya] = [await account('Ana Weber', overrides), await account('Maya Chen')];
  const person = await contact(ana, 'Maya', { email: maya.email });
  return { ana, maya, give: (title, due = null) => handOff(ana, person, { title, due }) };
}

test('a task is in the digest once, on the first morning after it goes quiet', async () => {
  const { ana, maya, give } = await team();
  const lease = await give('Renew the lease');

  expect(await subjects(ana, 3), 'at exactly 72 hours').toEqual([]);
  expect(await subjects(ana, 3, 1), 'later that morning').toEqual([]);
  expect(await subjects(ana, 4)).toEqual(['A task has gone quiet: Renew the lease']);
  expect(await subjects(ana, 5)).toEqual([]);
  await act(maya, lease, { type: 'start' });
  expect(await subjects(ana, 9)).toEqual(['A task has gone quiet: Renew the lease']);
});

test('it lists the most urgent first, says why, and leaves out what doesn’t count', async () => {
  const { ana, maya, give } = await team();
  await give('Order the banners');
  await act(maya, await give('Send the deck', on('2027-01-13')), { type: 'start' });
  await act(maya, await give('Finished', on('2027-01-12')), { type: 'done' });
  await act(ana, await give('Called off', on('2027-01-12')), { type: 'cancel' });
  await handOff(ana, ana, { title: 'My own', due: on('2027-01-12') });

  const [{ subject, text }] = await check(ana, 4);
  expect(subject).toBe('2 tasks have gone quiet');
  expect(text).toMatch(
    /Send the deck\nMaya Chen is working on it\n2 days late\n.*\n\nOrder the banners\nMaya Chen hasn’t opened it yet\nQuiet 4 days/,
  );
  expect(text).toContain('https://overto.example/needs-you');
  expect(mail.to(maya.email)).toEqual([]);
});

test('it comes in the user’s own morning and language, unless they turned it off', async () => {
  const { ana, give } = await team({ timeZone: 'America/Mexico_City', language: 'es' });
  const off = await team({ notices: { ...DEFAULT_NOTICES, emailDigest: false } });
  await Promise.all([give('Pintar'), off.give('Paint')]);

  expect(await subjects(off.ana, 4)).toEqual([]);
  expect(await subjects(ana, 4, 5)).toEqual([]);
  expect(await subjects(ana, 4, 6)).toEqual(['Una tarea sin noticias: Pintar']);
});

test('a snoozed task waits until its snooze ends, and a mark can’t fetch another’s task', async () => {
  const { ana, give } = await team();
  const secret = await (await team()).give('Someone else’s');
  for (const { id: taskId, rev } of [await give('Renew the lease'), secret]) {
    const snooze = { rev, hiddenUntil: new Date(MONDAY + 6 * DAY) };
    await db.doc(`users/${ana.id}/marks/${taskId}`).set({ taskId, snooze });
  }

  expect(await subjects(ana, 5)).toEqual([]);
  expect(await subjects(ana, 6)).toEqual(['A task has gone quiet: Renew the lease']);
  expect(await subjects(ana, 7)).toEqual([]);
});

test('what the mail server put off goes an hour later, once, however many runs there are', async () => {
  const { ana, give } = await team();
  await give('Renew the lease');
  mail.refuse(ana.email, 451);
  await check(ana, 4);
  mail.accept(ana.email);

  await Promise.all([check(ana, 4, 1), check(ana, 4, 1)]);
  await check(ana, 4, 2);
  expect(mail.to(ana.email)).toHaveLength(1);
});

test('what went quiet through a day comes as one digest, less what was answered since', async () => {
  const { ana, maya, give } = await team();
  const at = (time: string) => ({ day: '2027-01-11', time });
  await give('Call the bank', at('09:30'));
  const answered = await give('Post the letter', at('12:00'));
  await give('Lock up', at('22:00'));

  for (const hours of [0, 2, 5, 23]) expect(await subjects(ana, 0, hours)).toEqual([]);
  await act(maya, answered, { type: 'done' });
  expect(await subjects(ana, 1)).toEqual(['2 tasks have gone quiet']);
  expect(await subjects(ana, 4), 'silent too, but told already').toEqual([]);
  expect(await countOf(digests(db))).toBe(0);
});

test('a morning that was missed is made up for on the next, never at night', async () => {
  const { ana, give } = await team();
  await give('Renew the lease');
  expect(await check(ana, 4, 15)).toEqual([]);
  expect(await check(ana, 5)).toHaveLength(1);
});

test('it reaches tasks past the first page, whatever their creator’s zone is called', async () => {
  const { ana, give } = await team({ timeZone: 'Mars/Olympus' });
  const lease = await give('Renew the lease');
  const batch = db.batch();
  for (const id of range(PAGE_SIZE).map(index => `copy${index}`))
    batch.set(tasks(db).doc(id), { ...lease, id });
  await batch.commit();

  expect(await subjects(ana, 4)).toEqual(['501 tasks have gone quiet']);
});

test('it keeps a title and a name as text', async () => {
  const ana = await account();
  await handOff(ana, await contact(ana, '<b>Sam</b>'), { title: 'Pay <img src=x>' });
  const [{ subject, html }] = await check(ana, 4);
  expect(subject).toBe('A task has gone quiet: Pay <img src=x>');
  expect(html).toContain('Pay &lt;img src=x&gt;');
  expect(html).not.toMatch(/<img|<b>/);
});
