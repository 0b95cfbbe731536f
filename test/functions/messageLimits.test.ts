import { prepareText } from '@overto/domain/delivery/prepareText';
import { DAY } from '@overto/domain/time/durations';
import { expect, test } from 'vitest';
import { linkRef } from '../../functions/src/links/tokens';
import { creation } from '../support/creation';
import { postOffice } from '../support/postOffice';
import { useUp } from '../support/useUp';
import { createWorld } from '../support/world';

const world = await createWorld({ settings: { SMS_GATEWAY: '{number}@sms.example.com' } });
const { account, contact, handOff, act, submit, task, call, clock, server } = world;
const { deliveriesOf, latestToken, tap, setStopped } = postOffice(world);

test.each([
  { error: 'senderLimit', limit: 300, counter: 'messagesFrom', details: {} },
  { error: 'addressLimit', limit: 30, counter: 'messagesTo', details: {} },
  { error: 'textLimit', limit: 50, counter: 'textsFrom', details: { phone: '+12025550123' } },
])(
  '$error: message $limit goes, and the next only a day later',
  async ({ error, limit, counter, details }) => {
    const ana = await account();
    const sam = await contact(ana, 'Sam', details);
    await useUp(server, counter, counter === 'messagesTo' ? sam.email : ana.id, limit - 1);

    expect((await handOff(ana, sam)).delivery.state).toBe('dispatched');
    const over = await handOff(ana, sam);
    expect(over.delivery.state).toBe('failed');
    expect(await deliveriesOf(over)).toMatchObject([{ error }]);

    clock.advance(DAY - 1);
    expect((await act(ana, over, { type: 'resend' })).delivery.state).toBe('failed');
    clock.advance(1);
    expect((await act(ana, over, { type: 'resend' })).delivery.state).toBe('dispatched');
  },
);

test('an email counts once, however many tasks it holds', async () => {
  const ana = await account();
  const sam = await contact(ana);
  await useUp(server, 'messagesTo', sam.email, 29);
  const last = creation(sam, 'Three');
  await submit(ana, creation(sam, 'One'), creation(sam, 'Two'), last);
  expect((await task(last.taskId)).delivery.state).toBe('dispatched');
});

test('answers stop at 30 a day too, and never keep a hand-off from arriving', async () => {
  const [ana, maya] = [await account('Ana'), await account('Maya')];
  const job = await handOff(ana, await contact(ana, 'Maya', { email: maya.email }));
  await useUp(server, 'answersTo', ana.email, 29);
  await act(maya, job, { type: 'checkIn', text: 'Nearly' });
  expect((await act(maya, job, { type: 'done' })).delivery).toEqual(job.delivery);

  expect((await deliveriesOf(job)).map(({ error }) => error)).toEqual([null, null, 'addressLimit']);
  expect((await handOff(maya, ana)).delivery.state).toBe('dispatched');
});

test('a sender can prepare 300 texts a day', async () => {
  const ana = await account();
  const luis = await contact(ana, 'Luis', { phone: '+12025550124' });
  const request = { personId: luis.id, taskIds: [(await handOff(ana, luis)).id] };
  await useUp(server, 'textsPrepared', ana.id, 299);

  expect((await call(prepareText, ana, request)).to).toBe(luis.phone);
  await expect(call(prepareText, ana, request)).rejects.toThrow('tooManyMessages');
});

test('a link takes 100 changes a day, and can stop its sender even then', async () => {
  const ana = await account();
  const sam = await contact(ana);
  const job = await handOff(ana, sam);
  const token = await latestToken(sam.email);
  await useUp(server, 'linkChanges', linkRef(server.db, token).id, 99);

  await tap(token, { type: 'open' });
  await tap(token, { type: 'start' });
  await expect(tap(token, { type: 'done' })).rejects.toThrow('tooManyLinkChanges');
  expect((await task(job.id)).status).toBe('Working');
  expect((await setStopped(token, true)).view.stop).toEqual({ canUndo: true });
});
