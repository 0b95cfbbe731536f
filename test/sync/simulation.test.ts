import { DAY } from '@overto/domain/time/durations';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { typedTextOf } from '../../app/src/repositories/outbox';
import { create, Device, pass } from './device';
import { MemoryServer } from './memoryServer';

const USERS = ['ana', 'maya'];

const step = fc.record({
  device: fc.nat(2),
  task: fc.nat(),
  to: fc.constantFrom(...USERS, 'ben'),
  wait: fc.constantFrom(0, 0, 10, 300, 5_000),
  deed: fc.constantFrom(
    'create',
    'create',
    'note',
    'note',
    'note',
    'start',
    'done',
    'reopen',
    'handBack',
    'reassign',
    'cancel',
    'delete',
    'toggleNetwork',
    'restart',
    'changeClock',
  ),
});

const weather = fc.record({
  latencies: fc.infiniteStream(fc.constantFrom(1, 20, 400, 3_000)),
  faults: fc.infiniteStream(
    fc.constantFrom(null, null, null, 'dropped', 'replyLost', 'serverError'),
  ),
});

async function take(device: Device, { deed, task, to }, index: number, notes: string[]) {
  if (deed === 'toggleNetwork') return device.setOnline(!device.isOnline);
  if (deed === 'restart') return device.start();
  if (deed === 'changeClock') return (device.clockError = ((task % 7) - 3) * DAY);
  if (deed === 'create') return device.sync.submit(create(`task${index}`, to));

  const taskId = device.tasks[task % device.tasks.length]?.id;
  if (!taskId) return;
  if (deed === 'note') notes.push(`note ${index}`);
  const extra = {
    note: { text: `note ${index}` },
    handBack: { text: '' },
    reassign: { assignee: create('', to).assignee },
  }[deed];
  device.sync.submit({ type: deed, taskId, ...extra });
}

test('whatever goes wrong, devices end equal to the server and no note is lost or doubled', async () => {
  const totals = { kept: 0, refused: 0 };
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 80, maxLength: 120 }),
    weather,
    async (steps, { latencies, faults }) => {
      vi.useFakeTimers({ now: new Date('2027-01-11') });
      vi.clearAllTimers();
      const server = new MemoryServer();
      const devices = await Promise.all(
        [...USERS, 'ana'].map(userId => new Device(server, userId).start()),
      );
      await pass(1_000);
      for (const device of devices) {
        device.latency = () => latencies.next().value;
        device.faultFor = () => faults.next().value;
      }

      const notes: string[] = [];
      for (const [index, next] of steps.entries()) {
        await take(devices[next.device], next, index, notes);
        await pass(next.wait);
      }
      for (const device of devices) {
        device.faultFor = () => null;
        device.setOnline(true);
      }
      await pass();

      const refused = devices.flatMap(device =>
        device.view.outbox.map(({ change }) => typedTextOf(change)),
      );
      const kept = server.events.filter(({ type }) => type === 'note').map(({ text }) => text);
      expect([...kept, ...refused].filter(text => text.startsWith('note')).sort()).toEqual(
        notes.sort(),
      );
      expect(server.events.filter(({ at }) => at > Date.now())).toEqual([]);
      for (const device of devices) {
        const expected = sortBy(server.tasksOf(device.userId), ['id']);
        expect(device.view.outbox.filter(({ refusal }) => !refusal)).toEqual([]);
        expect(device.tasks).toEqual(expected);
        device.isOnline = false;
        expect((await device.start()).tasks, 'on disk').toEqual(expected);
      }
      totals.kept += kept.length;
      totals.refused += refused.length;
    },
  );

  // The back-off's jitter would otherwise differ from run to run.
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  await fc.assert(property, { seed: 20270111, numRuns: 40, endOnFailure: true });
  expect(totals.kept).toBeGreaterThan(100);
  expect(totals.refused).toBeGreaterThan(10);
});
