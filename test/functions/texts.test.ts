import { prepareText } from '@overto/domain/delivery/prepareText';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { linkRef } from '../../functions/src/links/tokens';
import { read } from '../../functions/src/platform/collection';
import { creation } from '../support/creation';
import { postOffice, tokensIn } from '../support/postOffice';
import { createWorld } from '../support/world';

const world = await createWorld({ now: '2027-01-11T09:00Z' });
const { account, contact, handOff, act, submit, task, call, mail, server } = world;
const { deliver, inbox, deliveriesOf, latestToken, view, tap, setStopped } = postOffice(world);
const ana = await account('Ana Weber');

let lastNumber = 12025550100;
const phoneContact = (details = {}) =>
  contact(ana, 'Luis', { phone: `+${++lastNumber}`, ...details });
const gatewayOf = ({ phone }) => `${phone.slice(1)}@sms.example.com`;
const textFor = (person, ...tasks) =>
  call(prepareText, ana, { personId: person.id, taskIds: tasks.map(({ id }) => id) });

describe('through a gateway', () => {
  beforeEach(() => void (server.settings.SMS_GATEWAY = '{number}@sms.example.com'));

  const textsTo = async person =>
    (await inbox(gatewayOf(person))).map(({ text }) => text.replace(/#\w{43}/, '#').trim());

  test('a task is one bare text in the person’s language', async () => {
    const luis = await phoneContact({ language: 'es' });
    await submit(ana, creation(luis, 'Pintar'));

    expect(await textsTo(luis)).toEqual(['Ana Weber te pide: Pintar\nhttps://overto.example/t#']);
    expect(mail.all.at(-1)).toMatchObject({ subject: '', html: '', replyTo: null });
  });

  test('a hundred tasks at once are one text, whose link lists them all', async () => {
    const luis = await phoneContact();
    const titles = range(100).map(index => `Paint room ${index}`);
    await submit(ana, ...titles.map(title => creation(luis, title)));

    expect(await textsTo(luis)).toEqual([
      expect.stringMatching(/^Ana Weber handed you 100 tasks: Paint room 0; Paint .*\.\.\.\nhttps/),
    ]);
    const { listed } = await view(await latestToken(gatewayOf(luis)));
    expect(listed.map(({ title }) => title.text)).toEqual(titles);
  });

  test('a listed task has a link of its own, and leaves the list when that ends', async () => {
    const luis = await phoneContact();
    const jobs = ['Sand', 'Prime', 'Paint'].map(title => creation(luis, title));
    await submit(ana, ...jobs);
    const token = await latestToken(gatewayOf(luis));
    const [, prime, paint] = (await view(token)).listed;

    expect((await tap(paint.token, { type: 'done' })).view.listed).toEqual([]);
    await submit(
      ana,
      { type: 'delete', taskId: jobs[0].taskId },
      { type: 'reassign', taskId: jobs[1].taskId, assignee: await phoneContact() },
    );
    expect((await view(token)).listed).toEqual([{ ...paint, status: 'Done' }]);
    expect((await view(prime.token)).task).toBeNull();
    expect((await textsTo(luis)).slice(1).sort()).toEqual([
      'Ana Weber cancelled this task: Sand',
      'Ana Weber took this off your list: Prime',
    ]);
  });

  test('a list is kept for as long as the links that it lists', async () => {
    const luis = await phoneContact();
    const jobs = ['Sand', 'Paint'].map(title => creation(luis, title));
    await submit(ana, ...jobs);
    const list = linkRef(server.db, await latestToken(gatewayOf(luis)));
    const moveTo = (day, { taskId }) =>
      submit(ana, { type: 'edit', taskId, fields: { due: { day, time: '09:00' } } });
    await moveTo('2027-06-01', jobs[0]);
    await moveTo('2027-01-12', jobs[1]);

    expect((await read(list)).expiresAt).toBe(Date.parse('2027-06-15T09:00Z'));
  });

  test('a refused text can be sent by hand instead', async () => {
    const luis = await phoneContact();
    mail.refuse(gatewayOf(luis));
    const job = await handOff(ana, luis, { title: 'Paint' });
    await deliver();
    expect((await task(job.id)).delivery.state).toBe('failed');

    expect((await textFor(luis, job)).text).toContain('Ana Weber asks you: Paint');
    await act(ana, job, { type: 'markShared' });
    expect(await deliveriesOf(job)).toMatchObject([{ state: 'shared', error: null }]);
  });

  test('a sender’s own copy of a link can’t lift a stop', async () => {
    const luis = await phoneContact();
    const job = await handOff(ana, luis);
    const [sendersCopy] = tokensIn((await textFor(luis, job)).text);
    await setStopped(await latestToken(gatewayOf(luis)), true);

    await setStopped(sendersCopy, true);
    await expect(setStopped(sendersCopy, false)).rejects.toThrow('notAllowed');
    await expect(textFor(luis, job)).rejects.toThrow('stopped');
  });
});

describe('from the assigner’s own phone', () => {
  beforeEach(() => void (server.settings.SMS_GATEWAY = undefined));

  test('a hand-off waits to be sent, and its text has the task as it now stands', async () => {
    const luis = await phoneContact();
    const job = await handOff(ana, luis);
    const due = { day: '2027-01-15', time: null };
    const edited = await act(ana, job, { type: 'edit', fields: { title: 'Paint', due } });
    expect(edited.delivery).toMatchObject({ channel: 'sms', kind: 'handOff', state: 'unsent' });

    const { to, text } = await textFor(luis, job);
    expect([to, text.split('\n')[0]]).toEqual([
      luis.phone,
      'Ana Weber asks you: Paint (Fri, Jan 15)',
    ]);
    expect((await view(tokensIn(text)[0])).task.title.text).toBe('Paint');
    await act(ana, job, { type: 'markShared' });
    expect(await deliveriesOf(job)).toMatchObject([{ state: 'shared' }]);
  });

  test('a check-in waits too, while a change is only offered', async () => {
    const luis = await phoneContact();
    const jobs = [await handOff(ana, luis, { title: 'Paint' }), await handOff(ana, luis)];
    const onBoth = action => submit(ana, ...jobs.map(({ id }) => ({ ...action, taskId: id })));
    await onBoth({ type: 'markShared' });
    await onBoth({ type: 'checkIn', text: 'How are these going?' });
    expect((await task(jobs[0].id)).delivery).toMatchObject({ kind: 'checkIn', state: 'unsent' });
    const { text } = await textFor(luis, ...jobs);
    expect(text).toMatch(/^How are these going\?\n\nPaint\n/);
    expect(tokensIn(text)).toHaveLength(2);
    await onBoth({ type: 'markShared' });

    expect((await act(ana, jobs[0], { type: 'note', text: 'White' })).delivery.state).toBe(
      'shared',
    );
    await submit(ana, { type: 'delete', taskId: jobs[0].id });
    expect((await textFor(luis, jobs[0])).text).toBe('Ana Weber cancelled this task: Paint');
    expect((await deliveriesOf(jobs[0])).map(({ kind, state }) => `${kind} ${state}`)).toEqual([
      'handOff shared',
      'checkIn shared',
      'note offered',
      'cancelled offered',
    ]);
  });

  test('only a task’s creator gets its link, and only for the person who has it', async () => {
    const [luis, ben] = [await phoneContact(), await phoneContact()];
    const job = await handOff(ana, luis);
    const request = { personId: luis.id, taskIds: [job.id] };

    await expect(call(prepareText, await account('Eve'), request)).rejects.toThrow('notFound');
    await expect(call(prepareText, null, request)).rejects.toThrow('signedOut');
    await expect(textFor(ben, job)).rejects.toThrow('notFound');
    await act(ana, job, { type: 'reassign', assignee: ben });
    await expect(textFor(luis, job)).rejects.toThrow('notFound');
  });
});
