import { hasPro, type User } from '@overto/domain/accounts/user';
import type { Endpoint, RequestOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { userCallable, type Callable, type Handler } from '../platform/callable';
import type { GetServer } from '../platform/server';
import { inRun, startRun } from './runs';
import type { AssistantFeature } from './store';

export function proCallable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  handler: Handler<E, User>,
): Callable<E> {
  return userCallable(getServer, endpoint, async (server, user, request) => {
    if (!hasPro(user, server.now())) throw new Failure('proRequired');
    return handler(server, user, request);
  });
}

/** A Pro feature where every call is a run. */
export function assistantCallable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  feature: AssistantFeature | ((request: RequestOf<E>) => AssistantFeature),
  handler: Handler<E, User>,
): Callable<E> {
  return proCallable(getServer, endpoint, async (server, user, request) => {
    const used = typeof feature === 'string' ? feature : feature(request);
    return inRun(await startRun(server, user.id, used), () => handler(server, user, request));
  });
}
