import type { User } from '@overto/domain/accounts/user';
import type { Task } from '@overto/domain/tasks/task';
import { CLAIM_LENGTH } from '../delivery/claim';
import { renderLetter } from '../delivery/mail/renderLetter';
import { post } from '../delivery/post';
import { calendar } from '../platform/calendar';
import { read } from '../platform/collection';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { digestLetter } from './digestLetter';
import { findNewlyQuiet } from './findNewlyQuiet';
import { digests } from './store';

/** Of two runs that found the same tasks, one gets to send them. */
function claim(server: Server, user: User, since: number): Promise<boolean> {
  return transact(server, async work => {
    const ref = digests(server.db).doc(user.id);
    const { checkedAt = 0, heldUntil = 0 } = (await work.get(ref)) ?? {};
    if (checkedAt !== since || heldUntil > server.now()) return false;
    work.set(ref, { checkedAt, heldUntil: server.now() + CLAIM_LENGTH });
    return true;
  });
}

/** False if the mail server was away. The next run then tries again, and nothing is skipped. */
async function tell(server: Server, user: User, quiet: Task[]): Promise<boolean> {
  const letter = digestLetter(server, user, quiet);
  const error = await post(server, { to: user.email, fromName: 'Overto', ...renderLetter(letter) });
  return error !== 'unavailable';
}

/** Checks a user once on each of their days, and mails them only if something newly went quiet. */
export async function sendDigest(server: Server, user: User): Promise<void> {
  const now = server.now();
  const ref = digests(server.db).doc(user.id);
  const since = (await read(ref))?.checkedAt ?? 0;
  if (calendar.dayOf(since, user.timeZone) >= calendar.dayOf(now, user.timeZone)) return;

  const quiet = await findNewlyQuiet(server.db, user.id, since, now);
  const isSettled =
    quiet.length === 0 || ((await claim(server, user, since)) && (await tell(server, user, quiet)));
  if (isSettled) await ref.set({ checkedAt: now, heldUntil: now });
}
