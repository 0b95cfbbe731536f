import { DAY, HOUR } from '@overto/domain/time/durations';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { isStuck } from '../../app/src/repositories/outbox';
import { newId } from '../../app/src/services/newId';
import { create, Device, pass } from './device';
import { MemoryServer } from './memoryServer';

let server: MemoryServer;
let maya: Device;

const anaDoes = (...intents) =>
  server.submit(
    'ana',
    intents.map(intent => ({ ...intent, id: newId(), at: Date.now() })),
  );
const note = (taskId: string, text = 'On it') => ({ type: 'note', taskId, text });
const typesOf = (taskId: string) =>
  server.events.filter(event => event.taskId === taskId).map(({ type }) => type);

async function restartOffline(device: Device) {
  device.isOnline = false;
  return device.start();
}

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date('2027-01-11T09:00Z') });
  vi.clearAllTimers();
  server = new MemoryServer();
  anaDoes(create('deck', 'maya'));
  maya = await new Device(server, 'maya').start();
  await pass(1_000);
});

describe('the outbox', () => {
  test('a note whose reply never came is there once after a restart', async () => {
    maya.faultFor = () => 'replyLost';
    maya.sync.submit(note('deck'));
    await pass(30);
    maya.faultFor = () => null;
    await maya.start();
    await pass();
    expect(typesOf('deck')).toEqual(['created', 'note']);
    expect(maya.view.outbox).toEqual([]);
  });

  test('a call waits behind a long outbox for as long as it drains, and not behind a dead one', async () => {
    maya.latency = () => 5_000;
    maya.sync.submit(...range(250).map(count => note('deck', `Note ${count}`)));
    const slow = maya.sync.drained().then(() => typesOf('deck').length);
    await pass();
    expect(await slow).toBe(251);

    maya.faultFor = () => 'dropped';
    maya.sync.submit(note('deck'));
    const dead = maya.sync.drained().catch(({ reason }) => reason);
    await pass(16_000);
    expect(await dead).toBe('offline');
  });

  test('a create, a note and Done outlast a lost reply with no error', async () => {
    const faults = ['replyLost'];
    maya.faultFor = () => faults.pop() ?? null;
    maya.sync.submit(create('own', 'maya'), note('own'), { type: 'done', taskId: 'own' });
    await pass();
    expect(typesOf('own')).toEqual(['created', 'note', 'done']);
    expect(maya.refusals).toEqual([]);
  });

  test('an offline Start on a task cancelled since is rolled back, and the assignee is told', async () => {
    maya.setOnline(false);
    maya.sync.submit({ type: 'start', taskId: 'deck' });
    expect(maya.tasks[0].status).toBe('Working');
    expect(maya.view.pending).toContain('deck');
    await pass(HOUR);
    anaDoes({ type: 'cancel', taskId: 'deck' });
    maya.setOnline(true);
    await pass();
    expect(maya.tasks[0].status).toBe('Cancelled');
    expect(maya.refusals).toMatchObject([{ refusal: 'cancelled' }]);
    expect(maya.view.pending.size).toBe(0);
  });

  test('an acknowledged change stays on screen until the listener brings it', async () => {
    maya.isStalled = true;
    maya.sync.submit({ type: 'done', taskId: 'deck' });
    await pass();
    expect(maya.tasks[0].status).toBe('Done');
    expect(maya.view.pending.size).toBe(0);
  });

  test('a change that keeps failing is shown, holds up only its own task, and is never dropped', async () => {
    maya.faultFor = commands =>
      commands.some(({ taskId }) => taskId === 'deck') ? 'serverError' : null;
    maya.sync.submit(note('deck'), { type: 'done', taskId: 'deck' }, create('own', 'maya'));
    await pass(HOUR);
    expect([typesOf('deck'), typesOf('own')]).toEqual([['created'], ['created']]);
    expect(maya.view.outbox.filter(isStuck)).toMatchObject([{ change: { type: 'note' } }]);
    maya.faultFor = () => null;
    await pass();
    expect(typesOf('deck')).toEqual(['created', 'note', 'done']);
  });

  test('after a brief outage, changes still travel together', async () => {
    const sizes = [];
    maya.faultFor = commands => (sizes.push(commands.length) <= 2 ? 'serverError' : null);
    range(40).forEach(index => maya.sync.submit(create(`task${index}`, 'ana')));
    await pass();
    expect(sizes).toEqual([40, 40, 1, 39]);
  });

  test('an event has the time of its tap, on a device whose clock is a day fast', async () => {
    maya.clockError = DAY;
    maya.setOnline(false);
    const tappedAt = Date.now();
    maya.sync.submit({ type: 'done', taskId: 'deck' });
    await pass(HOUR);
    maya.setOnline(true);
    await pass();
    expect(server.tasks.get('deck')!.closedAt).toBe(tappedAt + maya.latency());
  });

  test('a create replayed after forty days doesn’t bring back a task deleted meanwhile', async () => {
    maya.isStalled = true;
    maya.faultFor = () => 'replyLost';
    maya.sync.submit(create('own', 'maya'));
    await pass(100);
    await restartOffline(maya);
    server.submit('maya', [{ type: 'delete', taskId: 'own', id: 'x', at: Date.now() }]);
    await pass(40 * DAY);
    maya.faultFor = () => null;
    maya.setOnline(true);
    await pass();
    expect(maya.tasks.map(({ id }) => id)).toEqual(['deck']);
    expect(maya.view.outbox).toEqual([]);
  });
});

describe('the copy', () => {
  test('catches up on waking when its stream had stalled', async () => {
    maya.isStalled = true;
    anaDoes({ type: 'cancel', taskId: 'deck' });
    await pass();
    await maya.sync.wake();
    await pass(100);
    expect(maya.tasks[0].status).toBe('Cancelled');
    expect(maya.told).toEqual(['news of deck']);
  });

  test('loads in full once, and again only after removal records may have expired', async () => {
    await restartOffline(maya);
    await pass(20 * DAY);
    maya.setOnline(true);
    await pass();
    expect(maya.fullLoads).toBe(1);

    await restartOffline(maya);
    anaDoes({ type: 'delete', taskId: 'deck' });
    await pass(31 * DAY);
    maya.setOnline(true);
    await pass();
    expect([maya.fullLoads, maya.tasks]).toEqual([2, []]);
  });

  test('keeps a task for someone who was taken off it and added back', async () => {
    maya.setOnline(false);
    anaDoes(
      ...['ben', 'maya'].map(to => ({
        type: 'reassign',
        taskId: 'deck',
        assignee: create('', to).assignee,
      })),
    );
    maya.setOnline(true);
    await pass();
    expect(maya.tasks).toMatchObject([{ id: 'deck', rev: 3 }]);
  });

  test.each(['{"cut off', '{"a":1}', '[null]'])(
    'is rebuilt when %s is found in it, and the outbox is untouched',
    async damage => {
      maya.setOnline(false);
      maya.sync.submit(note('deck'));
      await pass(HOUR);
      maya.storage.values.set(
        [...maya.storage.values.keys()].find(key => key.includes('/copy/tasks/'))!,
        damage,
      );
      await maya.start();
      maya.setOnline(true);
      await pass();
      expect(maya.fullLoads).toBe(2);
      expect(maya.tasks).toMatchObject([{ id: 'deck', lastEvent: { text: 'On it' } }]);
    },
  );

  test('holds 3,000 large tasks, rewrites little for a change, and gives way to the outbox when the disk fills', async () => {
    anaDoes(
      ...range(2_999).map(index => create(`task${index}`, 'maya', { details: 'x'.repeat(1_000) })),
    );
    await pass();
    maya.storage.bytesWritten = 0;
    anaDoes(note('deck'));
    await pass();
    expect(maya.storage.bytesWritten).toBeLessThan(maya.storage.size / 50);
    expect((await restartOffline(maya)).tasks).toHaveLength(3_000);

    maya.storage.capacity = maya.storage.size;
    maya.sync.submit(note('deck', 'Kept'));
    await pass();
    expect((await maya.start()).view.outbox).toMatchObject([{ change: { text: 'Kept' } }]);
    maya.setOnline(true);
    await pass();
    expect(maya.tasks).toHaveLength(3_000);
    expect(server.tasks.get('deck')!.lastEvent.text).toBe('Kept');
  });

  test('says so when even an empty disk can’t take a change, and still sends it', async () => {
    maya.storage.capacity = 0;
    maya.sync.submit(note('deck'));
    await pass();
    expect(maya.told).toContain('notStored');
    expect(typesOf('deck')).toEqual(['created', 'note']);
  });

  test('isn’t set back by a second tab that is behind', async () => {
    const stale = server.changesSince('maya', { tasks: 0, rest: 0 });
    const other = await new Device(server, 'maya', maya.storage).start();
    other.isStalled = true;
    anaDoes(note('deck', 'Newer'));
    await pass();
    stale.forEach(changes => other.sync.replica.receive(changes));
    await pass();
    expect((await restartOffline(other)).tasks).toMatchObject([{ lastEvent: { text: 'Newer' } }]);
  });
});

describe('a change of account', () => {
  test('shows, stores and sends nothing of the account before', async () => {
    maya.setOnline(false);
    maya.sync.submit(note('deck'));
    await maya.sync.close();
    await maya.sync.replica.disk.clear();
    const ben = await new Device(server, 'ben', maya.storage).start();
    server
      .changesSince('maya', { tasks: 0, rest: 0 })
      .forEach(late => maya.sync.replica.receive(late));
    await pass();
    expect([ben.tasks, ben.view.outbox, typesOf('deck')]).toEqual([[], [], ['created']]);
    expect([...ben.storage.values.keys()].filter(key => key.includes('/maya/copy'))).toEqual([]);

    maya.isOnline = true;
    await maya.start();
    await pass();
    expect(typesOf('deck'), 'once she returns').toEqual(['created', 'note']);
  });

  test('is reported when a queued create meets a deleted account', async () => {
    server.deletedUsers.add('maya');
    maya.sync.submit(create('own', 'maya'));
    await pass();
    expect([maya.told, typesOf('own')]).toEqual([['accountGone'], []]);
  });
});
