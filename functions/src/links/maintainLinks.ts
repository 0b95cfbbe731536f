import { expiryOf, isSuperseded } from '@overto/domain/links/linkToken';
import type { TaskEffect } from '../tasks/change';
import { linksListing, linkTokens, unrevokedLinksTo } from './store';

/** Revokes links when their task moves on, and moves their expiry with its due date. */
export const maintainLinks: TaskEffect = async ({ work }, { before, after }) => {
  // A deleted task's links are cleared away with all else that hung on it.
  if (!after || before?.assigneeKind !== 'contact' || before.status === 'Cancelled') return;
  if (!isSuperseded(before, after) && before.dueAt === after.dueAt) return;

  const { db } = work.server;
  for (const link of await work.find(unrevokedLinksTo(db, after.id))) {
    const patch = isSuperseded(link, after)
      ? { revoked: true }
      : { expiresAt: expiryOf(after.dueAt, link.sentAt) };
    work.set(linkTokens(db).doc(link.tokenHash), { ...link, ...patch });
  }
  if (isSuperseded(before, after)) return;
  for (const list of await work.find(linksListing(db, after.id))) {
    const expiresAt = Math.max(list.expiresAt, expiryOf(after.dueAt, list.sentAt));
    work.set(linkTokens(db).doc(list.tokenHash), { ...list, expiresAt });
  }
};
