import { createHash, createHmac, randomBytes } from 'node:crypto';
import { expiryOf, type LinkToken } from '@overto/domain/links/linkToken';
import { encodeToken, TOKEN_BYTES } from '@overto/domain/links/token';
import type { Task } from '@overto/domain/tasks/task';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Server } from '../platform/server';
import { linkTokens } from './store';

export type LinkHolder = Pick<LinkToken, 'personId' | 'senderId' | 'addressKey' | 'isShared'>;

/** 32 random bytes can't be guessed, so their hash needs no key and outlives a change of keys. */
export function linkRef(db: Firestore, token: string): DocumentReference<LinkToken> {
  return linkTokens(db).doc(createHash('sha256').update(token).digest('hex'));
}

export function newToken(): string {
  return encodeToken(randomBytes(TOKEN_BYTES));
}

/** No token is stored, so those behind a list are worked out from the list's own. */
export function listedToken(listToken: string, taskId: string): string {
  return encodeToken(createHmac('sha256', listToken).update(taskId).digest());
}

async function store(
  server: Server,
  token: string,
  holder: LinkHolder,
  { task, listed = [] }: { task?: Task; listed?: Task[] },
): Promise<void> {
  const ref = linkRef(server.db, token);
  const sentAt = server.now();
  await ref.set({
    ...holder,
    tokenHash: ref.id,
    taskId: task?.id ?? null,
    listedIds: listed.map(({ id }) => id),
    assignedRev: task?.assignedRev ?? 0,
    sentAt,
    expiresAt: Math.max(...[task, ...listed].map(one => expiryOf(one?.dueAt ?? null, sentAt))),
    revoked: false,
    wasHandedBack: false,
  });
}

/** The token rides in the fragment, which browsers keep out of requests, logs and referrers. */
export async function mintLink(
  server: Server,
  holder: LinkHolder,
  opens: Task | Task[],
  token: string = newToken(),
): Promise<string> {
  await store(server, token, holder, Array.isArray(opens) ? { listed: opens } : { task: opens });
  return `${server.settings.APP_URL}/t#${token}`;
}

/** Deleting a task takes its links with it, and must not take away the way to stop its sender. */
export async function mintStopLink(server: Server, holder: LinkHolder): Promise<string> {
  const token = newToken();
  await store(server, token, holder, {});
  return `${server.settings.APP_URL}/t?stop#${token}`;
}
