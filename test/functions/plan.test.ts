import { planEvent } from '@overto/domain/plan/planEvent';
import { beforeEach, expect, test } from 'vitest';
import { fakeModel } from '../fakes/fakeModel';
import { fakePlaces } from '../fakes/fakePlaces';
import { createWorld } from '../support/world';

const { server, db, account, call } = await createWorld({
  now: '2027-01-12T03:00Z',
  places: fakePlaces,
});

// It is still January 11 for her.
const ana = await account('Ana Weber', { timeZone: 'America/Los_Angeles' });
const plan = event =>
  call(planEvent, ana, {
    description: 'Team picnic',
    day: '2027-06-12',
    location: 'Testville',
    ...event,
  });

beforeEach(() => {
  server.model = null;
});

test('plans for the place and its weather, and saves nothing', async () => {
  const { groupName, checklist, surroundings } = await plan();
  expect(groupName).toBe('Team picnic');
  expect(checklist).toContainEqual({ title: 'Make a plan for wet weather', day: '2027-06-05' });
  expect(surroundings).toMatchObject({
    name: 'Testville, United Kingdom',
    weather: { wetDays: 12 },
    nearby: [{ name: 'Mockton', kilometres: 11 }],
  });
  const collections = (await db.listCollections()).map(({ id }) => id);
  expect(collections.sort()).toEqual(['aiRuns', 'counters', 'users']);
});

test('an unknown place still gets its checklist', async () => {
  const { checklist, surroundings } = await plan({ location: 'Our back garden' });
  expect(surroundings).toBeNull();
  expect(checklist).toHaveLength(7);
});

test('takes the user’s today, and refuses a day before it', async () => {
  const { checklist } = await plan({ day: '2027-01-11' });
  expect(new Set(checklist.map(({ day }) => day))).toEqual(new Set(['2027-01-11']));
  await expect(plan({ day: '2027-01-10' })).rejects.toThrow('invalid');
});

test('a model proposes the steps, and code dates them', async () => {
  const steps = [
    { title: 'Bring blankets', daysBefore: 0 },
    { title: 'Reserve the lawn', daysBefore: 700 },
  ];
  server.model = fakeModel(
    { groupName: 'Summer picnic', steps },
    { groupName: 'No steps', steps: [] },
  );
  expect(await plan()).toMatchObject({
    groupName: 'Summer picnic',
    checklist: [
      { title: 'Reserve the lawn', day: '2027-01-11' },
      { title: 'Bring blankets', day: '2027-06-12' },
    ],
  });
  await expect(plan()).rejects.toThrow('unreadable');
});
