import { changeGroup } from '@overto/domain/groups/changeGroup';
import { refOfMember } from '@overto/domain/groups/group';
import { describe, expect, test } from 'vitest';
import {
  claimGroupPlaces,
  leaveAllGroups,
  renameInGroups,
} from '../../functions/src/groups/followAccount';
import { newAddress, newId } from '../support/makers';
import { createWorld } from '../support/world';
import { groupMakers, refOf } from './groupMakers';
import { kidMakers } from './kidMakers';

const world = await createWorld();
const { account, call, contact, handOff, server, submit, task } = world;
const { change, found, groupOf, stop, team } = groupMakers(world);

const namesIn = group => group.members.map(({ name }) => name);

describe('making a group', () => {
  test('a retry makes one group, and nobody else can take its id', async () => {
    const [ana, eve] = await Promise.all([account('Ana'), account('Eve')]);
    const members = [await contact(ana, 'Sam')];
    const request = { type: 'create', groupId: newId(), name: ' Q3\n launch', kind: 'team' };
    await call(changeGroup, ana, { ...request, members });
    await call(changeGroup, ana, { ...request, members });

    await expect(call(changeGroup, eve, { ...request, members: [] })).rejects.toThrow('notFound');
    const group = await groupOf(request.groupId);
    expect(group).toMatchObject({ name: 'Q3 launch', leaderIds: [ana.id] });
    expect(namesIn(group)).toEqual(['Ana', 'Sam']);
  });

  test('an account is one member under its own name, and no address is shown', async () => {
    const [ana, ben] = await Promise.all([account('Ana'), account('Ben Ortiz')]);
    const asContact = await contact(ana, 'Ben from sales', { email: ben.email });
    const herself = await contact(ana, 'Me at work', { email: ana.email });
    const group = await found(ana, asContact, herself);
    const after = await change(ana, group, { type: 'add', members: [refOf(ben)] });

    expect(namesIn(after)).toEqual(['Ana', 'Ben Ortiz']);
    expect(JSON.stringify(after)).not.toContain('@');
  });

  test('kids, strangers, others’ contacts and whoever stopped the leader are left out', async () => {
    const [ana, eve] = await Promise.all([account('Ana'), account('Eve')]);
    const { kid } = await kidMakers(world).addKid(ana, 'Leo');
    const [sam, tess, theirs] = await Promise.all([
      contact(ana, 'Sam'),
      contact(ana, 'Tess'),
      contact(eve, 'Max'),
    ]);
    await stop(ana, tess.email);
    const leo = { id: kid.id, name: 'Leo' };
    const members = [{ ...leo, kind: 'kid' }, { ...leo, kind: 'account' }, refOf(eve), theirs];
    const { id: groupId } = await found(ana);

    const { leftOut } = await call(changeGroup, ana, {
      type: 'add',
      groupId,
      members: [...members, tess, sam],
    });

    expect(leftOut).toEqual([
      ...members.map(({ name }) => ({ name, reason: 'unknownPerson' })),
      { name: 'Tess', reason: 'stopped' },
    ]);
    expect(namesIn(await groupOf(groupId))).toEqual(['Ana', 'Sam']);
  });
});

describe('roles', () => {
  test('only a leader changes a group, and to an outsider it does not exist', async () => {
    const { ben, cy, group } = await team();
    const eve = await account('Eve');
    const changes = [
      { type: 'create', name: 'Mine', kind: 'team', members: [] },
      { type: 'edit', name: 'Mine', kind: 'team' },
      { type: 'add', members: [] },
      { type: 'remove', personId: cy.id },
      { type: 'setLeader', personId: ben.id, leads: true },
      { type: 'delete' },
    ];

    for (const asked of changes) {
      await expect(change(ben, group, asked)).rejects.toThrow('notAllowed');
      await expect(change(eve, group, asked)).rejects.toThrow('notFound');
    }
    await expect(change(eve, { id: newId() }, { type: 'leave' })).rejects.toThrow('notFound');
    expect(await groupOf(group.id)).toEqual(group);
  });

  test('a leader steps down only once there is another, who must have an account', async () => {
    const { ana, ben, group } = await team();
    const sam = await contact(ana, 'Sam');
    await change(ana, group, { type: 'add', members: [sam] });
    const lead = ({ id }, leads) => change(ana, group, { type: 'setLeader', personId: id, leads });

    await expect(lead(ana, false)).rejects.toThrow('lastLeader');
    await expect(lead(sam, true)).rejects.toThrow('notAllowed');
    await lead(ben, true);
    expect((await lead(ana, false)).leaderIds).toEqual([ben.id]);
  });

  test('any member hands a group’s task to a member who has no account', async () => {
    const { ana, ben, group } = await team();
    const grown = await change(ana, group, { type: 'add', members: [await contact(ana, 'Sam')] });
    const sam = refOfMember(grown.members.at(-1));

    expect(await handOff(ben, sam, { groupId: group.id })).toMatchObject({
      assigneeName: 'Sam',
      assigneeUserId: null,
    });
    await expect(handOff(ben, sam)).rejects.toThrow('unknownPerson');
  });
});

describe('a group follows its people', () => {
  test('a new account takes its contact’s place, unless it stopped that leader', async () => {
    const [ana, eve] = await Promise.all([account('Ana'), account('Eve')]);
    const email = newAddress();
    const wanted = await found(ana, await contact(ana, 'Sammy', { email }));
    const unwanted = await found(eve, await contact(eve, 'Sam', { email }));
    const shared = await handOff(ana, ana, { groupId: wanted.id });
    await stop(eve, email);

    const sam = await account('Sam Okafor', { email });
    await claimGroupPlaces(server, sam);

    expect(namesIn(await groupOf(wanted.id))).toEqual(['Ana', 'Sam Okafor']);
    expect((await task(shared.id)).participantIds).toEqual([ana.id, sam.id]);
    expect(await groupOf(unwanted.id)).toEqual(unwanted);
  });

  test('correcting a mistyped address takes the group from whoever had it', async () => {
    const [ana, stranger] = await Promise.all([account('Ana'), account('Stranger')]);
    const { id: personId, ...details } = await contact(ana, 'Sam', { email: stranger.email });
    const group = await found(ana, { ...details, id: personId });
    const shared = await handOff(ana, ana, { groupId: group.id });
    const corrected = { ...details, email: newAddress() };

    await submit(ana, { type: 'savePerson', personId, details: corrected });
    expect((await task(shared.id)).participantIds).toEqual([ana.id]);

    await submit(ana, { type: 'savePerson', personId, details: { ...corrected, name: 'Samuel' } });
    expect(namesIn(await groupOf(group.id))).toEqual(['Ana', 'Samuel']);
  });

  test('a changed display name reaches the member list', async () => {
    const { ben, group } = await team();
    await world.db.doc(`users/${ben.id}`).update({ displayName: 'Benjamín' });
    await renameInGroups(server, ben.id);

    expect(namesIn(await groupOf(group.id))).toEqual(['Ana', 'Benjamín', 'Cy']);
  });

  test('a deleted leader leaves no trace, and takes only their account-less contacts', async () => {
    const { ana, ben, group } = await team();
    await change(ana, group, { type: 'add', members: [await contact(ana, 'Sam')] });
    const alone = await found(ana);

    await leaveAllGroups(server, ana.id);

    const after = await groupOf(group.id);
    expect(namesIn(after)).toEqual(['Ben', 'Cy']);
    expect(after.leaderIds).toEqual([ben.id]);
    expect(JSON.stringify(after)).not.toContain(ana.id);
    expect(await groupOf(alone.id)).toBeUndefined();
  });
});
