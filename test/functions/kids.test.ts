import { changeKid } from '@overto/domain/kids/changeKid';
import { isOverdue } from '@overto/domain/tasks/quiet';
import { HOUR } from '@overto/domain/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { receiptsOf } from '../../functions/src/accounts/store';
import { kidsOf, pairingCodesOf, stampsOf } from '../../functions/src/kids/store';
import { all } from '../../functions/src/platform/collection';
import { removals } from '../../functions/src/tasks/store';
import { newId } from '../support/makers';
import { createWorld } from '../support/world';
import { kidMakers } from './kidMakers';

const world = await createWorld();
const { account, act, auth, call, callAuth, clock, db, submit, task } = world;
const { addKid, enter, giveChore, kidOf, pairedKid } = kidMakers(world);

const JAN_15 = { due: { day: '2027-01-15', time: null } };
const LOS_ANGELES = { timeZone: 'America/Los_Angeles' };

const stampsFor = ({ id }) => all(stampsOf(db, id));
const onCard = async kid => (await kidOf(kid)).onTimeStamps;

beforeEach(() => clock.set('2027-01-11T12:00Z'));

describe('a parent', () => {
  test('can’t give two kids one name', async () => {
    const parent = await account();
    const [{ kid: ines }, { kid: mia }] = [
      await addKid(parent, 'Ines'),
      await addKid(parent, 'Mia'),
    ];
    const rename = ({ id: kidId }, name) =>
      call(changeKid, parent, { type: 'rename', kidId, name });

    await expect(addKid(parent, ' inés ')).rejects.toThrow('kidNameTaken');
    await expect(rename(mia, 'INES')).rejects.toThrow('kidNameTaken');
    await rename(ines, 'Inés');
    expect((await kidOf(ines)).name).toBe('Inés');
  });

  test('has at most 12 kids, and a retry adds one', async () => {
    const parent = await account();
    const requestId = newId();
    const first = await addKid(parent, ' Leo ', requestId);
    for (let count = 1; count < 12; count++) await addKid(parent, `Kid ${count}`);

    expect((await addKid(parent, 'Leo', requestId)).kid).toEqual(first.kid);
    expect((await addKid(await account(), 'Leo', requestId)).kid.id).not.toBe(first.kid.id);
    await expect(addKid(parent)).rejects.toThrow('tooManyKids');
    expect(await all(kidsOf(db, parent.id))).toHaveLength(12);
  });

  test('can do nothing to another’s kid', async () => {
    const [parent, eve] = await Promise.all([account(), account('Eve')]);
    const kid = await pairedKid(parent);

    for (const type of ['rename', 'newCode', 'unpair', 'remove']) {
      const asked = { type, kidId: kid.id, name: 'Mine' };
      await expect(call(changeKid, eve, asked)).rejects.toThrow('notFound');
    }
    await expect(giveChore(eve, kid)).rejects.toThrow('unknownPerson');
    expect(await kidOf(kid)).toEqual(kid);
  });

  test('renames a kid on their chores too', async () => {
    const parent = await account();
    const { kid } = await addKid(parent, 'Loe');
    const chore = await giveChore(parent, kid);

    await call(changeKid, parent, { type: 'rename', kidId: kid.id, name: 'Leo' });

    expect((await task(chore.id)).assigneeName).toBe('Leo');
  });

  test('removes a kid with their chores, stamps and sign-in, and no sibling’s', async () => {
    const parent = await account();
    const { kid: sibling } = await addKid(parent, 'Mia');
    const added = await addKid(parent);
    await callAuth('signInWithCustomToken', await enter(added.code));
    const kid = await kidOf(added.kid);
    const [chore, kept] = [await giveChore(parent, kid), await giveChore(parent, sibling)];
    await act(kid, chore, { type: 'done' });

    await call(changeKid, parent, { type: 'remove', kidId: kid.id });

    for (const query of [stampsOf, pairingCodesOf, receiptsOf, removals]) {
      expect(await all(query(db, kid.id))).toEqual([]);
    }
    await expect(auth.getUser(kid.id)).rejects.toThrow('no user record');
    expect(await all(removals(db, parent.id))).toMatchObject([{ taskId: chore.id }]);
    expect(await task(kept.id)).toEqual(kept);

    await call(changeKid, parent, { type: 'remove', kidId: sibling.id });
    expect(await all(kidsOf(db, parent.id))).toEqual([]);
  });
});

describe('a stamp', () => {
  test('is earned once, withdrawn by a reopen, and kept when the chore is tidied away', async () => {
    const parent = await account();
    const kid = await pairedKid(parent);
    const chore = await giveChore(parent, kid, JAN_15);

    await act(kid, chore, { type: 'done' });
    await act(kid, chore, { type: 'done' });
    expect(await stampsFor(kid)).toMatchObject([
      { taskId: chore.id, parentId: parent.id, onTime: true, at: clock.now() },
    ]);
    expect(await onCard(kid)).toBe(1);

    await act(parent, chore, { type: 'reopen' });
    expect([await stampsFor(kid), await onCard(kid)]).toEqual([[], 0]);

    await act(kid, chore, { type: 'done' });
    await submit(
      parent,
      { type: 'cancel', taskId: chore.id },
      { type: 'delete', taskId: chore.id },
    );
    expect(await onCard(kid)).toBe(1);
  });

  test('follows a date that is corrected after the chore was done', async () => {
    const parent = await account();
    const kid = await pairedKid(parent);
    const dueOn = day => ({ due: { day, time: null } });
    const chore = await giveChore(parent, kid, dueOn('2027-01-01'));
    const { closedAt } = await act(kid, chore, { type: 'done' });
    clock.advance(72 * HOUR);

    await act(parent, chore, { type: 'edit', fields: dueOn('2027-01-11') });
    expect(await stampsFor(kid)).toMatchObject([{ onTime: true, at: closedAt }]);
    await act(parent, chore, { type: 'edit', fields: { due: null } });
    expect(await onCard(kid)).toBe(1);
    await act(parent, chore, { type: 'edit', fields: dueOn('2027-01-10') });
    expect(await onCard(kid)).toBe(0);
  });

  test('goes with a finished chore that is handed to a sibling', async () => {
    const parent = await account();
    const [leo, mia] = [await pairedKid(parent), await pairedKid(parent, {}, 'Mia')];
    const chore = await giveChore(parent, leo);
    await act(leo, chore, { type: 'done' });

    await act(parent, chore, { type: 'reassign', assignee: { ...mia, kind: 'kid' } });
    await act(mia, chore, { type: 'done' });

    expect([await onCard(leo), await onCard(mia)]).toEqual([0, 1]);
  });

  test('is on time at 23:30 in the kid’s zone, for a chore given before pairing there', async () => {
    const parent = await account('Yuki', { timeZone: 'Asia/Tokyo' });
    const added = await addKid(parent);
    const chore = await giveChore(parent, added.kid, JAN_15);
    const timed = await giveChore(parent, added.kid, { due: { ...JAN_15.due, time: '09:00' } });
    await enter(added.code, LOS_ANGELES);
    const kid = await kidOf(added.kid);

    clock.set('2027-01-15T23:30-08:00');
    expect(isOverdue(await task(chore.id), clock.now())).toBe(false);
    expect((await act(kid, chore, { type: 'done' })).due.day).toBe('2027-01-15');
    expect(await stampsFor(kid)).toMatchObject([{ onTime: true }]);
    expect((await task(timed.id)).dueAt).toBe(timed.dueAt);
  });

  test('goes by the time of the tap, however long that waited offline', async () => {
    const parent = await account();
    const kid = await pairedKid(parent, LOS_ANGELES);
    const [prompt, late] = [
      await giveChore(parent, kid, JAN_15),
      await giveChore(parent, kid, JAN_15),
    ];
    const midnight = Date.parse('2027-01-16T00:00-08:00');

    clock.set(midnight + 50 * HOUR);
    await submit(
      kid,
      { type: 'done', taskId: prompt.id, at: midnight - 1 },
      { type: 'done', taskId: late.id, at: midnight },
    );

    const verdicts = (await stampsFor(kid)).map(({ taskId, onTime }) => [taskId, onTime]);
    expect(Object.fromEntries(verdicts)).toEqual({ [prompt.id]: true, [late.id]: false });
    expect(await onCard(kid)).toBe(1);
  });
});
