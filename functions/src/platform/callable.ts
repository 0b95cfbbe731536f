import type { User } from '@overto/domain/accounts/user';
import type { Endpoint, RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure, type FailureReason } from '@overto/domain/api/failure';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { users } from '../accounts/store';
import { read } from './collection';
import type { GetServer, Server } from './server';

export type Callable<E extends Endpoint = Endpoint> = CallableFunction<
  unknown,
  Promise<ResponseOf<E>>
>;

export type Handler<E extends Endpoint, Caller> = (
  server: Server,
  caller: Caller,
  request: RequestOf<E>,
) => Promise<ResponseOf<E>>;

const CODES: Partial<Record<FailureReason, FunctionsErrorCode>> = {
  invalid: 'invalid-argument',
  signedOut: 'unauthenticated',
  notFound: 'not-found',
  notAllowed: 'permission-denied',
  proRequired: 'permission-denied',
};

/** A function that anyone can call. It checks the request and reports a `Failure` by its reason. */
export function callable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  handler: Handler<E, CallableRequest<unknown>>,
): Callable<E> {
  return onCall({ timeoutSeconds: endpoint.timeoutSeconds ?? 60 }, async call => {
    try {
      const request = endpoint.request.safeParse(call.data);
      if (!request.success) throw new Failure('invalid');
      return await handler(getServer(), call, request.data as RequestOf<E>);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const { reason } = error;
      throw new HttpsError(CODES[reason] ?? 'failed-precondition', reason, { reason });
    }
  });
}

/** A function for account holders. An ID token outlives its account, so it reads the user. */
export function userCallable<E extends Endpoint>(
  getServer: GetServer,
  endpoint: E,
  handler: Handler<E, User>,
): Callable<E> {
  return callable(getServer, endpoint, async (server, { auth }, request) => {
    const user = auth && (await read(users(server.db).doc(auth.uid)));
    if (!user) throw new Failure('signedOut');
    return handler(server, user, request);
  });
}

/** One IPv6 subscriber has every address that shares these first four groups. */
const IPV6_NETWORK = /^(\w+:){1,4}/;

/** Google's front end appends the real address; any before it are the caller's own words. */
export function callerAddress({ rawRequest }: CallableRequest<unknown>): string {
  const hops = String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip).split(',');
  const address = hops.at(-1)?.trim() ?? '';
  return IPV6_NETWORK.exec(address)?.[0] ?? address;
}
