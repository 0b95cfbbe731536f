import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, inDays, row } from './support/tasks';

test('a long list keeps its place and its Tab order, and shows a new one whatever was searched for', async ({
  world,
}) => {
  const ana = await world.account('Ana Weber');
  const ben = await world.contact(ana, 'Ben Ortiz');
  for (let day = 10; day < 30; day++)
    await world.handOff(ana, ben, { title: `Step ${day}`, due: inDays(day - 10) });
  const page = await world.open(ana, '/handed-off');
  const topOf = async title => Math.round((await row(page, title).boundingBox()).y);

  await row(page, 'Step 10').hover();
  await page.mouse.wheel(0, 900);
  await expect(row(page, 'Step 19')).toBeInViewport({ ratio: 1 });
  await row(page, 'Step 19').click({ trial: true });
  const top = await topOf('Step 19');
  await row(page, 'Step 19').click();
  await button(page, 'Back').click();
  await expect.poll(() => topOf('Step 19')).toBe(top);
  await expect(row(page, 'Step 20')).toBeInViewport();

  await button(page, 'Actions for Step 20').focus();
  for (let step = 19; step > 11; step--) {
    await page.keyboard.press('Shift+Tab');
    await expect(row(page, `Step ${step}`)).toBeVisible();
    await page.keyboard.press('Shift+Tab');
    await expect(button(page, `Actions for Step ${step}`)).toBeFocused();
  }

  await button(page, 'Done').click();
  await button(page, 'Search tasks').click();
  await page.keyboard.type('step 12');
  await expect(page.getByText('No match under Done')).toBeVisible();
  await checkScreen(page, 'search-elsewhere');
  await button(page, 'Look under Open').click();
  await expect(row(page, '')).toHaveText([/Step 12/]);

  await button(page, 'New task').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Ben book the venue');
  await button(page, 'Hand off to Ben').click();
  await expect(page.getByRole('searchbox')).toHaveCount(0);
  const dock = await button(page, 'New task').boundingBox();
  await expect.poll(() => topOf('Book the venue')).toBeLessThan(dock.y - 80);
  await expect(row(page, 'Step 29')).toBeInViewport();
  const overflow = () => document.documentElement.scrollHeight - innerHeight;
  expect(await page.evaluate(overflow), 'room for the page itself to scroll').toBe(0);
});
