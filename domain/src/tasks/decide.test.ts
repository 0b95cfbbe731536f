import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deviceCalendar } from '../time/calendar';
import { assigneeNamedBy, decide, groupNamedBy } from './decide';

const KINDS = {
  ana: 'user',
  maya: 'user',
  mate: 'user',
  stranger: 'user',
  sam: 'link',
  lee: 'link',
  kid: 'kid',
};
const TEAM = { id: 'team', name: 'Team', participantIds: ['ana', 'mate'] };
const FIELDS = { title: 'Send the deck', details: '', due: null, sourceLang: 'en', groupId: null };
const FRIDAY = { day: '2027-01-15', time: null };

const ref = id => ({
  kind: { user: 'account', link: 'contact', kid: 'kid' }[KINDS[id]],
  id,
  name: id,
});

function run(task, who, action) {
  const command = {
    id: `c${task?.rev}`,
    taskId: 't',
    at: (task?.rev ?? 0) + 1,
    ...(typeof action === 'string' ? { type: action } : action),
  };
  const named = assigneeNamedBy(task, command);
  return decide(task, command, {
    actor: { kind: KINDS[who], id: who, name: who, language: 'en', timeZone: 'UTC' },
    calendar: deviceCalendar,
    group: groupNamedBy(task, command) ? TEAM : null,
    assignment: named && {
      assigneeKind: named.kind,
      assigneePersonId: named.id,
      assigneeUserId: named.kind === 'contact' ? null : named.id,
      assigneeName: named.name,
      assigneeZone: null,
      isChore: named.kind === 'kid',
    },
  });
}

/** Ana's task for Maya, after these steps. */
const after = (...steps) =>
  steps.reduce(
    (task, [who, action]) => run(task, who, action).task,
    run(null, 'ana', { type: 'create', fields: FIELDS, assignee: ref('maya') }).task,
  );

const anyone = fc.constantFrom(...Object.keys(KINDS));
const anyAction = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .constantFrom('open', 'start', 'done', 'done', 'reopen', 'askReopen', 'resend', 'delete')
      .map(type => ({ type })),
  },
  fc
    .constantFrom('note', 'checkIn', 'chat', 'handBack', 'cancel')
    .map(type => ({ type, ...(type !== 'cancel' && { text: 'Words' }) })),
  anyone.map(id => ({ type: 'reassign', assignee: ref(id) })),
  fc
    .constantFrom({ groupId: 'team' }, { groupId: null }, { due: FRIDAY }, { title: 'Other' })
    .map(fields => ({ type: 'edit', fields })),
  fc.constantFrom(
    { type: 'askTime', due: FRIDAY, text: '' },
    { type: 'answer', accept: true },
    { type: 'answer', accept: false },
  ),
);

/** The moves of the specification, and who may make each. */
const LEGAL = {
  started: { by: 'assignee', from: ['Open'], to: 'Working' },
  done: { by: 'assignee', from: ['Open', 'Working'], to: 'Done' },
  handed_back: { by: 'assignee', from: ['Open', 'Working'], to: 'Open' },
  reopened: { by: 'creator', from: ['Done'], to: 'Open' },
  reassigned: { by: 'creator', from: ['Open', 'Working', 'Done'], to: 'Open' },
  cancelled: { by: 'creator', from: ['Open', 'Working', 'Done'], to: 'Cancelled' },
};

function expectLegal(before, who, { task, event }) {
  const move = LEGAL[event?.type];
  expect(task.status).toBe(move?.to ?? before.status);
  if (move)
    expect([who, move.from]).toEqual([
      move.by === 'creator' ? 'ana' : before.assigneePersonId,
      expect.arrayContaining([before.status]),
    ]);

  const changedHands = ['reassigned', 'handed_back'].includes(event?.type);
  expect(task.assignedRev, 'links die exactly when it changes hands').toBe(
    changedHands ? task.rev : before.assignedRev,
  );
  if (!changedHands) expect(task.assigneePersonId).toBe(before.assigneePersonId);
  if (who !== 'ana')
    expect([task.title, task.due?.day, task.groupId]).toEqual([
      before.title,
      before.due?.day,
      before.groupId,
    ]);
  if (who === 'kid') expect(event.type).toBe('done');

  expect(new Set(task.participantIds)).toEqual(
    new Set(['ana', task.assigneeUserId ?? 'ana', ...(task.groupId ? TEAM.participantIds : [])]),
  );
  expect(task.isChore && task.groupId).toBeFalsy();
  expect(task.rev).toBe(before.rev + 1);
  expect(task.lastEventAt).toBe(event?.at ?? before.lastEventAt);
  expect(task.closedAt !== null).toBe(['Done', 'Cancelled'].includes(task.status));
}

test('no sequence of commands by any mix of people breaks the transition, visibility or link rules', () => {
  const seen = new Set();
  const steps = fc.array(
    fc.tuple(fc.oneof(anyone, fc.constant('ana'), fc.constant('assignee')), anyAction),
    { minLength: 30 },
  );
  const property = fc.property(steps, taken => {
    let task = after();
    for (const [role, action] of taken) {
      const who = role === 'assignee' ? task.assigneePersonId : role;
      const decision = run(task, who, { requestId: task.request?.id ?? 'none', ...action });
      if (!task.participantIds.includes(who) && who !== task.assigneePersonId)
        expect(decision).toEqual({ outcome: 'refused', reason: 'notFound' });
      if (decision.outcome === 'deleted') expect(who).toBe('ana');
      if (decision.outcome === 'posted') expect(task.groupId).toBe('team');
      if (decision.outcome !== 'changed') continue;
      expectLegal(task, who, decision);
      seen.add(decision.event?.type);
      task = decision.task;
    }
  });
  fc.assert(property, { seed: 20270111, numRuns: 300 });
  expect([...seen]).toEqual(
    expect.arrayContaining([...Object.keys(LEGAL), 'request_declined', 'reopen_requested']),
  );
});

test('a late Start on a finished task does nothing, and on a cancelled one is refused', () => {
  expect(run(after(['maya', 'done']), 'maya', 'start')).toEqual({ outcome: 'unchanged' });
  expect(run(after(['ana', 'cancel']), 'maya', 'start')).toEqual({
    outcome: 'refused',
    reason: 'cancelled',
  });
});

test('a note is taken in any status, and the task keeps only short, recent ones', () => {
  const notes = [1, 2, 3, 4, 5, 6].map(n => [
    'maya',
    { type: 'note', text: String(n).repeat(2_000) },
  ]);
  const { recentNotes } = after(['ana', 'cancel'], ...notes);
  expect(recentNotes.map(({ text }) => text)).toEqual(
    [2, 3, 4, 5, 6].map(n => `${String(n).repeat(299)}…`),
  );
});

test('opening leaves no event and doesn’t restart the quiet clock', () => {
  expect(run(after(), 'maya', 'open')).toMatchObject({
    event: null,
    task: { openedAt: 2, lastEventAt: 1 },
  });
});

test('an answer settles only the request that the creator saw', () => {
  const first = after(['maya', { type: 'askTime', due: FRIDAY, text: '' }]);
  const second = run(first, 'maya', {
    type: 'askTime',
    due: { day: '2027-06-01', time: null },
    text: '',
  }).task;
  const accept = { type: 'answer', requestId: first.request.id, accept: true };
  expect(run(first, 'ana', accept).task).toMatchObject({ due: FRIDAY, request: null });
  expect(run(second, 'ana', accept)).toEqual({ outcome: 'refused', reason: 'requestChanged' });
});

test('an edit that changes nothing leaves no trace', () => {
  expect(run(after(), 'ana', { type: 'edit', fields: FIELDS })).toEqual({ outcome: 'unchanged' });
});
