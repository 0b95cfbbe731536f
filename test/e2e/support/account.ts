import type { Page } from '@playwright/test';
import { button } from './tasks';

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

/** A row's name goes on with its present value. */
export const openSetting = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}`)).click();

export async function signInByPassword(page: Page, { email, password }) {
  await button(page, 'Use my password').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** All that the browser keeps for the app, as one text. */
export async function storedText(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
