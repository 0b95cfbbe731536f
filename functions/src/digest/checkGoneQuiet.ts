import type { User } from '@overto/domain/accounts/user';
import { inRange, memoize } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { inZone } from '../platform/calendar';
import type { Server } from '../platform/server';
import { sendDigest } from './sendDigest';
import { digestReaders, USERS_PER_PAGE } from './store';

/** The run at eight sends. The later ones make up for a run that failed or was cut short. */
const MORNING = { from: 8, until: 12 };

async function* everyReader(db: Firestore): AsyncGenerator<User> {
  let page = await digestReaders(db).get();
  yield* page.docs.map(document => document.data());
  while (page.size === USERS_PER_PAGE) {
    page = await digestReaders(db).startAfter(page.docs.at(-1)).get();
    yield* page.docs.map(document => document.data());
  }
}

/** The hourly check. One user's failure holds up nobody else, and is thrown at the end. */
export async function checkGoneQuiet(server: Server): Promise<void> {
  const isMorningIn = memoize((zone: string) =>
    inRange(inZone(server.now(), zone).hour, MORNING.from, MORNING.until),
  );
  await pMap(
    everyReader(server.db),
    async user => {
      if (isMorningIn(user.timeZone)) await sendDigest(server, user);
    },
    { concurrency: 20, stopOnError: false },
  );
}
