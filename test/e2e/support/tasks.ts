import type { Locator, Page } from '@playwright/test';

export const row = (page: Page, title: string) =>
  page.getByTestId('task-row').filter({ hasText: title, visible: true });

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const sheet = (page: Page) => page.getByRole('dialog');

export const banner = (page: Page) => page.getByTestId('needs-you').filter({ visible: true });

export const history = (page: Page) => page.getByTestId('history');

/** Picks an action from the open task's menu. */
export async function choose(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(sheet(page), action).click();
}

/** A due date, in the UTC that test pages live in. */
export const inDays = (count: number) => ({
  day: new Date(Date.now() + count * 86_400_000).toISOString().slice(0, 10),
  time: null,
});
