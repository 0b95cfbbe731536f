import { manageStops } from '@overto/domain/delivery/manageStops';
import { expect, test } from 'vitest';
import { CLAIM_LENGTH } from '../../functions/src/delivery/claim';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';

const world = await createWorld();
const { account, contact, handOff, act, submit, task, call, fire, clock, mail } = world;
const { inbox, deliveriesOf, latestToken, view, setStopped } = postOffice(world);
const [ana, ben] = [await account('Ana Weber'), await account('Ben Ortiz')];

test('a stop from a link holds for that address and that sender alone', async () => {
  const sam = await contact(ana, 'Sam');
  const first = await handOff(ana, sam);
  const token = await latestToken(sam.email);
  await setStopped(token, true);

  await act(ana, first, { type: 'checkIn', text: 'Well?' });
  const second = await handOff(
    ana,
    await contact(ana, 'Not Sam', { email: sam.email.toUpperCase() }),
  );
  expect(second.delivery.state).toBe('failed');
  expect(await deliveriesOf(second)).toMatchObject([{ state: 'failed', error: 'stopped' }]);
  expect(await inbox(sam.email)).toHaveLength(1);

  await handOff(ben, await contact(ben, 'Sam', { email: sam.email }));
  expect(await inbox(sam.email)).toHaveLength(2);
  const signedUp = await account('Sam Okafor', { email: sam.email });
  expect(await call(manageStops, signedUp, { action: 'list' })).toEqual({
    senders: [{ id: ana.id, name: 'Ana Weber', at: clock.now() }],
  });
});

test('deleting a task doesn’t take away the way to stop its sender', async () => {
  const sam = await contact(ana, 'Sam');
  const { id: taskId } = await handOff(ana, sam);
  await inbox(sam.email);
  await submit(ana, { type: 'delete', taskId });
  const token = await latestToken(sam.email);
  await fire('clearAwayTask', { params: { taskId } });

  expect(await view(token)).toMatchObject({ task: null, senderName: 'Ana Weber', stop: null });
  await setStopped(token, true);
  expect((await handOff(ana, sam)).delivery.state).toBe('failed');
});

test('an account that stopped a sender gets nothing, until it allows them and they resend', async () => {
  const maya = await account('Maya Chen');
  const first = await handOff(ana, await contact(ana, 'Maya', { email: maya.email }));
  await inbox(maya.email);
  const stop = { action: 'stop', taskId: first.id } as const;
  await expect(call(manageStops, ben, stop)).rejects.toThrow('notFound');
  await expect(call(manageStops, ana, stop)).rejects.toThrow('notAllowed');
  await call(manageStops, maya, stop);

  const second = await handOff(ana, maya);
  expect(second).toMatchObject({ participantIds: [ana.id], delivery: { state: 'failed' } });
  expect(await call(manageStops, maya, { action: 'allow', senderId: ana.id })).toEqual({
    senders: [],
  });
  await act(ana, second, { type: 'checkIn', text: 'About a task that you can’t open' });
  expect(await inbox(maya.email)).toHaveLength(1);

  expect((await act(ana, second, { type: 'resend' })).participantIds).toContain(maya.id);
  expect(await inbox(maya.email)).toHaveLength(2);
});

test('a hand-off to someone who stopped the sender is not delivered, even with their emails off', async () => {
  const maya = await account('Maya Chen', { notices: { ...ana.notices, emailTasks: false } });
  const first = await handOff(ana, await contact(ana, 'Maya', { email: maya.email }));
  await call(manageStops, maya, { action: 'stop', taskId: first.id });

  expect((await handOff(ana, maya)).delivery).toMatchObject({ kind: 'handOff', state: 'failed' });
});

test('a message that waits for another try doesn’t go out after a stop', async () => {
  const sam = await contact(ana, 'Sam');
  await handOff(ana, sam);
  const token = await latestToken(sam.email);
  mail.refuse(sam.email, 451);
  const putOff = await handOff(ana, sam);
  await inbox(sam.email);
  mail.accept(sam.email);

  await setStopped(token, true);
  clock.advance(CLAIM_LENGTH);
  expect(await inbox(sam.email)).toHaveLength(1);
  expect(await deliveriesOf(putOff)).toMatchObject([{ state: 'failed', error: 'stopped' }]);
  expect((await task(putOff.id)).delivery.state).toBe('failed');
});
