import { describe, expect, test } from 'vitest';
import { decide } from '../tasks/decide';
import { deviceCalendar } from '../time/calendar';
import { condense } from './condense';
import { messagesFor } from './messagesFor';

const PEOPLE = { ana: 'account', maya: 'account', sam: 'contact', ben: 'contact', kid: 'kid' };
const ACTOR_KINDS = { account: 'user', contact: 'link', kid: 'kid' };
const due = { day: '2027-01-15', time: null };

/** A task that Ana handed to someone. Each step gives who was told what. */
function handedTo(assignee) {
  let task = null;
  const history = [];
  function step(who, type, { to = 'ana', ...fields } = {}) {
    const assignment = {
      assigneeKind: PEOPLE[to],
      assigneePersonId: to,
      assigneeUserId: PEOPLE[to] === 'contact' ? null : to,
      assigneeName: to,
      assigneeZone: null,
      isChore: to === 'kid',
    };
    const actor = {
      kind: ACTOR_KINDS[PEOPLE[who]],
      id: who,
      name: who,
      language: 'en',
      timeZone: 'UTC',
    };
    const command = { type, id: type, taskId: 't', at: (task?.rev ?? 0) + 1, ...fields };
    const decision = decide(task, command, {
      actor,
      assignment,
      group: null,
      calendar: deviceCalendar,
    });
    expect(['changed', 'deleted']).toContain(decision.outcome);
    const told = messagesFor({
      before: task,
      after: decision.task ?? null,
      event: decision.event ?? null,
    });
    task = decision.task ?? null;
    history.push(...told);
    return told.map(({ party, message }) => `${party.id}: ${message.kind}`);
  }
  const fields = { title: 'Paint', details: '', due: null, sourceLang: 'en', groupId: null };
  return {
    created: step('ana', 'create', { to: assignee, fields }),
    step,
    amend: patch => Object.assign(task, patch),
    sendAll: () => history.splice(0),
    gistFor: id =>
      condense(
        history.filter(({ party }) => party.id === id).map(({ message }) => message),
        task,
        id,
      ),
  };
}

test('a hand-off tells a contact or an account, and neither oneself nor a kid', () => {
  expect(['sam', 'maya', 'ana', 'kid'].flatMap(to => handedTo(to).created)).toEqual([
    'sam: handOff',
    'maya: handOff',
  ]);
});

test.each([
  ['sam', 'ana', 'note', { text: 'Hi' }, ['sam: note']],
  ['maya', 'ana', 'note', { text: 'Hi' }, []],
  ['maya', 'ana', 'checkIn', { text: 'Hi' }, ['maya: checkIn']],
  ['maya', 'ana', 'edit', { fields: { title: 'Sand' } }, []],
  ['maya', 'ana', 'edit', { fields: { due } }, ['maya: dueChanged']],
  ['maya', 'ana', 'cancel', {}, ['maya: cancelled']],
  ['sam', 'ana', 'delete', {}, ['sam: cancelled']],
  ['sam', 'ana', 'resend', { to: 'sam' }, ['sam: handOff']],
  ['sam', 'ana', 'reassign', { to: 'maya' }, ['sam: takenOff', 'maya: handOff']],
  ['sam', 'ana', 'reassign', { to: 'sam' }, ['sam: handOff']],
  ['sam', 'ana', 'reassign', { to: 'ana' }, ['sam: takenOff']],
  ['ana', 'ana', 'reassign', { to: 'sam' }, ['sam: handOff']],
  ['ana', 'ana', 'done', {}, []],
  ['sam', 'sam', 'open', {}, []],
  ['sam', 'sam', 'start', {}, []],
  ['sam', 'sam', 'note', { text: 'Hi' }, []],
  ['sam', 'sam', 'done', {}, ['ana: done']],
  ['sam', 'sam', 'handBack', { text: '' }, ['ana: handedBack']],
  ['maya', 'maya', 'askTime', { due, text: '' }, ['ana: timeRequested']],
  ['maya', 'maya', 'checkIn', { text: 'Nearly' }, ['ana: update']],
])('on %s’s task, %s’s %s %j tells %j', (assignee, who, type, fields, told) => {
  expect(handedTo(assignee).step(who, type, fields)).toEqual(told);
});

test('a request for time is answered either way', () => {
  const { step } = handedTo('sam');
  step('sam', 'askTime', { due, text: '' });
  expect(step('ana', 'answer', { requestId: 'askTime', accept: false })).toEqual(['sam: dueKept']);
  step('sam', 'askTime', { due, text: '' });
  expect(step('ana', 'answer', { requestId: 'askTime', accept: true })).toEqual([
    'sam: dueChanged',
  ]);
});

test('tidying up finished work bothers nobody', () => {
  const { step } = handedTo('sam');
  step('sam', 'done');
  expect(step('ana', 'edit', { fields: { due } })).toEqual([]);
  expect(step('ana', 'cancel')).toEqual([]);
  expect(step('ana', 'note', { text: 'Hi' })).toEqual([]);
  expect(step('ana', 'delete')).toEqual([]);
});

test.each([
  [{ delivery: { kind: 'handOff', state: 'failed' } }, []],
  [{ delivery: { kind: 'handOff', state: 'unsent' } }, []],
  [{ delivery: { kind: 'handOff', state: 'unsent' }, openedAt: 1 }, ['sam: cancelled']],
  [{ delivery: { kind: 'checkIn', state: 'failed' } }, ['sam: cancelled']],
  [{ assigneeName: null }, []],
])('only someone who has the task hears that it ended: %j', (patch, told) => {
  const { step, amend } = handedTo('sam');
  amend(patch);
  expect(step('ana', 'cancel')).toEqual(told);
});

test('a check-in on a task that never arrived hands it over, with its words', () => {
  const { step, amend, sendAll, gistFor } = handedTo('sam');
  sendAll();
  amend({ delivery: { kind: 'handOff', state: 'unsent' } });
  step('ana', 'checkIn', { text: 'Any news?' });
  expect(gistFor('sam')).toMatchObject({ kind: 'handOff', notes: [{ text: 'Any news?' }] });
});

describe('messages that wait together', () => {
  test.each([
    ['dispatched', 'cancelled'],
    ['failed', undefined],
  ])('a resend and a cancel, after a hand-off that was %s, say %s', (state, said) => {
    const { step, amend, sendAll, gistFor } = handedTo('sam');
    sendAll();
    amend({ delivery: { kind: 'handOff', state } });
    step('ana', 'resend', { to: 'sam' });
    step('ana', 'cancel');
    expect(gistFor('sam')?.kind).toBe(said);
  });

  test('a new task with a note and a new date is still one hand-off', () => {
    const { step, gistFor } = handedTo('sam');
    step('ana', 'note', { text: 'White' });
    step('ana', 'edit', { fields: { due } });
    expect(gistFor('sam')).toMatchObject({ kind: 'handOff', notes: [{ text: 'White' }] });
  });

  test('a task that only passed through someone’s hands is not mentioned to them', () => {
    const { step, gistFor, sendAll } = handedTo('sam');
    sendAll();
    step('ana', 'note', { text: 'From before' });
    step('ana', 'reassign', { to: 'ben' });
    expect(gistFor('sam')).toMatchObject({ kind: 'takenOff', notes: [] });
    step('ana', 'reassign', { to: 'sam' });
    expect(gistFor('ben')).toBeNull();
    expect(gistFor('sam')).toMatchObject({ kind: 'handOff', notes: [] });
  });
});
