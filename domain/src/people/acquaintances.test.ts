import { expect, test } from 'vitest';
import { story } from '../../../test/fakes/taskStory';
import { acquaintancesOf } from './acquaintances';

const contact = (id, name, email, userId = null) => ({ id, name, email, userId, phone: null });
const met = sources =>
  acquaintancesOf('ana', { persons: [], tasks: [], groups: [], kids: [], ...sources });

test('a contact, a fellow member and a sender with one account are one person, under their own name', () => {
  const people = met({
    persons: [contact('c-1', 'Boss', 'maya@example.com', 'maya')],
    groups: [
      {
        members: [
          { userId: 'maya', name: 'Maya Chen' },
          { userId: 'ana', name: 'Ana Weber' },
        ],
      },
    ],
    tasks: [story('Plan', { from: 'maya', to: 'ana' })],
  });
  expect(people).toMatchObject([
    {
      id: 'maya',
      ids: ['maya', 'c-1'],
      name: 'Maya Chen',
      assignee: { kind: 'contact', id: 'c-1' },
    },
  ]);
});

test('the same address added on two devices is one person', () => {
  expect(
    met({
      persons: [
        contact('c-1', 'Sam', 'sam@example.com'),
        contact('c-2', 'Samuel', 'sam@example.com'),
      ],
    }),
  ).toMatchObject([{ ids: ['c-1', 'c-2'] }]);
});

test('the most recent come first, and a former member isn’t offered', () => {
  const tasks = [
    story('Old', { daysAgo: 9 }),
    story('New', { to: 'maya' }),
    { ...story('Left', { to: 'luis' }), assigneeName: null },
  ];
  expect(met({ tasks, kids: [{ id: 'kid', name: 'Abe' }] }).map(({ name }) => name)).toEqual([
    'Maya Chen',
    'Ben Ortiz',
    'Abe',
  ]);
});
