import type { User } from '@overto/domain/accounts/user';
import { isNewlyQuiet } from '@overto/domain/delivery/newlyQuiet';
import { byUrgency } from '@overto/domain/tasks/quiet';
import type { Task } from '@overto/domain/tasks/task';
import type { Firestore } from 'firebase-admin/firestore';
import { marks, users } from '../accounts/store';
import { renderLetter } from '../delivery/mail/renderLetter';
import { post } from '../delivery/post';
import { read, readByIds } from '../platform/collection';
import type { Server } from '../platform/server';
import { tasks } from '../tasks/store';
import { digestLetter } from './digestLetter';
import { isMorning, morningAfter } from './morning';
import { digests, type Digest } from './store';

async function stillQuiet(db: Firestore, digest: Digest, now: number): Promise<Task[]> {
  const [collected, marked] = await Promise.all([
    readByIds(tasks(db), digest.taskIds),
    readByIds(marks(db, digest.userId), digest.taskIds),
  ]);
  const markOf = new Map(marked.map(mark => [mark.taskId, mark]));
  return collected
    .filter(task => isNewlyQuiet(task, markOf.get(task.id), digest.openedAt, now))
    .sort(byUrgency);
}

/** False if the mail server was away. The next run then tries again, and nothing is skipped. */
async function tell(server: Server, user: User, quiet: Task[]): Promise<boolean> {
  if (quiet.length === 0) return true;
  const letter = digestLetter(server, user, quiet);
  const error = await post(server, { to: user.email, fromName: 'Overto', ...renderLetter(letter) });
  return error !== 'unavailable';
}

/** Mails a digest in its reader's morning, as its tasks stood when the run began. */
export async function sendDigest(server: Server, digest: Digest, now: number): Promise<void> {
  const { db } = server;
  const ref = digests(db).doc(digest.userId);
  const user = await read(users(db).doc(digest.userId));
  if (!user?.notices.emailDigest) await ref.delete();
  else if (!isMorning(now, user.timeZone))
    await ref.set({ ...digest, sendAt: morningAfter(now, user.timeZone) });
  else if (await tell(server, user, await stillQuiet(db, digest, now))) await ref.delete();
}
