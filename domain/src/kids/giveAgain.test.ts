import { expect, test } from 'vitest';
import { choresToGiveAgain, fieldsToGiveAgain } from './giveAgain';

const local = text => new Date(text).getTime();

test('offers each finished chore once, latest first, unless it is already to do', () => {
  const chores = [
    { title: 'Feed the cat', status: 'Done', closedAt: 1 },
    { title: 'Make your bed', status: 'Done', closedAt: 2 },
    { title: 'feed the cat', status: 'Done', closedAt: 3 },
    { title: 'Homework', status: 'Done', closedAt: 4 },
    { title: 'HOMEWORK', status: 'Open', closedAt: null },
    { title: 'Wash the car', status: 'Cancelled', closedAt: 5 },
  ];

  expect(choresToGiveAgain(chores).map(({ title }) => title)).toEqual([
    'feed the cat',
    'Make your bed',
  ]);
});

test.each([
  ['no date', null, null],
  ['the same day', { day: '2027-01-04', time: null }, { day: '2027-01-11', time: null }],
  ['three days', { day: '2027-01-07', time: null }, { day: '2027-01-14', time: null }],
  [
    'a time yet to come',
    { day: '2027-01-04', time: '19:00' },
    { day: '2027-01-11', time: '19:00' },
  ],
  ['a time gone by', { day: '2027-01-04', time: '09:00' }, { day: '2027-01-12', time: '09:00' }],
  ['a day already past', { day: '2027-01-01', time: null }, { day: '2027-01-11', time: null }],
])('a chore first given with %s gets as long again', (_, due, expected) => {
  const chore = { title: 'Homework', due, assignedAt: local('2027-01-04T08:00') };

  expect(fieldsToGiveAgain(chore, local('2027-01-11T16:00')).due).toEqual(expected);
});
