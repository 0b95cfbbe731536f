import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW, story } from '../../../test/fakes/taskStory';
import { DAY } from '../time/durations';
import { byPressure, needsOf } from './needsYou';

function needs(tasks, now = NOW, mark = {}) {
  const marks = new Map(tasks.map(({ id }) => [id, mark]));
  const sections = needsOf(new Map(tasks.map(task => [task.id, task])), marks, 'ana', now);
  return mapValues(sections, section =>
    section.sort(byPressure).map(({ task, reason }) => `${task.title}: ${reason}`),
  );
}

const NOTHING = { waiting: [], quiet: [], snoozed: [] };

test('a hand-off goes quiet after 72 hours, and not at 72 hours', () => {
  const task = story('Deck', { daysAgo: 3 });
  expect(needs([task])).toEqual(NOTHING);
  expect(needs([task], NOW + 1).quiet).toEqual(['Deck: quiet']);
});

test('a task due today goes quiet at midnight', () => {
  const task = story('Deck', { daysAgo: 0, due: '2027-01-14' });
  const midnight = Date.parse('2027-01-15T00:00Z');
  expect(needs([task], midnight - 1)).toEqual(NOTHING);
  expect(needs([task], midnight).quiet).toEqual(['Deck: quiet']);
});

test('finished, cancelled and other people’s tasks never count, however late', () => {
  const late = { daysAgo: 9, due: '2027-01-06' };
  const group = { name: 'Team', participantIds: ['ana', 'maya', 'ben'] };
  expect(
    needs([
      story('Done', late, [8, 'ben', 'done']),
      story('Off', late, [8, 'ana', 'cancel']),
      story('Theirs', { ...late, from: 'maya', group }),
    ]),
  ).toEqual(NOTHING);
});

test('a check-in restarts the clock, but a late task stays', () => {
  const chase = [0, 'ana', { type: 'checkIn', text: 'Any news?' }];
  expect(
    needs([story('Silent', {}, chase), story('Late', { due: '2027-01-12' }, chase)]).quiet,
  ).toEqual(['Late: quiet']);
});

test('answers owed come before one’s own tasks, quiet ones go by urgency, and each is listed once', () => {
  const tasks = [
    story('Mine', { from: 'maya', to: 'ana', due: '2027-01-01' }),
    story('Noted', {}, [4, 'ben', { type: 'note', text: 'Which one?' }]),
    story('Asked', { due: '2027-01-12' }, [
      4,
      'ben',
      { type: 'askTime', due: { day: '2027-01-20', time: null }, text: '' },
    ]),
    { ...story('Bounced'), delivery: { state: 'failed' } },
    story('Silent'),
    story('Long silent', { daysAgo: 9 }),
    story('Due soon', { due: '2027-01-16' }),
    story('Late', { due: '2027-01-13' }),
    story('Very late', { due: '2027-01-11' }),
  ];
  expect(needs(tasks)).toEqual({
    waiting: ['Asked: request', 'Bounced: undelivered', 'Noted: note', 'Mine: mine'],
    quiet: ['Very late', 'Late', 'Due soon', 'Long silent', 'Silent'].map(
      title => `${title}: quiet`,
    ),
    snoozed: [],
  });
});

test('a failed email stops mattering once the task is opened in the app', () => {
  const delivery = { kind: 'handOff', state: 'failed' };
  expect(needs([{ ...story('Deck', {}, [4, 'ben', 'open']), delivery }]).quiet).toEqual([
    'Deck: quiet',
  ]);
});

test('a note stops waiting once it is read or answered', () => {
  const asked = [1, 'ben', { type: 'note', text: 'Which one?' }];
  expect(needs([story('Deck', {}, asked)], NOW, { readRev: 2 })).toEqual(NOTHING);
  expect(
    needs([story('Deck', {}, asked, [0, 'ana', { type: 'note', text: 'The blue one' }])]),
  ).toEqual(NOTHING);
});

test('a snooze ends on its day or with the other person’s next event, but not with one’s own', () => {
  const late = { due: '2027-01-12' };
  const mark = { snooze: { rev: 1, hiddenUntil: NOW + DAY } };
  expect(
    needs([story('Deck', late, [0, 'ana', { type: 'note', text: 'Later' }])], NOW, mark).snoozed,
  ).toHaveLength(1);
  expect(needs([story('Deck', late)], NOW + DAY, mark).quiet).toHaveLength(1);
  expect(needs([story('Deck', late, [2, 'ben', 'start'])], NOW, mark).quiet).toHaveLength(1);
});

test('a task that was handed back comes before one’s own, until its creator acts on it', () => {
  const back = [1, 'ben', { type: 'handBack', text: 'I’m away' }];
  const tasks = [
    story('Begun', { due: '2027-01-12' }, back, [0, 'ana', 'start']),
    story('Deck', {}, back),
  ];
  expect(needs(tasks).waiting).toEqual(['Deck: handedBack', 'Begun: mine']);
});
