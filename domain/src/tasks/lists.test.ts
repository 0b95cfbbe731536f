import { expect, test } from 'vitest';
import { NOW, story } from '../../../test/fakes/taskStory';
import { groupByDue, groupByPerson, inListOrder, search } from './lists';

const titles = tasks => tasks.map(({ title }) => title);

test('tasks fall under their due dates, with weeks that end on Sunday', () => {
  const tasks = ['25', '24', '18', '17', '15', '14', '13', '']
    .map(day => story(day, { due: day && `2027-01-${day}` }))
    .sort(inListOrder);
  const groups = groupByDue(tasks, NOW, '2027-01-14').map(group => [
    group.key,
    ...titles(group.tasks),
  ]);
  expect(groups).toEqual([
    ['overdue', '13'],
    ['today', '14'],
    ['tomorrow', '15'],
    ['thisWeek', '17'],
    ['nextWeek', '18', '24'],
    ['later', '25'],
    ['undated', ''],
  ]);
});

test('whoever has late tasks comes first, with their counts', () => {
  const tasks = [
    story('A'),
    story('B', { to: 'maya', due: '2027-01-12' }),
    story('C', { to: 'maya' }),
  ];
  expect(groupByPerson(tasks, 'ana', NOW)).toMatchObject([
    { name: 'Maya Chen', open: 2, late: 1 },
    { name: 'Ben Ortiz', open: 1, late: 0 },
  ]);
});

test('search wants every word, from titles, names and notes, whatever the case or accents', () => {
  const tasks = [
    story('Paint the café', {}, [1, 'ben', { type: 'note', text: 'Out of primer' }]),
    story('Paint the hall', { to: 'maya' }),
  ];
  expect(titles(search(tasks, ' CAFE  prim '))).toEqual(['Paint the café']);
  expect(titles(search(tasks, 'maya paint'))).toEqual(['Paint the hall']);
  expect(search(tasks, '.*')).toEqual([]);
});
