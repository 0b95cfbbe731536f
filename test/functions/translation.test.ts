import { Failure } from '@overto/domain/api/failure';
import { passagesOf } from '@overto/domain/translation/passage';
import { translateTask } from '@overto/domain/translation/translateTask';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { aiRunsOf, users } from '../../functions/src/accounts/store';
import { chatCompletionsModel } from '../../functions/src/assistant/model/chatCompletionsModel';
import { all } from '../../functions/src/platform/collection';
import { modelTranslator } from '../../functions/src/translation/modelTranslator';
import { recipientTranslator } from '../../functions/src/translation/recipientTranslator';
import { startModelServer } from '../fakes/modelServer';
import { creation } from '../support/creation';
import { postOffice } from '../support/postOffice';
import { useUp } from '../support/useUp';
import { createWorld } from '../support/world';

const world = await createWorld();
const { server, db, account, contact, handOff, act, submit, call, fire } = world;
const modelServer = await startModelServer();
afterAll(modelServer.close);

beforeEach(() => {
  server.translator = modelTranslator(chatCompletionsModel({ ASSISTANT_URL: modelServer.url }));
  modelServer.requests.length = 0;
  modelServer.reply(({ input }) => ({ translation: `¡${input}!` }));
});

async function handedToLuis() {
  const ana = await account('Ana Weber');
  const luis = await account('Luis Ramos', { language: 'es' });
  const task = await handOff(ana, await contact(ana, 'Luis', { email: luis.email }), {
    title: 'Fix the sink',
    details: 'It drips',
  });
  const inLanguage = async (language, patience = 50_000) => [
    ...(
      await recipientTranslator(server, language, patience)(task.id, passagesOf(task), ana.id)
    ).values(),
  ];
  return { ana, luis, task, inLanguage };
}

const cachedFor = async ({ id }) =>
  (await db.collection('translations').where('taskId', '==', id).get()).size;

test('translates what others wrote, once, and leaves the reader’s own language alone', async () => {
  const { ana, luis, task } = await handedToLuis();
  await act(ana, task, { type: 'note', text: 'The key is at reception' });
  await act(luis, task, { type: 'note', text: 'Voy mañana' });

  const first = await call(translateTask, luis, { taskId: task.id });
  expect(Object.fromEntries(first.translations)).toEqual({
    'Fix the sink': '¡Fix the sink!',
    'It drips': '¡It drips!',
    'The key is at reception': '¡The key is at reception!',
  });
  expect(await call(translateTask, luis, { taskId: task.id })).toEqual(first);
  expect(modelServer.requests).toHaveLength(3);
  expect(modelServer.requests[0].body.messages[0].content).toContain('into Spanish');

  expect(await call(translateTask, ana, { taskId: task.id })).toEqual({
    translations: [['Voy mañana', '¡Voy mañana!']],
  });
});

test('reading what is already translated costs no run, but still needs Pro', async () => {
  const { luis, task } = await handedToLuis();
  const translate = () => call(translateTask, luis, { taskId: task.id });
  await translate();
  await translate();
  expect(await all(aiRunsOf(db, luis.id))).toMatchObject([{ feature: 'translate', ok: true }]);

  await users(db).doc(luis.id).update({ proUntil: null });
  await expect(translate()).rejects.toThrow('proRequired');
});

test('a message or a link page is one run of the creator’s, 300 a day apart from their own', async () => {
  const { latestToken, view } = postOffice(world);
  const ana = await account('Ana Weber', { language: 'de' });
  const sam = await contact(ana, 'Sam', { language: 'es' });
  const paint = creation(sam, 'Paint');
  await useUp(server, 'recipientRuns', ana.id, 297);
  await submit(ana, paint, creation(sam, 'Sand'));
  const token = await latestToken(sam.email);
  const titleIn = async language =>
    (await view(token, { language, translate: true })).task.title.translation;

  modelServer.refuse(500);
  expect([await titleIn('es'), await titleIn('fr')]).toEqual(['¡Paint!', null]);
  modelServer.reply(() => ({ translation: 'Peindre' }));
  expect([await titleIn('fr'), await titleIn('pt')]).toEqual(['Peindre', null]);
  const runs = await all(aiRunsOf(db, ana.id));
  expect(runs.map(({ ok }) => ok).sort()).toEqual([false, true, true]);
  expect((await call(translateTask, ana, { taskId: paint.taskId })).translations).toHaveLength(1);
});

test('a stranger finds no task to translate', async () => {
  const { task } = await handedToLuis();
  const stranger = await account('Eve', { language: 'es' });
  await expect(call(translateTask, stranger, { taskId: task.id })).rejects.toThrow('notFound');
});

test('once Pro has lapsed, a recipient gets what is cached and nothing new', async () => {
  const { ana, inLanguage } = await handedToLuis();
  await inLanguage('es');
  await users(db).doc(ana.id).update({ proUntil: null });
  expect(await inLanguage('es')).toEqual(['¡Fix the sink!', '¡It drips!']);
  expect(await inLanguage('fr')).toEqual([]);
  expect(modelServer.requests).toHaveLength(2);
});

test('a slow, failing or babbling model leaves the original, and nothing is cached', async () => {
  const { luis, task, inLanguage } = await handedToLuis();
  modelServer.reply('Sure! Here you go');
  expect(await inLanguage('es')).toEqual([]);
  await expect(call(translateTask, luis, { taskId: task.id })).rejects.toThrow('unreadable');
  modelServer.refuse(500);
  expect(await inLanguage('es')).toEqual([]);
  modelServer.hang();
  expect(await inLanguage('es', 300)).toEqual([]);
  expect(await cachedFor(task)).toBe(0);
});

test('one bad reply costs one text, and an unchanged one is not called a translation', async () => {
  const { luis, task, inLanguage } = await handedToLuis();
  modelServer.reply(({ input }) => (input === 'It drips' ? '{' : { translation: 'Arreglar' }));
  expect(await inLanguage('es')).toEqual(['Arreglar']);
  expect(await call(translateTask, luis, { taskId: task.id })).toEqual({
    translations: [['Fix the sink', 'Arreglar']],
  });
  modelServer.reply(({ input }) => ({ translation: input }));
  expect(await inLanguage('fr')).toEqual([]);
});

test('a long thread that the model drops halfway goes on from there', async () => {
  const { ana, luis, task } = await handedToLuis();
  await submit(
    ana,
    ...range(18).map(index => ({ type: 'note', taskId: task.id, text: `Note ${index}` })),
  );
  const translate = vi.fn(async texts => texts.map(text => `¡${text}!`));
  translate.mockImplementationOnce(translate.getMockImplementation());
  translate.mockRejectedValueOnce(new Failure('modelUnavailable'));
  server.translator = { translate };

  await expect(call(translateTask, luis, { taskId: task.id })).rejects.toThrow('modelUnavailable');
  expect((await call(translateTask, luis, { taskId: task.id })).translations).toHaveLength(20);
  expect(translate.mock.calls.map(([texts]) => texts.length)).toEqual([12, 8, 8]);
});

test('translations go with their task, even one deleted while the translator works', async () => {
  const { ana, task, inLanguage } = await handedToLuis();
  await inLanguage('es');
  expect(await cachedFor(task)).toBe(2);
  server.translator = {
    async translate(texts) {
      await submit(ana, { type: 'delete', taskId: task.id });
      await fire('clearAwayTask', { params: { taskId: task.id } });
      return texts.map(() => 'Trop tard');
    },
  };
  await inLanguage('fr');
  expect(await cachedFor(task)).toBe(0);
});
