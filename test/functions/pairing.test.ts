import { changeKid } from '@overto/domain/kids/changeKid';
import { MINUTE } from '@overto/domain/time/durations';
import { describe, expect, test } from 'vitest';
import { countWrongTry } from '../../functions/src/kids/pairingLimits';
import { pairingCodesOf } from '../../functions/src/kids/store';
import { all } from '../../functions/src/platform/collection';
import { transact } from '../../functions/src/platform/work';
import { newId } from '../support/makers';
import { createWorld } from '../support/world';
import { kidMakers } from './kidMakers';

const world = await createWorld();
const { account, act, auth, call, callAuth, clock, db } = world;
const { addKid, enter, giveChore, kidOf, pairedKid } = kidMakers(world);

const nearMiss = code => code.slice(0, 5) + ((Number(code[5]) + 1) % 10);

async function signIn({ token }) {
  const { idToken } = await callAuth('signInWithCustomToken', { token });
  const { uid, deviceId } = await auth.verifyIdToken(idToken);
  return { id: uid, deviceId };
}

describe('a pairing code', () => {
  test('signs one device in as the kid, however it is spaced, and is never stored', async () => {
    const parent = await account();
    const { kid, code } = await addKid(parent);
    const chore = await giveChore(parent, kid);
    const stored = [kid, ...(await all(pairingCodesOf(db, kid.id)))].flatMap(Object.values);
    expect(code).toMatch(/^\d{6}$/);
    expect(stored.map(String)).not.toContain(code);

    const device = await signIn(await enter(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`));

    expect(await kidOf(kid)).toMatchObject({
      ...device,
      pairedAt: clock.now(),
      codeExpiresAt: null,
    });
    expect((await act(device, chore, { type: 'done' })).status).toBe('Done');
    await expect(enter(code)).rejects.toThrow('expiredPairingCode');
  });

  test('lasts 15 minutes, or until the parent asks for another', async () => {
    const parent = await account();
    const [prompt, slow, replaced] = [
      await addKid(parent),
      await addKid(parent, 'Mia'),
      await addKid(parent, 'Noa'),
    ];
    await call(changeKid, parent, { type: 'newCode', kidId: replaced.kid.id });
    await expect(enter(replaced.code)).rejects.toThrow('expiredPairingCode');

    clock.advance(15 * MINUTE - 1);
    await expect(enter(prompt.code)).resolves.toHaveProperty('token');
    clock.advance(1);
    await expect(enter(slow.code)).rejects.toThrow('expiredPairingCode');
  });

  test('pairs one of two devices that race for it', async () => {
    const { kid, code } = await addKid(await account());

    const outcomes = await Promise.allSettled([enter(code), enter(code)]);

    const winners = outcomes.filter(({ status }) => status === 'fulfilled');
    expect(winners).toHaveLength(1);
    expect(outcomes.find(({ reason }) => reason).reason.message).toBe('expiredPairingCode');
    expect(await kidOf(kid)).toMatchObject(await signIn(winners[0].value));
  });
});

describe('wrong codes', () => {
  test('five lock the device out for 10 minutes from the fifth, even from the right code', async () => {
    const { code } = await addKid(await account());
    const device = { installId: newId() };
    for (let tries = 0; tries < 4; tries++) {
      await expect(enter(nearMiss(code), device)).rejects.toThrow('wrongPairingCode');
      clock.advance(MINUTE);
    }
    await expect(enter(nearMiss(code), device)).rejects.toThrow('pairingLocked');

    clock.advance(10 * MINUTE - 1);
    await expect(enter(code, device)).rejects.toThrow('pairingLocked');
    clock.advance(1);
    await expect(enter(nearMiss(code), device)).rejects.toThrow('wrongPairingCode');
    await expect(enter(code, device)).resolves.toHaveProperty('token');
  });

  test('20 bar an address, whatever its devices call themselves, and nobody else', async () => {
    const { code } = await addKid(await account());
    const ip = '203.0.113.9';
    for (let tries = 0; tries < 20; tries++) {
      await expect(enter(nearMiss(code), { ip })).rejects.toThrow('wrongPairingCode');
    }

    await expect(enter(code, { ip })).rejects.toThrow('tooManyTries');
    await expect(enter(code)).resolves.toHaveProperty('token');
  });

  test('1,000 from anywhere bar everyone until the 15 minutes are up', async () => {
    clock.advance(15 * MINUTE);
    await transact(world.server, async work => {
      for (let tries = 0; tries < 999; tries++) {
        await countWrongTry(work, { installId: `${tries % 250}`, address: `${tries % 50}` });
      }
    });
    clock.advance(MINUTE);
    const { code } = await addKid(await account());

    await expect(enter(nearMiss(code))).rejects.toThrow('wrongPairingCode');
    await expect(enter(code)).rejects.toThrow('tooManyTries');
    clock.advance(14 * MINUTE);
    await expect(enter(code)).resolves.toHaveProperty('token');
  });
});

describe('a paired device', () => {
  test('works until a new one pairs', async () => {
    const parent = await account();
    const old = await pairedKid(parent);
    const [first, second] = [await giveChore(parent, old), await giveChore(parent, old)];
    const { pairing } = await call(changeKid, parent, { type: 'newCode', kidId: old.id });
    await act(old, first, { type: 'done' });

    const next = await signIn(await enter(pairing.code));

    await expect(act(old, second, { type: 'done' })).rejects.toThrow('signedOut');
    expect((await act(next, second, { type: 'done' })).status).toBe('Done');
  });

  test('is shut out by unpairing, as is a code that was waiting', async () => {
    const parent = await account();
    const kid = await pairedKid(parent);
    const chore = await giveChore(parent, kid);
    const { pairing } = await call(changeKid, parent, { type: 'newCode', kidId: kid.id });

    await call(changeKid, parent, { type: 'unpair', kidId: kid.id });

    await expect(act(kid, chore, { type: 'done' })).rejects.toThrow('signedOut');
    await expect(enter(pairing.code)).rejects.toThrow('expiredPairingCode');
  });

  test('can only tap Done, and only on its own chores', async () => {
    const parent = await account();
    const [kid, sibling] = [await pairedKid(parent), await pairedKid(parent, {}, 'Mia')];
    const chore = await giveChore(parent, kid);

    await expect(act(sibling, chore, { type: 'done' })).rejects.toThrow('notFound');
    for (const type of ['start', 'note', 'handBack', 'delete']) {
      await expect(act(kid, chore, { type, text: 'No thanks' })).rejects.toThrow('notAllowed');
    }
    await expect(call(changeKid, kid, { type: 'newCode', kidId: kid.id })).rejects.toThrow(
      'signedOut',
    );
  });
});
