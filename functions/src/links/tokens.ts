import { createHash, randomBytes } from 'node:crypto';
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

async function mintToken(server: Server, holder: LinkHolder, task: Task | null): Promise<string> {
  const token = encodeToken(randomBytes(TOKEN_BYTES));
  const ref = linkRef(server.db, token);
  const sentAt = server.now();
  await ref.set({
    ...holder,
    tokenHash: ref.id,
    taskId: task?.id ?? null,
    assignedRev: task?.assignedRev ?? 0,
    sentAt,
    expiresAt: expiryOf(task?.dueAt ?? null, sentAt),
    revoked: false,
    wasHandedBack: false,
  });
  return token;
}

/** The token rides in the fragment, which browsers keep out of requests, logs and referrers. */
export async function mintLink(server: Server, holder: LinkHolder, task: Task): Promise<string> {
  return `${server.settings.APP_URL}/t#${await mintToken(server, holder, task)}`;
}

/** Deleting a task takes its links with it, and must not take away the way to stop its sender. */
export async function mintStopLink(server: Server, holder: LinkHolder): Promise<string> {
  return `${server.settings.APP_URL}/t?stop#${await mintToken(server, holder, null)}`;
}
