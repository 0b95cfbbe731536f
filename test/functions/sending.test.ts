import { expect, test } from 'vitest';
import { CLAIM_LENGTH } from '../../functions/src/delivery/claim';
import { smtpMailer } from '../../functions/src/delivery/smtpMailer';
import { envelopes } from '../../functions/src/delivery/store';
import { all } from '../../functions/src/platform/collection';
import { startMailServer } from '../support/mailServer';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';

const world = await createWorld();
const { account, contact, handOff, act, task, clock, mail, fire, db } = world;
const { deliver, inbox, deliveriesOf } = postOffice(world);
const ana = await account('Ana Weber');

async function sweepLater() {
  clock.advance(CLAIM_LENGTH);
  await fire('sweepEnvelopes');
}

test('two handlers at once, and a third afterwards, send one message', async () => {
  await deliver();
  const sam = await contact(ana);
  await handOff(ana, sam);
  const [{ id }] = await all(envelopes(db));
  const handle = () => fire('sendEnvelope', { params: { id } });

  await Promise.all([handle(), handle()]);
  await handle();
  await sweepLater();
  expect(mail.to(sam.email)).toHaveLength(1);
});

test('after a crash, the second copy has the same Message-ID as the first', async () => {
  const { mailer } = world.server;
  const sam = await contact(ana);
  await handOff(ana, sam);
  world.server.mailer = { send: sent => mailer.send(sent).then(() => Promise.reject('crash')) };
  await expect(deliver()).rejects.toBe('crash');
  world.server.mailer = mailer;
  await sweepLater();

  const ids = mail
    .to(sam.email)
    .map(({ headers }) => headers.find(line => /^Message-ID/.test(line)));
  expect(ids).toEqual([expect.stringMatching(/<\w+@overto\.example>$/), ids[0]]);
});

test('a refused address reads as not delivered, and a resend mends it', async () => {
  const sam = await contact(ana);
  mail.refuse(sam.email);
  const job = await handOff(ana, sam);
  await deliver();
  expect((await task(job.id)).delivery).toMatchObject({ state: 'failed', kind: 'handOff' });

  mail.accept(sam.email);
  expect((await act(ana, job, { type: 'resend' })).delivery.state).toBe('dispatched');
  expect(await inbox(sam.email)).toHaveLength(1);
  expect(await deliveriesOf(job)).toMatchObject([
    { state: 'failed', error: 'rejected' },
    { state: 'sent', error: null },
  ]);
});

test('the sweep sends what was put off, and what no trigger ever took up', async () => {
  const [sam, ben] = [await contact(ana, 'Sam'), await contact(ana, 'Ben')];
  mail.refuse(sam.email, 451);
  const job = await handOff(ana, sam);
  await deliver();
  await handOff(ana, ben);
  mail.accept(sam.email);

  await fire('sweepEnvelopes');
  expect([...mail.to(sam.email), ...mail.to(ben.email)]).toHaveLength(0);
  await sweepLater();
  expect([...mail.to(sam.email), ...mail.to(ben.email)]).toHaveLength(2);
  expect((await task(job.id)).rev).toBe(1);
});

test('word of losing a task is dropped if it was put off until the task had come back', async () => {
  const sam = await contact(ana);
  const job = await handOff(ana, sam, { title: 'Paint' });
  await deliver();
  mail.refuse(sam.email, 451);
  await act(ana, job, { type: 'reassign', assignee: await contact(ana, 'Ben') });
  await deliver();
  mail.accept(sam.email);
  await act(ana, job, { type: 'reassign', assignee: sam });
  await deliver();
  await sweepLater();

  expect(mail.to(sam.email).at(-1).subject).toBe('Ana Weber asks you: Paint');
});

test('with the mail server down, the third try is the last', async ({ onTestFinished }) => {
  const { mailer, settings } = world.server;
  const gone = await startMailServer();
  await gone.stop();
  world.server.mailer = smtpMailer({ ...settings, SMTP_URL: gone.url });
  onTestFinished(() => void (world.server.mailer = mailer));

  const job = await handOff(ana, await contact(ana));
  await deliver();
  await sweepLater();
  expect(await deliveriesOf(job)).toMatchObject([{ state: 'queued' }]);
  await sweepLater();
  expect(await deliveriesOf(job)).toMatchObject([{ state: 'failed', error: 'unavailable' }]);
  expect((await task(job.id)).delivery.state).toBe('failed');
  expect(await all(envelopes(db))).toEqual([]);
});

test('a task that was finished meanwhile is not marked as undelivered', async () => {
  const maya = await account('Maya Chen');
  mail.refuse(maya.email);
  const job = await handOff(ana, await contact(ana, 'Maya', { email: maya.email }));
  const finished = await act(maya, job, { type: 'done' });
  await deliver();

  expect((await deliveriesOf(job))[0].state).toBe('failed');
  expect(await task(job.id)).toEqual(finished);
});
