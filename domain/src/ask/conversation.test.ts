import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { HOUR } from '../time/durations';
import { NEW_THREAD } from './ask';
import { continued, restored } from './conversation';

const entry = (at, cites = 1) => ({
  id: `e${at}`,
  at,
  asked: 'What is late?',
  reply: {
    outcome: 'answer',
    text: 'Some are.',
    language: 'en',
    cites: range(cites).map(String),
    chips: [],
    choices: [],
    draft: null,
    thread: NEW_THREAD,
  },
});

it('comes back after a restart, with what became of its drafts and without stale answers', () => {
  const fresh = { ...entry(2 * HOUR), fate: 'confirmed' };
  expect(restored([entry(0), fresh], 5 * HOUR)).toEqual([fresh]);
});

it('starts anew when nothing readable is stored', () => {
  expect(restored(null, 0)).toEqual([]);
  expect(restored([{ at: 0, reply: 'Some are.' }], 0)).toEqual([]);
});

it('keeps the latest thirty entries, and fewer when they cite thousands of tasks', () => {
  const kept = cites =>
    range(40)
      .map(at => entry(at, cites))
      .reduce(continued, [])
      .map(({ at }) => at);
  expect(kept(1)).toEqual(range(10, 40));
  expect(kept(9_000)).toEqual([38, 39]);
  expect(kept(21_000)).toEqual([39]);
});
