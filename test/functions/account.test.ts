import { assembleExport, exportData } from '@overto/domain/accounts/exportData';
import { DAY, HOUR } from '@overto/domain/time/durations';
import { chunk, mapValues, range, sumBy, uniq } from 'es-toolkit';
import { execa } from 'execa';
import { describe, expect, test } from 'vitest';
import { extendPro } from '../../functions/src/accounts/extendPro';
import { users } from '../../functions/src/accounts/store';
import { groups } from '../../functions/src/groups/store';
import { all } from '../../functions/src/platform/collection';
import { events, messages, tasks } from '../../functions/src/tasks/store';
import { livedInAccount } from '../support/livedInAccount';
import { createWorld } from '../support/world';

const world = await createWorld({ now: '2027-01-11T09:00Z' });
const { db, clock, call, fire, account, handOff, act, task } = world;
const life = await livedInAccount(world);

async function exportOf(user, onPage = page => page) {
  return assembleExport(request => call(exportData, user, request).then(onPage), clock.now());
}

describe('an export', () => {
  test("holds all of the user's records, with dates that anyone can read", async () => {
    const { format, exportedAt, ...file } = JSON.parse(await exportOf(life.zelda));

    expect({ format, exportedAt }).toEqual({ format: 1, exportedAt: '2027-01-11T09:00:00.000Z' });
    expect(mapValues(file, records => records.length)).toEqual({
      users: 1,
      persons: 2,
      tasks: 6,
      notesElsewhere: 1,
      messagesElsewhere: 0,
      marks: 1,
      groups: 1,
      kids: 1,
      stamps: 1,
      deliveries: 4,
      stoppedSenders: 1,
      aiRuns: 1,
    });
    expect(file.users[0]).toMatchObject({
      email: life.zelda.email,
      proUntil: '2027-03-12T09:00:00.000Z',
    });
    expect(file.notesElsewhere[0].text).toBe('The landlord is away');
    const banners = file.tasks.find(({ title }) => title === 'Order banners');
    expect(banners.events.map(({ type }) => type)).toEqual(['created', 'done']);
    expect(banners.messages.map(({ text }) => text).sort()).toEqual(['Blue or green?', 'Green']);
  });

  test("holds nothing private of anyone else's, and is for account holders alone", async () => {
    const text = await exportOf(life.zelda);
    const secrets = [
      life.luis.email,
      life.ben.companyValues,
      life.takenOff.title,
      'Said after she left',
      life.pip.deviceId,
      life.plumbersLink,
    ];
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
    await expect(exportOf(life.pip)).rejects.toThrow('signedOut');
  });

  test.each([
    ['marks', 'users/another/marks/a'],
    ['tasks', 'persons/a'],
    ['notesElsewhere', 'tasks/__reserved__'],
  ])('of %s does not go on from %s', async (section, after) => {
    const request = { wanted: [{ section, after }] };
    await expect(call(exportData, life.zelda, request)).rejects.toThrow(/^invalid$/);
  });

  test('comes whole, in small pages, when tasks are many and long', async () => {
    const busy = await account();
    const model = await act(busy, await handOff(busy, busy), { type: 'done' });
    const ids = ['constructor', ...range(1_100).map(index => `t${index}`)];
    for (const some of chunk(ids, 250)) {
      const batch = db.batch();
      for (const id of some) {
        const details = id.startsWith('t1') ? '🙂'.repeat(5_000) : '';
        batch.set(tasks(db).doc(id), { ...model, id, details });
        batch.set(events(db, id).doc('2'), { ...model.lastEvent, taskId: id });
      }
      await batch.commit();
    }

    const sizes = [];
    const file = JSON.parse(
      await exportOf(busy, page => {
        sizes.push(Buffer.byteLength(JSON.stringify(page)));
        return page;
      }),
    );

    expect(file.tasks.map(({ id }) => id).sort()).toEqual([model.id, ...ids].sort());
    expect(uniq(file.tasks.map(each => each.events.at(-1).type))).toEqual(['done']);
    expect(Math.max(...sizes)).toBeLessThan(4_500_000);
    expect(sumBy(sizes, size => size)).toBeGreaterThan(5_000_000);
  });
});

/** Gives the event that the change sets off. */
async function rename({ id }, displayName: string) {
  const ref = db.doc(`users/${id}`);
  const before = await ref.get();
  await ref.update({ displayName });
  return { params: { userId: id }, data: { before, after: await ref.get() } };
}

test('a changed name reaches tasks, history, chat and groups', async () => {
  const { zelda, hers, inGroup, takenOff, groupId } = life;
  await fire('carryName', await rename(zelda, 'Zed Quimby'));

  expect(await task(hers.id)).toMatchObject({
    creatorName: 'Zed Quimby',
    assigneeName: 'Ben Ortiz',
  });
  expect(await task(inGroup.id)).toMatchObject({
    creatorName: 'Luis Ramos',
    assigneeName: 'Zed Quimby',
    lastEvent: { actorName: 'Zed Quimby' },
  });
  const others = await Promise.all([
    task(takenOff.id),
    all(events(db, takenOff.id)),
    all(messages(db, inGroup.id)),
    groups(db)
      .doc(groupId)
      .get()
      .then(group => group.data()),
  ]);
  for (const text of others.map(records => JSON.stringify(records))) {
    expect(text).toContain('Zed Quimby');
    expect(text).not.toContain('Zelda');
  }
});

test('a name is carried five times an hour, and after that only the latest follows', async () => {
  const maya = await account();
  const { id } = await handOff(maya, maya);
  for (const count of range(1, 6)) await fire('carryName', await rename(maya, `Maya ${count}`));
  const [sixth, seventh] = [await rename(maya, 'Maya 6'), await rename(maya, 'Maya 7')];

  await fire('carryName', sixth);
  await expect(fire('carryName', seventh)).rejects.toThrow('too often');
  expect((await task(id)).creatorName).toBe('Maya 5');
  clock.advance(HOUR);
  await fire('carryName', seventh);
  expect((await task(id)).creatorName).toBe('Maya 7');
});

describe.concurrent("the operator's command", () => {
  const pro = (...words) =>
    execa('npm', ['run', '--silent', 'pro', '--', world.projectId, ...words], { reject: false });
  const proUntilOf = async ({ id }) => (await users(db).doc(id).get()).data().proUntil;

  test('adds days to the Pro that is left', async () => {
    const maya = await account('Maya Chen', { proUntil: Date.parse('2100-01-01T00:00Z') });
    const { stdout } = await pro(maya.email.toUpperCase(), '30');
    expect(stdout).toBe(`${maya.email} has Pro until 2100-01-31T00:00:00.000Z.`);
    expect(await proUntilOf(maya)).toBe(maya.proUntil + 30 * DAY);
  });

  test('counts from now when Pro has lapsed, and makes no account', async () => {
    const { email } = await account('Maya Chen', { proUntil: 0 });
    expect(await extendPro(db, email, 30, clock.now())).toBe(clock.now() + 30 * DAY);
    expect(await extendPro(db, 'nobody@example.com', 30, clock.now())).toBeNull();
  });

  test('says how to use it when the days are not a count', async () => {
    const { exitCode, stderr } = await pro('maya@example.com', 'soon');
    expect({ exitCode, stderr }).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
