import { Failure } from '@overto/domain/api/failure';
import { kidActor, userActor } from '@overto/domain/tasks/actor';
import type { Actor } from '@overto/domain/tasks/decision';
import type { CallableRequest } from 'firebase-functions/https';
import { users } from '../accounts/store';
import { kids } from '../kids/store';
import type { Work } from '../platform/work';

export type SignIn = NonNullable<CallableRequest['auth']>;

/** An ID token outlives its account or its pairing by up to an hour, so both are checked. */
export async function identify(work: Work, { uid, token }: SignIn): Promise<Actor> {
  const user = await work.get(users(work.server.db).doc(uid));
  if (user) return userActor(user);
  const kid = await work.get(kids(work.server.db).doc(uid));
  if (kid?.deviceId && kid.deviceId === token.deviceId) return kidActor(kid);
  throw new Failure('signedOut');
}
