import { createAccount, requestCode, verifyCode } from '@overto/domain/accounts/signIn';
import { changeGroup } from '@overto/domain/groups/changeGroup';
import { LIMITS } from '@overto/domain/limits';
import { DAY, HOUR, MINUTE } from '@overto/domain/time/durations';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { issueCode } from '../../functions/src/accounts/codes';
import { userWithEmail } from '../../functions/src/accounts/store';
import { groups } from '../../functions/src/groups/store';
import { all } from '../../functions/src/platform/collection';
import { newAddress, newId } from '../support/makers';
import { postOffice } from '../support/postOffice';
import { useUp } from '../support/useUp';
import { createWorld } from '../support/world';

const world = await createWorld({ now: '2027-01-11T09:00Z' });
const { server, db, auth, clock, mail, call, callAuth, account, contact, handOff, act, task } =
  world;

async function codeFor(email, { language = 'en', ip = newId() } = {}) {
  await call(requestCode, { ip }, { email, language });
  return mail.all.at(-1).text.match(/\d{6}/)[0];
}

const verify = (email, code, ip = newId()) => call(verifyCode, { ip }, { email, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');

function create(email, ticket, profile = {}) {
  const given = { displayName: 'Noor Haddad', language: 'en', timeZone: 'UTC', ...profile };
  return call(createAccount, null, { email, ticket, ...given });
}

async function signUp(email, profile) {
  const { ticket } = await verify(email, await codeFor(email));
  await create(email, ticket, profile);
  return (await all(userWithEmail(db, email)))[0];
}

async function signedInAs(token) {
  const { idToken } = await callAuth('signInWithCustomToken', { token });
  return (await auth.verifyIdToken(idToken)).uid;
}

describe('signing up', () => {
  test('a mailed code and a name make an account with 60 days of Pro', async () => {
    const email = newAddress();
    const code = await codeFor(`  ${email.toUpperCase()} `);
    const { ticket } = await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    const { token } = await create(email, ticket, { displayName: ' Noor\n Haddad ' });

    const [user] = await all(userWithEmail(db, email));
    expect(mail.to(email)[0].subject).toBe(`${code} is your Overto code`);
    expect(user).toMatchObject({ displayName: 'Noor Haddad', proUntil: clock.now() + 60 * DAY });
    expect(user.id).toMatch(/^[A-Za-z0-9]+$/);
    expect(await signedInAs(token)).toBe(user.id);
  });

  test('the code comes in Spanish when asked for in Spanish', async () => {
    const code = await codeFor(newAddress(), { language: 'es' });
    expect(mail.all.at(-1).subject).toBe(`${code} es tu código de Overto`);
    expect(mail.all.at(-1).html).toContain('Sirve una sola vez');
  });

  test('a repeated request after a lost reply makes one account and no more Pro', async () => {
    const email = newAddress();
    const { ticket } = await verify(email, await codeFor(email));
    await create(email, ticket);
    const before = await all(userWithEmail(db, email));
    clock.advance(MINUTE);
    const { token } = await create(email, ticket);

    expect(await all(userWithEmail(db, email).limit(2))).toEqual(before);
    expect(await signedInAs(token)).toBe(before[0].id);
  });

  test('a ticket serves only its own address, unaltered, for an hour', async () => {
    const email = newAddress();
    const { ticket } = await verify(email, await codeFor(email));
    await expect(create(newAddress(), ticket)).rejects.toThrow('expiredCode');
    await expect(create(email, `9${ticket}`)).rejects.toThrow('expiredCode');
    await expect(create(email, '')).rejects.toThrow('expiredCode');
    clock.advance(HOUR);
    await expect(create(email, ticket)).rejects.toThrow('expiredCode');
  });

  test('whoever registered the address without proving it loses it, password and all', async () => {
    const email = newAddress();
    const squatter = await auth.createUser({ email, password: 'got here first' });
    const user = await signUp(email);

    expect(user.id).not.toBe(squatter.uid);
    expect((await auth.getUserByEmail(email)).uid).toBe(user.id);
    const attempt = await callAuth('signInWithPassword', { email, password: 'got here first' });
    expect(attempt.error).toBeDefined();
  });

  test("an account that moved its sign-in to another's address gains nothing and keeps its own", async () => {
    const [mover, email] = [await account(), newAddress()];
    await auth.updateUser(mover.id, { email });
    expect((await signUp(email)).id).not.toBe(mover.id);

    const { token } = await verify(mover.email, await codeFor(mover.email));
    expect(await signedInAs(token)).toBe(mover.id);
  });

  test('a newcomer finds the open tasks and group places already sent to their address', async () => {
    const maya = await account('Maya Chen');
    const sam = await contact(maya, 'Sam (plumber)');
    const groupId = newId();
    const details = { name: 'Kitchen', kind: 'family', members: [sam] };
    await call(changeGroup, maya, { type: 'create', groupId, ...details });
    const open = await handOff(maya, sam, { due: { day: '2027-02-15', time: null } });
    const cancelled = await act(maya, await handOff(maya, sam), { type: 'cancel' });
    const neverUsed = await contact(await account(), 'Sam', { email: sam.email });

    const user = await signUp(sam.email, { displayName: 'Sam Okafor', timeZone: 'Asia/Tokyo' });

    expect(await task(open.id)).toMatchObject({
      assigneeUserId: user.id,
      assigneeName: 'Sam Okafor',
      participantIds: [maya.id, user.id],
      assignedRev: open.assignedRev,
      dueAt: Date.parse('2027-02-15T23:59:59.999+09:00'),
    });
    expect((await task(cancelled.id)).participantIds).toEqual([maya.id]);
    expect((await groups(db).doc(groupId).get()).data().participantIds).toContain(user.id);
    expect((await db.doc(`persons/${neverUsed.id}`).get()).get('userId')).toBeNull();
  });

  test('a newcomer gets nothing from a sender whom they had stopped', async () => {
    const { latestToken, setStopped } = postOffice(world);
    const pest = await account();
    const sam = await contact(pest);
    const unwanted = await handOff(pest, sam);
    await setStopped(await latestToken(sam.email), true);

    await signUp(sam.email);

    expect(await task(unwanted.id)).toMatchObject({
      assigneeUserId: null,
      participantIds: [pest.id],
    });
  });
});

describe('a code', () => {
  test('is asked for in the same way with or without an account, and signs its holder in once', async () => {
    const maya = await account();
    const ask = email => call(requestCode, null, { email, language: 'en' });
    expect(await ask(maya.email)).toEqual(await ask(newAddress()));

    const code = await codeFor(maya.email);
    expect(await signedInAs((await verify(maya.email, code)).token)).toBe(maya.id);
    await expect(verify(maya.email, code)).rejects.toThrow('expiredCode');
    expect((await callAuth('signInWithPassword', maya)).localId).toBe(maya.id);
  });

  test('is never stored, and neither is its address', async () => {
    const email = newAddress();
    await codeFor(email);
    const { docs } = await db.collection('signInCodes').get();
    for (const stored of docs) {
      expect(stored.id).toMatch(/^[0-9a-f]{64}$/);
      const texts = Object.values(stored.data()).filter(value => typeof value === 'string');
      expect(texts).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
    }
    expect(docs.length).toBeGreaterThan(0);
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await codeFor(early), await codeFor(late)];
    clock.advance(10 * MINUTE - 1);
    expect(await verify(early, codes[0])).toMatchObject({ account: 'none' });
    clock.advance(1);
    await expect(verify(late, codes[1])).rejects.toThrow('expiredCode');
  });

  test('survives four wrong tries and dies at the fifth; twenty in a day close the address', async () => {
    const email = newAddress();
    async function miss(code, reasons) {
      for (const reason of reasons)
        await expect(verify(email, otherThan(code))).rejects.toThrow(reason);
    }
    const fourWrong = Array(4).fill('wrongCode');

    const first = await codeFor(email);
    await miss(first, fourWrong);
    expect(await verify(email, first)).toMatchObject({ account: 'none' });
    for (let round = 0; round < 3; round += 1) {
      const code = await codeFor(email);
      await miss(code, [...fourWrong, 'expiredCode']);
      await expect(verify(email, code)).rejects.toThrow('expiredCode');
    }
    const last = await codeFor(email);
    await miss(last, ['wrongCode']);
    await expect(verify(email, last)).rejects.toThrow('tooManyWrongCodes');

    clock.advance(DAY);
    expect(await verify(email, await codeFor(email))).toMatchObject({ account: 'none' });
  });

  test('still works from where its owner has signed in, after a stranger closed the address', async () => {
    const email = newAddress();
    const signInFrom = async ip => verify(email, await codeFor(email, { ip }), ip);
    const closeIt = () =>
      Promise.all([useUp(server, 'codesTo', email, 5), useUp(server, 'wrongCodes', email, 20)]);
    await signInFrom('2001:db8:1:2::7');

    await closeIt();
    await expect(signInFrom('2001:db8:1:3::7')).rejects.toThrow('tooManyWrongCodes');
    expect(mail.to(email), 'no code is sent that could not be used').toHaveLength(1);
    expect(await signInFrom('2001:db8:1:2:a:b:c:d')).toMatchObject({ account: 'none' });

    clock.advance(90 * DAY);
    await closeIt();
    await expect(signInFrom('2001:db8:1:2::7')).rejects.toThrow('tooManyWrongCodes');
  });

  test('is sent at most five times an hour to one address, and sixty for one caller', async () => {
    const email = newAddress();
    for (const sent of range(LIMITS.codesPerCallerPerHour)) {
      if (sent < LIMITS.codesPerAddressPerHour) await codeFor(email, { ip: 'one' });
      else await issueCode(server, newAddress(), 'one');
    }
    await expect(codeFor(email)).rejects.toThrow('tooManyCodes');
    await expect(codeFor(newAddress(), { ip: 'one' })).rejects.toThrow('tooManyCodes');
    expect(mail.to(email)).toHaveLength(5);

    clock.advance(HOUR);
    await codeFor(email, { ip: 'one' });
    expect(mail.to(email)).toHaveLength(6);
  });

  test("says so when it can't be sent, or the address is malformed", async () => {
    const email = newAddress();
    mail.refuse(email);
    await expect(codeFor(email)).rejects.toThrow('mailFailed');
    for (const notAboutTheAddress of [451, 530]) {
      mail.refuse(email, notAboutTheAddress);
      await expect(codeFor(email)).rejects.toThrow('server');
    }
    await expect(codeFor('maya@example.com\r\nBcc: all@example.com')).rejects.toThrow('invalid');
  });
});
