import { Failure } from '@overto/domain/api/failure';
import { draftCheckIn } from '@overto/domain/writers/draftCheckIn';
import { beforeEach, expect, test } from 'vitest';
import { fakeModel } from '../fakes/fakeModel';
import { createWorld } from '../support/world';

const { server, account, contact, handOff, act, call, task } = await createWorld({
  now: '2027-01-14T10:00Z',
});

const ana = await account('Ana Weber');
const ben = await account('Ben Ortiz');
const toBen = await contact(ana, 'Benny', { email: ben.email, language: 'fr' });
const lease = await handOff(ana, toBen, { title: 'Renew the lease' });

const draft = (who, ...tasks) => call(draftCheckIn, who, { taskIds: tasks.map(({ id }) => id) });
const sinkFor = async (name, language) =>
  handOff(ana, await contact(ana, name, { language }), { title: 'Fix the sink' });

beforeEach(() => {
  Object.assign(server, { model: null, translator: null });
});

test('drafts in an account holder’s own name and language, and changes nothing', async () => {
  expect(await draft(ana, lease)).toEqual({
    text: expect.stringMatching(/^Hi Ben, I sent you “Renew the lease” today/),
    language: 'en',
    meaning: null,
  });
  expect((await draft(ben, lease)).text).toMatch(/^Hi Ana, a quick update/);
  expect(await task(lease.id)).toEqual(lease);
});

test('writes Spanish around the title that the recipient saw, and tells the sender what it says', async () => {
  server.translator = { translate: async () => ['Arreglar el fregadero'] };
  expect(await draft(ana, await sinkFor('Luis Ramos', 'es'))).toEqual({
    text: expect.stringMatching(/^Hola, Luis: hoy te envié «Arreglar el fregadero»/),
    language: 'es',
    meaning: expect.stringMatching(/^Hi Luis, I sent you “Fix the sink” today/),
  });
});

test('another language takes a model, and is the sender’s without one', async () => {
  const sink = await sinkFor('Chloé', 'fr');
  expect(await draft(ana, sink)).toMatchObject({ language: 'en', meaning: null });

  server.model = fakeModel({ message: 'Bonjour Chloé !' });
  expect(await draft(ana, sink)).toMatchObject({ text: 'Bonjour Chloé !', language: 'fr' });
  const [{ instructions, input }] = server.model.prompts;
  expect(instructions).toContain('in French');
  expect(instructions).not.toContain('sink');
  expect(input).toContain('Fix the sink');
});

test('a model that is down leaves the built-in draft, and one that babbles is reported', async () => {
  server.model = { complete: () => Promise.reject(new Failure('modelUnavailable')) };
  expect((await draft(ana, lease)).text).toMatch(/^Hi Ben/);
  server.model = fakeModel('{"message": ');
  await expect(draft(ana, lease)).rejects.toThrow('unreadable');
});

test('covers a person’s tasks in one message, without one that was just finished', async () => {
  const banners = await handOff(ana, ben, { title: 'Order the banners' });
  const finished = await act(ben, await handOff(ana, ben, { title: 'Book the hall' }), {
    type: 'done',
  });
  const { text } = await draft(ana, lease, banners, finished, lease);
  expect(text).toMatch(/2 things.*Renew the lease.*Order the banners/s);
  expect(text).not.toContain('hall');
});

test('refuses strangers, mixed people and a lapsed Pro', async () => {
  await expect(draft(await account('Eve'), lease)).rejects.toThrow('notFound');
  await expect(draft(ana, lease, await sinkFor('Sam', 'en'))).rejects.toThrow('notAllowed');
  await expect(draft(await account('Old', { proUntil: 1 }), lease)).rejects.toThrow('proRequired');
});
