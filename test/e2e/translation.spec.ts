import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const SPANISH = {
  'Fix the sink': 'Arreglar el fregadero',
  'The key is at reception': 'La llave está en recepción',
};

test('in the app, a task and its notes are in the reader’s language', async ({ world }) => {
  const model = await world.useModel();
  model.reply(({ input }) => ({ translation: SPANISH[input] }));
  const ana = await world.account('Ana Weber');
  const luis = await world.account('Luis Ramos', { language: 'es' });
  const contact = await world.contact(ana, 'Luis', { email: luis.email });
  const task = await world.handOff(ana, contact, { title: 'Fix the sink' });
  await world.act(ana, task, { type: 'note', text: 'The key is at reception' });

  const page = await world.open(luis, `/tasks/${task.id}`);
  const shown = text => page.getByText(text).filter({ visible: true });
  await expect(page.getByRole('heading', { name: 'Arreglar el fregadero' })).toBeVisible();
  await expect(shown('La llave está en recepción')).toBeVisible();
  await checkScreen(page, 'task-translated');
  await page.getByRole('button', { name: 'Ver original' }).click();
  await expect(shown('The key is at reception')).toBeVisible();
});
