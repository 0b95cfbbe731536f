import { changeGroup } from '@overto/domain/groups/changeGroup';
import { LIMITS } from '@overto/domain/limits';
import { submitCommands } from '@overto/domain/sync/submitCommands';
import { HOUR } from '@overto/domain/time/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { users } from '../../functions/src/accounts/store';
import { persons } from '../../functions/src/people/store';
import { all, read } from '../../functions/src/platform/collection';
import { events, removals } from '../../functions/src/tasks/store';
import { newId } from '../support/makers';
import { createWorld } from '../support/world';

const {
  db,
  clock,
  account,
  contact,
  handOff,
  act,
  submit,
  call,
  fire,
  task: stored,
} = await createWorld({ now: '2027-01-11T09:00Z' });

const create = (taskId, assignee) => ({
  type: 'create',
  taskId,
  assignee,
  fields: { title: 'Send the deck', details: '', due: null, sourceLang: 'en', groupId: null },
});
const refOf = user => ({ kind: 'account', id: user.id, name: user.displayName });
const outcomes = results => results.map(result => result.reason ?? result.status);
const moveTo = (user, timeZone) => users(db).doc(user.id).update({ timeZone });

async function pair() {
  const [ana, maya] = await Promise.all([account('Ana Weber'), account('Maya Chen')]);
  return { ana, maya, toMaya: await contact(ana, 'Boss', { email: maya.email }) };
}

describe('a batch', () => {
  test('is answered per command, and a replay changes nothing', async () => {
    const ana = await account();
    const taskId = newId();
    const commands = [
      create(taskId, refOf(ana)),
      { type: 'note', taskId, text: ' ' },
      { type: 'done', taskId: 'missing' },
      { type: 'note', taskId, text: 'Hi' },
    ].map(command => ({ ...command, id: newId() }));
    expect(outcomes(await submit(ana, ...commands))).toEqual([
      'applied',
      'invalid',
      'notFound',
      'applied',
    ]);
    expect(outcomes(await submit(ana, ...commands))).toEqual([
      'duplicate',
      'invalid',
      'notFound',
      'duplicate',
    ]);
    expect(await all(events(db, taskId))).toMatchObject([{ type: 'created' }, { text: 'Hi' }]);
  });

  test('holds 100 commands and no more', async () => {
    const ana = await account();
    const { id: taskId } = await handOff(ana, ana);
    const notes = Array(LIMITS.commandsPerCall).fill({ type: 'note', taskId, text: 'Hi' });
    await expect(submit(ana, ...notes, notes[0])).rejects.toThrow('invalid');
    expect((await submit(ana, ...notes)).at(-1)).toMatchObject({ status: 'applied', rev: 101 });
  });

  test('queued by one account is never applied as another’s', async () => {
    const { ana, maya } = await pair();
    const request = { senderId: ana.id, sentAt: 0, commands: [] };
    for (const caller of [maya, null])
      await expect(call(submitCommands, caller, request)).rejects.toThrow('notAllowed');
  });

  test('dates each event by its tap, and never in the future', async () => {
    const ana = await account();
    const task = await handOff(ana, ana);
    clock.advance(3 * HOUR);
    await submit(
      ana,
      { type: 'start', taskId: task.id, at: clock.now() - HOUR },
      { type: 'done', taskId: task.id, at: clock.now() + HOUR },
    );
    expect(await stored(task.id)).toMatchObject({
      startedAt: clock.now() - HOUR,
      closedAt: clock.now(),
    });
  });

  test('stops creating at the limit of active tasks', async () => {
    const limit = LIMITS.activeTasks;
    LIMITS.activeTasks = 2;
    onTestFinished(() => void (LIMITS.activeTasks = limit));
    const ana = await account();
    await act(ana, await handOff(ana, ana), { type: 'done' });
    await handOff(ana, ana);
    expect(
      outcomes(await submit(ana, create(newId(), refOf(ana)), create(newId(), refOf(ana)))),
    ).toEqual(['applied', 'tooManyTasks']);
  });
});

describe('who is on a task', () => {
  test('a contact is matched to an account by a hand-off, and not by being saved', async () => {
    const { ana, maya, toMaya } = await pair();
    expect(await read(persons(db).doc(toMaya.id))).toMatchObject({ userId: null });
    const task = await handOff(ana, toMaya);
    expect(task).toMatchObject({ participantIds: [ana.id, maya.id], assigneeName: 'Maya Chen' });
    expect(JSON.stringify(task)).not.toMatch(/@|Boss/);
  });

  test('nobody hands a task to a stranger’s account or contact, or edits that contact', async () => {
    const { ana, maya, toMaya } = await pair();
    const rename = {
      type: 'savePerson',
      personId: toMaya.id,
      details: { ...toMaya, name: 'Mine now' },
    };
    expect(
      outcomes(await submit(maya, create(newId(), refOf(ana)), create(newId(), toMaya), rename)),
    ).toEqual(Array(3).fill('unknownPerson'));
    await handOff(ana, toMaya);
    expect(await handOff(maya, ana)).toMatchObject({ assigneeUserId: ana.id });
  });

  test('a corrected address takes the active tasks from whoever had the wrong one', async () => {
    const { ana, maya, toMaya } = await pair();
    const ben = await account('Ben Ortiz');
    const [active, finished, queued] = [
      await handOff(ana, toMaya),
      await handOff(ana, toMaya),
      newId(),
    ];
    await act(maya, finished, { type: 'done' });
    await submit(ana, create(queued, toMaya), {
      type: 'savePerson',
      personId: toMaya.id,
      details: { ...toMaya, email: ben.email },
    });
    expect(await Promise.all([active.id, queued, finished.id].map(stored))).toMatchObject(
      [ben, ben, maya].map(({ id }) => ({ participantIds: [ana.id, id] })),
    );
    expect(await read(removals(db, maya.id).doc(active.id))).toMatchObject({ rev: 2 });
  });

  test('a task finished at a wrong address is reopened for the right one', async () => {
    const { ana, maya, toMaya } = await pair();
    const ben = await account('Ben Ortiz');
    const task = await act(maya, await handOff(ana, toMaya), { type: 'done' });
    await submit(ana, {
      type: 'savePerson',
      personId: toMaya.id,
      details: { ...toMaya, email: ben.email },
    });
    expect(await act(ana, task, { type: 'reopen' })).toMatchObject({
      status: 'Open',
      participantIds: [ana.id, ben.id],
    });
  });

  test('a correction also moves what other members handed to that contact', async () => {
    const { ana, maya, toMaya } = await pair();
    const [sam, mistyped, groupId] = [
      await account('Sam Kerr'),
      await contact(ana, 'Sam'),
      newId(),
    ];
    await call(changeGroup, ana, {
      type: 'create',
      groupId,
      name: 'Team',
      kind: 'team',
      members: [toMaya, mistyped],
    });
    const task = await handOff(maya, mistyped, { groupId });
    await submit(ana, {
      type: 'savePerson',
      personId: mistyped.id,
      details: { ...mistyped, email: sam.email },
    });
    const moved = await stored(task.id);
    expect(moved).toMatchObject({ assigneeUserId: sam.id, assignedRev: moved.rev });
  });

  test('a deleted task leaves removal records, takes its history, and its id is never used again', async () => {
    const { ana, maya, toMaya } = await pair();
    const { id: taskId } = await handOff(ana, toMaya);
    expect(outcomes(await submit(maya, { type: 'delete', taskId }))).toEqual(['notAllowed']);
    expect(outcomes(await submit(ana, { type: 'delete', taskId }, create(taskId, toMaya)))).toEqual(
      ['applied', 'notFound'],
    );
    await fire('clearAwayTask', { params: { taskId } });
    expect(await all(events(db, taskId))).toEqual([]);
    for (const { id } of [ana, maya])
      expect(await all(removals(db, id))).toMatchObject([{ taskId, rev: 2 }]);
  });
});

describe('a due date', () => {
  test('set in Tokyo stays that day through edits in Los Angeles', async () => {
    const ana = await account('Ana Weber', { timeZone: 'Asia/Tokyo' });
    const task = await handOff(ana, await contact(ana), { due: { day: '2027-01-15', time: null } });
    await moveTo(ana, 'America/Los_Angeles');
    for (const title of ['One', 'Two', 'Three'])
      await act(ana, task, { type: 'edit', fields: { title } });
    expect(await stored(task.id)).toMatchObject({
      due: { day: '2027-01-15' },
      dueAt: Date.parse('2027-01-15T23:59:59.999+09:00'),
    });
  });

  test('keeps its hour and zone when moved across a clock change', async () => {
    const ana = await account('Ana Weber', { timeZone: 'America/New_York' });
    const task = await handOff(ana, ana, { due: { day: '2027-03-13', time: '19:00' } });
    await moveTo(ana, 'Europe/Madrid');
    const moved = await act(ana, task, {
      type: 'edit',
      fields: { due: { day: '2027-03-14', time: '19:00' } },
    });
    expect([task.dueAt, moved.dueAt]).toEqual(
      ['2027-03-13T19:00-05:00', '2027-03-14T19:00-04:00'].map(Date.parse),
    );
  });

  test('with no time ends where the assignee lives, or in UTC if their zone is nonsense', async () => {
    const { ana, maya, toMaya } = await pair();
    const dueAt = async () =>
      (await handOff(ana, toMaya, { due: { day: '2027-01-15', time: null } })).dueAt;
    await moveTo(maya, 'America/Los_Angeles');
    expect(await dueAt()).toBe(Date.parse('2027-01-15T23:59:59.999-08:00'));
    await moveTo(maya, 'Mars/Olympus');
    expect(await dueAt()).toBe(Date.parse('2027-01-15T23:59:59.999Z'));
  });
});
