import { changeGroup } from '@overto/domain/groups/changeGroup';
import { writeReport } from '@overto/domain/writers/writeReport';
import { beforeEach, expect, test } from 'vitest';
import { claimGroupPlaces } from '../../functions/src/groups/followAccount';
import { fakeModel } from '../fakes/fakeModel';
import { newId } from '../support/makers';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';
import { groupMakers } from './groupMakers';

const world = await createWorld({ now: '2027-01-04T10:00Z' });
const { server, clock, account, contact, handOff, act, call } = world;

const ana = await account('Ana Weber', { timeZone: 'America/Los_Angeles' });
const ben = await account('Ben Ortiz');
const groupId = newId();
const members = [await contact(ana, 'Ben', { email: ben.email })];
await call(changeGroup, ana, { type: 'create', groupId, name: 'Launch', kind: 'team', members });

async function finishedAt(moment, who, fields) {
  clock.set(moment);
  await act(who, await handOff(ana, who, fields), { type: 'done' });
}

// In Los Angeles, the last minute of Sunday and the first of Monday.
await finishedAt('2027-01-11T07:59Z', ana, { title: 'File expenses' });
await finishedAt('2027-01-11T08:00Z', ben, { title: 'Book the hall', groupId });
clock.set('2027-01-14T20:00Z');
await handOff(ana, ben, { title: 'Renew the lease', due: { day: '2027-01-15', time: null } });
await handOff(ben, ben, { title: 'Order banners', groupId });
await handOff(ben, ben, { title: 'Look for a new job' });

const review = { kind: 'review', from: '2027-01-01', to: '2027-01-10' };
const week = { kind: 'week' };
const summary = { kind: 'summary', groupId };
const oneOnOne = { kind: 'oneOnOne', groupId, personId: ben.id, companyValues: 'Teamwork' };

const pointsOf = report => report.sections.flatMap(({ points }) => points);
const titlesIn = report =>
  new Set(pointsOf(report).flatMap(({ citations }) => citations.map(({ title }) => title)));

beforeEach(() => {
  server.model = null;
});

test.each([
  [review, ['File expenses']],
  [week, ['Renew the lease', 'Book the hall']],
  [summary, ['Book the hall', 'Order banners']],
  [oneOnOne, ['Book the hall', 'Renew the lease', 'Order banners']],
])('$kind draws on the right tasks, by the reader’s own days', async (request, titles) => {
  expect(titlesIn(await call(writeReport, ana, request))).toEqual(new Set(titles));
});

test.each([summary, oneOnOne])('$kind is for the group’s leaders', async request => {
  await expect(call(writeReport, ben, request)).rejects.toThrow('notAllowed');
  await expect(call(writeReport, await account('Eve'), request)).rejects.toThrow('notFound');
});

test('refuses a 1:1 with someone outside the group, and a period that runs backwards', async () => {
  await expect(call(writeReport, ana, { ...oneOnOne, personId: 'eve' })).rejects.toThrow(
    'notFound',
  );
  await expect(call(writeReport, ana, { ...review, to: '2026-01-01' })).rejects.toThrow('invalid');
});

test.each([review, week, summary, oneOnOne])(
  'a model rewords $kind, and its citations stay',
  async request => {
    const plain = await call(writeReport, ana, request);
    server.model = fakeModel(({ input }) => ({
      overview: 'A good stretch.',
      points: JSON.parse(input).points.map(() => 'Nicely put.'),
    }));
    const worded = await call(writeReport, ana, request);
    expect(worded.overview).toBe('A good stretch.');
    expect(pointsOf(worded).map(point => point.citations)).toEqual(
      pointsOf(plain).map(point => point.citations),
    );

    server.model = fakeModel('Here is your report');
    await expect(call(writeReport, ana, request)).rejects.toThrow('unreadable');
  },
);

test('a sentence in which the model invents a number is not used', async () => {
  server.model = fakeModel({ overview: 'I cut costs by 40%.', points: ['I filed the expenses.'] });
  const report = await call(writeReport, ana, review);
  expect(report.overview).toContain('I finished one task.');
  expect(pointsOf(report)[0].text).toBe('I filed the expenses.');
});

test('a 1:1 counts what a member finished through links before signing up', async () => {
  const lead = await account('Lea');
  const asContact = await contact(lead, 'Sam');
  const { id } = await groupMakers(world).found(lead, asContact);
  await handOff(lead, asContact, { title: 'Paint', groupId: id });
  const { latestToken, tap } = postOffice(world);
  await tap(await latestToken(asContact.email), { type: 'done' });
  const sam = await account('Sam Okafor', { email: asContact.email });
  await claimGroupPlaces(server, sam);

  const report = await call(writeReport, lead, { ...oneOnOne, groupId: id, personId: sam.id });
  expect(titlesIn(report)).toEqual(new Set(['Paint']));
});
