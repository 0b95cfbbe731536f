import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Failure } from '../api/failure';
import { accountMember, changedGroup, checkMayChange, foundGroup } from './membership';

const ACCOUNTS = ['ana', 'ben', 'cy', 'dee'];

const account = id => accountMember({ id, displayName: id });
const contactOf = (ownerId, id = `c-${ownerId}`) => ({
  personId: id,
  userId: null,
  name: id,
  contact: { id, ownerId },
});

const founded = foundGroup('g', { name: 'Launch', kind: 'team' }, account('ana'));

function change(group, userId, { newcomers = [], ...asked }) {
  checkMayChange(group, userId, asked);
  return changedGroup(group, asked, { userId, newcomers });
}

const add = (...newcomers) => ({ type: 'add', newcomers });

test('when the last leader leaves, the account that joined first leads', () => {
  const group = change(founded, 'ana', add(contactOf('ana'), account('cy'), account('ben')));

  expect(change(group, 'ana', { type: 'leave' })).toMatchObject({
    leaderIds: ['cy'],
    memberPersonIds: ['cy', 'ben'],
  });
});

test('a group ends when its last account leaves', () => {
  const group = change(founded, 'ana', add(contactOf('ana')));

  expect(change(group, 'ana', { type: 'leave' })).toBeNull();
});

test('a group holds 100 people, and adding one of them again is not one more', () => {
  const guests = Array.from({ length: 99 }, (_, n) => contactOf('ana', `c-${n}`));
  const full = change(founded, 'ana', add(...guests));

  expect(change(full, 'ana', add(guests[0])).members).toHaveLength(100);
  expect(() => change(full, 'ana', add(account('ben')))).toThrow('groupFull');
});

test('no run of changes leaves a group unled, or lets a mere member do more than leave', () => {
  const someone = fc.constantFrom(...ACCOUNTS);
  const personId = fc.oneof(
    someone,
    someone.map(id => `c-${id}`),
  );
  const step = someone.chain(userId =>
    fc.record({
      userId: fc.constant(userId),
      asked: fc.oneof(
        someone.map(id => add(account(id), contactOf(userId))),
        fc.record({ type: fc.constant('remove'), personId }),
        fc.record({ type: fc.constant('setLeader'), personId, leads: fc.boolean() }),
        fc.constant({ type: 'leave' }),
      ),
    }),
  );

  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 40 }), steps => {
      let group = change(founded, 'ana', add(account('ben'), account('cy')));
      for (const { userId, asked } of steps) {
        const before = group;
        try {
          group = change(before, userId, asked);
        } catch (error) {
          expect(error).toBeInstanceOf(Failure);
          continue;
        }
        if (asked.type !== 'leave') expect(before.leaderIds).toContain(userId);
        if (!group) return;

        const { members, leaderIds, participantIds, memberPersonIds } = group;
        expect(leaderIds).not.toEqual([]);
        expect(participantIds).toEqual(expect.arrayContaining(leaderIds));
        expect(participantIds).toEqual(members.flatMap(member => member.userId ?? []));
        expect(memberPersonIds).toEqual([...new Set(members.map(member => member.personId))]);
        expect(participantIds).toEqual(
          expect.arrayContaining(members.flatMap(member => member.contact?.ownerId ?? [])),
        );
      }
    }),
    { seed: 7 },
  );
});
