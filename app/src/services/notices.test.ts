import { DEFAULT_NOTICES } from '@overto/domain/accounts/user';
import { expect, test } from 'vitest';
import { story } from '../../../test/fakes/taskStory';
import { createI18n } from '../locales/i18n';
import { noticesFor } from './notices';

const { t } = createI18n();
const forAna = (tasks, settings = {}) =>
  noticesFor(tasks, { id: 'ana', notices: { ...DEFAULT_NOTICES, ...settings } }, t);
const started = story('Deck', {}, [0, 'ben', 'start']);

test('a new task, a start and a note each make a notice that opens the task', () => {
  const tasks = [
    story('Plan', { from: 'maya', to: 'ana' }),
    started,
    story('Sink', {}, [0, 'ben', { type: 'note', text: '<b> & $t(common.me) {{name}}' }]),
  ];
  expect(forAna(tasks)).toMatchObject([
    { title: 'Plan', body: 'Maya handed this to you' },
    { title: 'Deck', body: 'Ben started', path: `/tasks/${started.id}` },
    { body: 'Ben: <b> & $t(common.me) {{name}}' },
  ]);
});

test('nobody is told of their own action, of a group’s other tasks, or of a kind they turned off', () => {
  const inGroup = story(
    'Theirs',
    { from: 'maya', group: { name: 'Team', participantIds: ['ana', 'maya'] } },
    [0, 'ben', 'done'],
  );
  expect(forAna([story('Own'), inGroup, started], { deviceStarted: false })).toEqual([]);
});

test('a day away makes one notice', () => {
  expect(forAna(Array(12).fill(started))).toMatchObject([
    { title: 'News on 12 tasks', path: '/needs-you' },
  ]);
});
