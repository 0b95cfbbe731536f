import { LIMITS } from '@overto/domain/limits';
import { draftFromNotes } from '@overto/domain/notes/draftFromNotes';
import { range } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { fakeModel } from '../fakes/fakeModel';
import { createWorld } from '../support/world';

// Wednesday evening in Los Angeles, and already Thursday in UTC.
const world = await createWorld({ now: '2027-03-11T03:00Z' });
const ana = await world.account('Ana Weber', { timeZone: 'America/Los_Angeles' });
const people = [
  { id: 'maya', name: 'Maya Chen' },
  { id: 'sam-1', name: 'Sam Whitlow' },
  { id: 'sam-2', name: 'Sam Iwasaki' },
];

const paste = (text, who = ana) =>
  world.call(draftFromNotes, who, { text, people, locale: 'en-US' });

afterEach(() => {
  world.server.model = null;
});

test('notes become drafts by the user’s own calendar, and nothing is saved', async () => {
  const { drafts } = await paste('- Maya to send the deck tomorrow\r\n- Ana will book the room');

  expect(drafts).toEqual([
    {
      title: 'Send the deck',
      owner: { kind: 'person', id: 'maya' },
      due: { day: '2027-03-11', time: null },
      source: 'Maya to send the deck tomorrow',
    },
    { title: 'Book the room', owner: { kind: 'me' }, due: null, source: 'Ana will book the room' },
  ]);
  expect((await world.db.collection('tasks').get()).size).toBe(0);
});

test('it needs an account with Pro', async () => {
  const lapsed = await world.account('Lee Park', { proUntil: world.clock.now() - 1 });
  await expect(paste('Maya to send the deck', lapsed)).rejects.toThrow('proRequired');
  await expect(paste('Maya to send the deck', null)).rejects.toThrow('signedOut');
});

test('notes may be as long as the limit, in code points, and no longer', async () => {
  expect(await paste('🙂'.repeat(LIMITS.pastedNotes))).toEqual({ drafts: [], leftOut: 0 });
  await expect(paste('a'.repeat(LIMITS.pastedNotes + 1))).rejects.toThrow('invalid');
  await expect(paste(' \n ')).rejects.toThrow('invalid');
});

test.each([
  [LIMITS.tasksPerPaste, 0],
  [LIMITS.tasksPerPaste + 1, 1],
])('of %i tasks, it says that %i were left out', async (count, leftOut) => {
  const result = await paste(
    range(count)
      .map(n => `Maya to pack box ${n}`)
      .join('\n'),
  );
  expect([result.drafts.length, result.leftOut]).toEqual([LIMITS.tasksPerPaste, leftOut]);
});

test('code resolves what a model quotes, and drops what the notes never said', async () => {
  const model = fakeModel({
    tasks: [
      { line: 1, title: 'Send the deck', who: 'maya', due: 'a week from Friday' },
      { line: 2, title: 'Fix\nthe gate', who: 'Sam', due: '2027-12-25' },
      { line: 2, title: 'Buy paint', who: 'Lennart', due: null },
      { line: 2, title: 'Pay for it', who: 'Ana Weber’s boss', due: null },
      { line: 3, title: 'Call the bank', who: 'me', due: null },
    ],
  });
  world.server.model = model;
  const { drafts } = await paste(
    'deck is with maya, a week from Friday\nSam: gate, paint from Lennart\nbank!',
  );

  expect(drafts.map(({ title, owner, due }) => [title, owner, due?.day])).toEqual([
    ['Send the deck', { kind: 'person', id: 'maya' }, '2027-03-19'],
    ['Fix the gate', { kind: 'unsure', name: 'Sam', candidateIds: ['sam-1', 'sam-2'] }, undefined],
    ['Buy paint', { kind: 'unsure', name: 'Lennart', candidateIds: [] }, undefined],
    ['Pay for it', null, undefined],
    ['Call the bank', { kind: 'me' }, undefined],
  ]);
  expect(drafts[1].source).toBe('Sam: gate, paint from Lennart');
  expect(model.prompts[0].instructions).not.toContain('Lennart');
});

test('a long table goes to the model in parts, each under its header, and no row is drafted twice', async () => {
  const rows = range(90).map(n => `Pack box ${n}\tMaya\t${'fragile '.repeat(22)}`.trim());
  const model = fakeModel(({ input }) => ({
    tasks: Array.from(input.matchAll(/^(\d+)\| (Pack box \d+)/gm), ([, line, title]) => ({
      line: Number(line),
      title,
      who: 'Maya',
      due: null,
    })),
  }));
  world.server.model = model;
  const { drafts } = await paste(['Task\tOwner\tNotes', ...rows].join('\n'));

  expect(drafts.map(({ title }) => title)).toEqual(range(90).map(n => `Pack box ${n}`));
  expect(model.prompts.length).toBeGreaterThan(2);
  for (const { input } of model.prompts) {
    expect(input).toMatch(/^1\| Task\tOwner/);
    expect(input.length).toBeLessThan(8_000);
  }
});

test.each([
  ['prose', 'Sure! Here are your tasks.'],
  ['another shape', { tasks: [{ title: 'Send the deck' }] }],
  ['a line that isn’t there', { tasks: [{ line: 9, title: 'Send it', who: null, due: null }] }],
])('a reply with %s is unreadable', async (_, reply) => {
  world.server.model = fakeModel(reply);
  await expect(paste('Maya to send the deck')).rejects.toThrow('unreadable');
});
