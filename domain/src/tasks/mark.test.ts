import { expect, test } from 'vitest';
import { hasNewChat, isUnread, readMark } from './mark';

const task = {
  id: 'bins',
  lastEvent: { rev: 1, actorId: 'ana' },
  recentNotes: [],
  lastChat: { rev: 3, authorId: 'tom' },
};

test('a chat message is news to all but its author, until it is read', () => {
  expect(isUnread(task, undefined, 'ana')).toBe(true);
  expect(isUnread(task, readMark(task), 'ana')).toBe(false);
  expect(isUnread(task, { readRev: 1 }, 'tom')).toBe(false);
});

test('an unread note comes before new chat', () => {
  const noted = { ...task, recentNotes: [{ rev: 2, actorId: 'tom' }] };
  expect(hasNewChat(noted, { readRev: 1 }, 'ana')).toBe(false);
  expect(hasNewChat(noted, { readRev: 2 }, 'ana')).toBe(true);
});
