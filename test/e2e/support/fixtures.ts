import { test as base, expect } from '@playwright/test';
import { createBrowserWorld, type BrowserWorld } from './browserWorld';
import { inbox } from './inbox';

export const test = base.extend<{ world: BrowserWorld; inbox: typeof inbox }>({
  inbox,
  async world({ browser }, use) {
    const world = await createBrowserWorld(browser);
    await use(world);
    const complaints = world.complaints();
    await world.close();
    expect(complaints, 'console errors and requests to other hosts').toEqual([]);
  },
  // So that the plain `page` is watched too, and knows where the app is.
  context: async ({ world }, use) => use(await world.newContext(null)),
});

export { expect };
