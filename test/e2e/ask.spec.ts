import { addDays } from '@overto/domain/time/days';
import { DAY } from '@overto/domain/time/durations';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const inDays = (count: number) => ({
  day: addDays(new Date().toISOString().slice(0, 10), count),
  time: null,
});

const field = (page: Page) => page.getByRole('textbox', { name: 'Ask about your tasks' });
const latest = (page: Page) => page.getByTestId('exchange').last();
const button = (page: Page, name: string | RegExp) => latest(page).getByRole('button', { name });

async function ask(page: Page, question: string) {
  await field(page).fill(question);
  await field(page).press('Enter');
  await expect(latest(page)).toContainText(question);
}

test('a lead asks where things stand, narrows it, and acts on the answers', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber');
  const maya = await world.account('Maya Chen');
  const [ben, otherBen, mayaContact] = await Promise.all([
    world.contact(ana, 'Ben Ortiz'),
    world.contact(ana, 'Ben Adler'),
    world.contact(ana, 'Maya Chen', { email: maya.email }),
  ]);
  await world.ago(4 * DAY, () =>
    world.handOff(ana, ben, { title: 'Renew the lease', due: inDays(-2) }),
  );
  await world.handOff(ana, otherBen, { title: 'Order the banners', due: inDays(20) });
  const deck = await world.handOff(ana, mayaContact, { title: 'Send the Q2 deck', due: inDays(1) });
  await world.act(maya, deck, { type: 'note', text: 'Numbers are in' });

  const page = await world.open(ana, '/handed-off');
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'What would you like to know?' })).toBeVisible();
  await checkScreen(page, 'ask-welcome');

  await ask(page, 'What am I waiting on?');
  await expect(latest(page)).toContainText('You’re waiting on three active tasks');
  await ask(page, 'Which of those is late?');
  await expect(latest(page)).toContainText('One of your hand-offs is late.');
  await expect(button(page, 'Draft check-in')).toBeInViewport();
  await checkScreen(page, 'ask-answers');

  await test.step('a cited task opens, and the conversation waits', async () => {
    await button(page, /Renew the lease/).click();
    await expect(page.getByRole('heading', { name: 'Renew the lease' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByTestId('exchange')).toHaveCount(2);
  });

  await test.step('removing a chip asks again without it', async () => {
    await button(page, 'Ask again without Overdue').click();
    await expect(button(page, /Send the Q2 deck/)).toBeVisible();
  });

  await test.step('a shared name is asked about', async () => {
    await ask(page, 'what does ben have');
    await checkScreen(page, 'ask-which');
    await button(page, 'Ben Adler').click();
    await expect(button(page, /Order the banners/)).toBeVisible();
  });

  await test.step('a request is only a draft until it is confirmed', async () => {
    await ask(page, 'ask Maya to book the venue tomorrow');
    await checkScreen(page, 'ask-draft');
    const made = world.db.collection('tasks').where('creatorId', '==', ana.id);
    expect((await made.get()).size).toBe(3);
    await button(page, 'Hand off to Maya').click();
    await inbox.waitFor(maya.email, 'Book the venue');

    await ask(page, 'cancel the banners');
    await button(page, 'Yes, cancel').click();
    await ask(page, 'what happened with the banners?');
    await expect(latest(page)).toContainText('“Order the banners” was cancelled today.');

    await ask(page, 'nudge Ben about the lease');
    await button(page, 'Draft check-in').click();
    await expect(page.getByRole('textbox').last()).toHaveValue(/Renew the lease/);
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('anything else gets an honest no, with a way on', async () => {
    await ask(page, 'what is the capital of Peru');
    await expect(latest(page)).toContainText('I can’t answer that');
    await checkScreen(page, 'ask-unsupported');
    await button(page, 'Who needs a nudge?').click();
    await expect(latest(page)).toContainText('One task has gone quiet.');
  });

  await test.step('offline, the question is kept', async () => {
    await page.context().setOffline(true);
    await expect(page.getByText('Ask needs a connection.')).toBeVisible();
    await field(page).fill('what did Maya say about the deck');
    await field(page).press('Enter');
    await expect(field(page)).toHaveValue('what did Maya say about the deck');
    await checkScreen(page, 'ask-offline');
    await page.context().setOffline(false);
    await expect(page.getByText('Ask needs a connection.')).toBeHidden();
    await field(page).press('Enter');
    await expect(latest(page)).toContainText('Maya wrote today: “Numbers are in”');
  });

  await page.getByRole('button', { name: 'More from the assistant' }).click();
  await checkScreen(page, 'ask-tools');
  await page.getByRole('button', { name: 'Start a new conversation' }).click();
  await expect(page.getByTestId('exchange')).toHaveCount(0);
});

test('a model’s malformed reply keeps the question, and its good one is answered', async ({
  world,
}) => {
  const model = await world.useModel();
  const ana = await world.account('Ana Weber');
  await world.handOff(ana, ana, { title: 'File the accounts', due: inDays(-1) });
  const page = await world.open(ana, '/ask');

  model.reply('Sure! Here is what I found.');
  await field(page).fill('what has gone pear-shaped');
  await field(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText("Couldn't read that, try again");
  await expect(field(page)).toHaveValue('what has gone pear-shaped');

  const filters = [{ not: false, any: [{ kind: 'overdue', value: '' }] }];
  model.reply({
    intent: 'question',
    request: '',
    filters,
    rank: null,
    focus: 'list',
    followsUp: false,
  });
  await field(page).press('Enter');
  await expect(button(page, /File the accounts/)).toBeVisible();
});

test('a spoken question is answered aloud', async ({ world }) => {
  const ana = await world.account('Ana Weber', { language: 'es' });
  await world.handOff(ana, ana, { title: 'Regar las plantas', due: inDays(1) });
  await world.handOff(ana, ana, { title: 'Pagar la luz', due: inDays(2) });
  const page = await world.open(ana, '/mine', { permissions: ['microphone'] });

  // The test browser has no voices and no recogniser, so the page is given both.
  await page.evaluate(() => {
    class Recognition {
      static available = async () => 'available';
      set processLocally(_: boolean) {}
      start() {
        this.onresult({ results: [{ item: () => ({ transcript: 'eh qué tengo que hacer' }) }] });
      }
      stop() {
        this.onend();
      }
    }
    Object.assign(window, { SpeechRecognition: Recognition, SpeechSynthesisUtterance: String });
    speechSynthesis.getVoices = () => [{ localService: true, lang: 'es-ES' }];
    speechSynthesis.speak = utterance => (document.body.dataset.spoken = String(utterance));
  });
  await page.getByRole('button', { name: 'Preguntar', exact: true }).click();
  await page.getByRole('button', { name: 'Preguntar en voz alta' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('eh qué tengo que hacer');
  await page.getByRole('button', { name: 'Dejar de escuchar' }).click();

  await expect(page.locator('body')).toHaveAttribute(
    'data-spoken',
    'Tienes dos tareas activas. Regar las plantas. Pagar la luz.',
  );
  await checkScreen(page, 'ask-spanish');
});

test('acceptance 7: with Pro lapsed, Ask shows the upgrade prompt and the lists still work', async ({
  world,
}) => {
  const ana = await world.account('Ana Weber', { proUntil: Date.now() - DAY });
  const task = await world.handOff(ana, ana, { title: 'Water the plants' });
  const page = await world.open(ana, '/mine');

  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'This is part of Pro' })).toBeVisible();
  await expect(field(page)).toHaveCount(0);
  await checkScreen(page, 'ask-lapsed');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Water the plants').click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect.poll(async () => (await world.task(task.id)).status).toBe('Working');
});
