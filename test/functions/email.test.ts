import { DEFAULT_NOTICES } from '@overto/domain/accounts/user';
import { describe, expect, test } from 'vitest';
import { creation } from '../support/creation';
import { newAddress } from '../support/makers';
import { postOffice, tokensIn } from '../support/postOffice';
import { createWorld } from '../support/world';

const world = await createWorld({ now: '2027-01-11T09:00Z' });
const { account, contact, handOff, act, submit, task, mail } = world;
const { deliver, inbox, subjects, deliveriesOf, latestToken, view, tap } = postOffice(world);
const ana = await account('Ana Weber');
const friday = { day: '2027-01-15', time: null };

describe('a hand-off', () => {
  test('reaches someone with no account as one email with one link, in their language', async () => {
    const luis = await contact(ana, 'Luis the plumber', { language: 'fr' });
    const sink = await handOff(ana, luis, {
      title: 'Fix the sink',
      details: 'It drips.',
      due: friday,
    });

    const [letter, ...others] = await inbox(luis.email);
    expect(others).toEqual([]);
    expect(letter).toMatchObject({
      subject: 'Ana Weber vous demande : Fix the sink',
      from: { name: 'Ana Weber (Overto)', address: 'tasks@overto.example' },
      replyTo: ana.email,
    });
    for (const part of [letter.text, letter.html]) {
      expect(part).toContain('Pour le vendredi 15 janvier');
      expect(part).toContain('It drips.');
      expect(part).not.toContain('plumber');
      expect(part.match(/https?:[^\s"]+/g)).toEqual([
        expect.stringMatching(/^https:\/\/overto\.example\/t#[A-Za-z0-9]{43}$/),
      ]);
    }
    expect(await deliveriesOf(sink)).toMatchObject([
      { id: sink.delivery.id, channel: 'email', to: luis.email, state: 'sent', creatorId: ana.id },
    ]);
    expect(await task(sink.id)).toMatchObject({ rev: 1, delivery: { state: 'dispatched' } });
  });

  test('opens the app for an account holder, and hides an address that was never typed', async () => {
    const maya = await account('Maya Chen');
    await handOff(maya, await contact(maya, 'Ana', { email: ana.email }));
    const deck = await handOff(ana, maya);

    const [letter] = await inbox(maya.email);
    expect(letter.text).toContain(`https://overto.example/tasks/${deck.id}`);
    expect(tokensIn(letter.text)).toEqual([]);
    expect(await deliveriesOf(deck)).toMatchObject([{ state: 'sent', creatorId: null }]);
  });

  test('names the zone of a time, unless it is the reader’s own', async () => {
    const timeZone = 'America/Chicago';
    const [ben, maya] = [await account('Ben', { timeZone }), await account('Maya', { timeZone })];
    const people = [await contact(ben, 'Maya', { email: maya.email }), await contact(ben)];
    for (const person of people) await handOff(ben, person, { due: { ...friday, time: '09:00' } });

    expect((await inbox(maya.email))[0].text).toMatch(/9:00\sAM\n/);
    expect((await inbox(people[1].email))[0].text).toMatch(/9:00\sAM CST\n/);
  });

  test('of several tasks at once is one email, with a working link to each', async () => {
    const [sam, ben] = [await contact(ana, 'Sam'), await contact(ana, 'Ben')];
    await submit(ana, creation(sam, 'Chairs'), creation(ben, 'Cake'), creation(sam, 'Banners'));

    const [letter, ...others] = await inbox(sam.email);
    expect([letter.subject, others]).toEqual(['Ana Weber handed you 2 tasks', []]);
    const views = await Promise.all(tokensIn(letter.text).map(token => view(token)));
    expect(views.map(({ task }) => task.title.text)).toEqual(['Chairs', 'Banners']);
    expect(await subjects(ben.email)).toEqual(['Ana Weber asks you: Cake']);
  });

  test('that was cancelled before it went out says nothing at all', async () => {
    const sam = await contact(ana);
    const slip = creation(sam, 'Meant for someone else');
    await submit(ana, slip, { type: 'cancel', taskId: slip.taskId });

    expect(await inbox(sam.email)).toEqual([]);
    expect(await deliveriesOf({ id: slip.taskId })).toEqual([]);
  });

  test('to an address that is corrected in the same batch goes to the right one alone', async () => {
    const mistyped = await contact(ana, 'Sam');
    const details = { name: 'Sam', email: newAddress(), phone: null, language: 'en' };
    await submit(ana, creation(mistyped, 'Paint'), {
      type: 'savePerson',
      personId: mistyped.id,
      details,
    });

    expect(await subjects(mistyped.email)).toEqual([]);
    expect(await subjects(details.email)).toEqual(['Ana Weber asks you: Paint']);
  });

  test('keeps users’ words as text, in the body and in the headers', async () => {
    const eve = await account('Eve" <boss@example.com>, <b>');
    const sam = await contact(eve);
    await handOff(eve, sam, {
      title: 'Pay <img src=x> & go\r\nBcc: spy@example.com',
      details: '</p><a href="//x">click</a>\nsecond line',
    });

    const [letter] = await inbox(sam.email);
    expect(letter.from).toEqual({
      name: `${eve.displayName} (Overto)`,
      address: 'tasks@overto.example',
    });
    expect(letter.subject).toContain('Pay <img src=x> & go Bcc: spy@example.com');
    expect(letter.html).not.toMatch(/<img|<b>|href="\/\/x/);
    expect(letter.html).toContain('click&lt;/a&gt;<br>second line');
    expect(mail.to('spy@example.com')).toEqual([]);
  });

  test('keeps notes as text both ways, and a name to its own header', async () => {
    const eve = await account('Eve\r\nBcc: spy@example.com');
    const sam = await contact(eve, '<b>Sam</b>');
    const text = '<img src=x>\r\nBcc: spy@example.com';
    const job = await handOff(eve, sam);
    const token = await latestToken(sam.email);
    await act(eve, job, { type: 'note', text });
    const note = (await inbox(sam.email)).at(-1);
    await tap(token, { type: 'handBack', text });
    const [answer] = await inbox(eve.email);

    for (const { html, headers } of [note, answer]) {
      expect(html).toContain('&lt;img src=x&gt;<br>Bcc: spy@example.com');
      expect(html).not.toMatch(/<img|<b>/);
      expect(headers.filter(header => /^bcc/i.test(header))).toEqual([]);
    }
  });
});

describe('what happens next', () => {
  test('a link holder hears of each change that concerns them', async () => {
    const sam = await contact(ana);
    const job = await handOff(ana, sam, { title: 'Paint' });
    const token = await latestToken(sam.email);
    const step = async action => void (await act(ana, job, action), await deliver());

    await step({ type: 'edit', fields: { details: 'White' } });
    await step({ type: 'edit', fields: { due: friday } });
    await step({ type: 'note', text: 'Brushes are in the shed' });
    await tap(token, { type: 'done' });
    await step({ type: 'reopen' });
    await step({ type: 'cancel' });

    expect(await subjects(sam.email)).toEqual([
      'Ana Weber asks you: Paint',
      'Ana Weber changed the date: Paint',
      'Ana Weber left a note: Paint',
      'Ana Weber reopened this task: Paint',
      'Ana Weber cancelled this task: Paint',
    ]);
    expect(mail.to(sam.email)[1].text).toContain('Due Friday, January 15');
    expect(mail.to(sam.email)[2].text).toContain('Brushes are in the shed');
  });

  test('whoever loses a task is told, and learns nothing that was written since', async () => {
    const [sam, ben] = [await contact(ana, 'Sam'), await contact(ana, 'Ben')];
    const { id: taskId } = await handOff(ana, sam, { title: 'Paint' });
    await deliver();
    await submit(
      ana,
      { type: 'reassign', taskId, assignee: ben },
      { type: 'edit', taskId, fields: { title: 'Redo Sam’s work', details: 'Code 4711' } },
    );

    expect(await subjects(ben.email)).toEqual(['Ana Weber asks you: Redo Sam’s work']);
    const farewell = mail.to(sam.email).at(-1);
    expect(farewell.subject).toBe('Ana Weber took this off your list: Paint');
    expect(farewell.text).not.toMatch(/Redo|4711|Ben/);
  });

  test('the assigner is mailed for more time, done and a hand-back, and for nothing less', async () => {
    const ines = await account('Inés Ruiz', { language: 'es' });
    const sam = await contact(ines, 'Sam');
    const job = await handOff(ines, sam, { title: 'Pintar' });
    const token = await latestToken(sam.email);
    const step = async (...changes) => void (await tap(token, ...changes), await deliver());

    await step({ type: 'start' }, { type: 'note', text: 'On my way' });
    await step({ type: 'askTime', due: friday, text: 'No paint' });
    await step({ type: 'note', text: 'Key is under the mat' }, { type: 'done' });
    await act(ines, job, { type: 'reopen' });
    await step({ type: 'handBack', text: '' });

    const letters = mail.to(ines.email);
    expect(letters.map(({ subject, replyTo }) => [subject, replyTo])).toEqual([
      ['Sam pide más tiempo: Pintar', null],
      ['Sam terminó: Pintar', null],
      ['Sam te la devolvió: Pintar', null],
    ]);
    expect(letters[0].text).toMatch(/No paint[^]*Pide hasta el viernes, 15 de enero/);
    expect(letters[1].text).toContain('Key is under the mat');
  });

  test('one check-in on several tasks is one email that says its words once', async () => {
    const sam = await contact(ana);
    const jobs = [creation(sam, 'Chairs'), creation(sam, 'Banners')];
    await submit(ana, ...jobs);
    await deliver();
    const text = 'Hi Sam, how are these going?';
    await submit(ana, ...jobs.map(({ taskId }) => ({ type: 'checkIn', taskId, text })));

    const [, letter, ...others] = await inbox(sam.email);
    expect(others).toEqual([]);
    expect(letter.text.split(text)).toHaveLength(2);
    const views = await Promise.all(tokensIn(letter.text).map(token => view(token)));
    expect(views.map(({ task }) => task.notes[0].wording.text)).toEqual([text, text]);
  });

  test('each kind of email can be turned off', async () => {
    const boss = await account('Ana', { notices: { ...DEFAULT_NOTICES, emailAnswers: false } });
    const maya = await account('Maya', { notices: { ...DEFAULT_NOTICES, emailTasks: false } });
    const deck = await handOff(boss, await contact(boss, 'Maya', { email: maya.email }));
    await act(maya, deck, { type: 'done' });

    expect(deck.delivery).toBeNull();
    expect(await deliveriesOf(deck)).toEqual([]);
  });
});
