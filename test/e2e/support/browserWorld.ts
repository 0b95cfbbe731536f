import { join } from 'node:path';
import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';
import { placesIn } from '../../../functions/src/assistant/plan/bundledPlaces';
import { PLACES_FOLDER } from '../../../functions/src/assistant/plan/placeFile';
import type { Settings } from '../../../functions/src/platform/settings';
import { startModelServer } from '../../fakes/modelServer';
import { callAuth, emulatedServer } from '../../support/admin';
import { closeSession, signedInState } from '../../support/browserSession';
import { createDriver } from '../../support/driver';
import { createMakers, type Account } from '../../support/makers';
import { answerInProcess, CALLABLE_URL } from './answerInProcess';
import { askStack } from './askStack';
import { allowLargeText } from './largeText';
import { languageSetters } from './screens';
import { createWatchdog } from './watchdog';

export type BrowserWorld = Awaited<ReturnType<typeof createBrowserWorld>>;

/** One test's hold on the shared stack: its people's browsers, and the server from the inside. */
export async function createBrowserWorld(browser: Browser) {
  const { ports, builds, settings, environment } = await askStack('describe');
  Object.assign(process.env, environment);
  let backdating = 0;
  let ownSettings: Settings | null = null;
  const now = () => Date.now() - backdating;
  const places = placesIn(join(builds.functions, PLACES_FOLDER));
  const server = { ...emulatedServer(settings), now, places };
  const { db, auth } = server;
  const driver = createDriver(server);
  const watchdog = createWatchdog();
  const contexts: BrowserContext[] = [];
  const modelServers = [];

  const answerHere = (context: BrowserContext) =>
    context.route(CALLABLE_URL, route => answerInProcess(route, driver));

  /** Changes the callables' settings for this test alone. Triggers keep the stack's. */
  async function configure(changes: Partial<Settings>) {
    ownSettings = { ...server.settings, ...changes };
    Object.assign(server, emulatedServer(ownSettings), { db, auth, now, places });
    await Promise.all(contexts.map(answerHere));
  }

  async function setLanguage({ id }: Account, language: string) {
    const user = db.doc(`users/${id}`);
    if ((await user.get()).exists)
      await user.update({ language, updatedAt: FieldValue.serverTimestamp() });
  }

  /** A browser of one's own, signed in or not. */
  async function newContext(who: Account | null, options: BrowserContextOptions = {}) {
    const storageState = who ? await signedInState(ports, who) : undefined;
    const context = await browser.newContext({
      baseURL: settings.APP_URL,
      storageState,
      ...options,
    });
    contexts.push(context);
    watchdog.watch(context);
    if (who) languageSetters.set(context, language => setLanguage(who, language));
    if (process.env.SCREENSHOTS) await allowLargeText(context);
    if (ownSettings) await answerHere(context);
    return context;
  }

  async function closePages() {
    const open = contexts.splice(0);
    await Promise.all(open.map(context => context.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(open.map(closeSession));
  }

  return {
    ...driver,
    ...createMakers(server, driver),
    appUrl: settings.APP_URL,
    ports,
    builds,
    server,
    db,
    auth,
    callAuth,
    configure,
    newContext,
    closePages,
    allowErrors: watchdog.allow,
    complaints: watchdog.complaints,

    async open(who: Account | null, path = '/', options?: BrowserContextOptions) {
      const page = await (await newContext(who, options)).newPage();
      await page.goto(path);
      return page;
    },

    /** Runs makers as if it were that long ago. */
    ago<T>(duration: number, job: () => Promise<T>) {
      backdating = duration;
      return job().finally(() => (backdating = 0));
    },

    /** Gives this test's callables a model server, whose replies the test sets. */
    async useModel() {
      const model = await startModelServer();
      modelServers.push(model);
      await configure({ ASSISTANT_URL: model.url });
      return model;
    },

    async close() {
      await closePages();
      await Promise.all(modelServers.map(model => model.close()));
    },
  };
}
