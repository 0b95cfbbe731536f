import { range } from 'es-toolkit';
import { newId } from '../support/makers';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, inDays, row } from './support/tasks';

test('a long list keeps its place and its Tab order, and shows a new task whatever was searched for', async ({
  world,
}) => {
  const ana = await world.account('Ana Weber');
  const assignee = await world.contact(ana, 'Ben Ortiz');
  await world.submit(
    ana,
    ...range(10, 90).map(step => {
      // Rows of uneven height, which the list can only guess.
      const title = `Step ${step}${' of the plan'.repeat(step % 3)}`;
      const fields = { title, details: '', due: inDays(step), sourceLang: 'en', groupId: null };
      return { type: 'create', taskId: newId(), assignee, fields };
    }),
  );
  const page = await world.open(ana, '/handed-off');
  const topOf = async title => Math.round((await row(page, title).boundingBox()).y);

  await row(page, 'Step 10').hover();
  while ((await row(page, 'Step 50').count()) === 0) {
    await page.mouse.wheel(0, 250);
    await page.waitForTimeout(50);
  }
  await row(page, 'Step 50').evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row(page, 'Step 50').click({ trial: true });
  const top = await topOf('Step 50');
  await row(page, 'Step 50').click();
  await button(page, 'Back').click();
  await expect.poll(() => topOf('Step 50')).toBe(top);
  await expect(row(page, 'Step 51')).toBeInViewport();

  await button(page, /^Actions for Step 50/).focus();
  for (let step = 49; step > 41; step--) {
    await page.keyboard.press('Shift+Tab');
    await expect(row(page, `Step ${step}`)).toBeVisible();
    await page.keyboard.press('Shift+Tab');
    await expect(button(page, new RegExp(`^Actions for Step ${step}`))).toBeFocused();
  }

  await button(page, 'Done').click();
  await button(page, 'Search tasks').click();
  await page.keyboard.type('step 12');
  await expect(page.getByText('No match under Done')).toBeVisible();
  await expect(page.getByRole('tablist'), 'it would cover the results').toHaveCount(0);
  await checkScreen(page, 'search-elsewhere');
  await button(page, 'Look under Open').click();
  await expect(row(page, '')).toHaveText([/Step 12/]);

  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'New task').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Ben book the venue');
  await button(page, 'Hand off to Ben').click();
  await expect(row(page, 'Book the venue')).toBeInViewport({ ratio: 1 });
  await expect(row(page, 'Step 89')).toBeInViewport();
  const overflow = () => document.documentElement.scrollHeight - innerHeight;
  expect(await page.evaluate(overflow), 'room for the page itself to scroll').toBe(0);
});
