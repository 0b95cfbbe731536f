import { expect, test } from 'vitest';
import { choresOnPage } from './donePage';

const at = time => new Date(`2027-01-${time}`).getTime();

function chore(id, status, { due = null, closed = null } = {}) {
  return { id, status, createdAt: 0, dueAt: due && at(due), closedAt: closed && at(closed) };
}

test('a chore just finished keeps its place, and earlier ones sink until the day ends', () => {
  const chores = [
    chore('done this morning', 'Done', { due: '11T08:00', closed: '11T07:00' }),
    chore('done yesterday', 'Done', { closed: '10T23:59' }),
    chore('cancelled', 'Cancelled', { closed: '11T16:30' }),
    chore('undated', 'Open'),
    chore('tomorrow', 'Open', { due: '12T18:00' }),
    chore('just done', 'Done', { due: '11T18:00', closed: '11T16:01' }),
    chore('late', 'Open', { due: '09T18:00' }),
  ];

  expect(choresOnPage(chores, '2027-01-11', at('11T16:00')).map(({ id }) => id)).toEqual([
    'late',
    'just done',
    'tomorrow',
    'undated',
    'done this morning',
  ]);
});
