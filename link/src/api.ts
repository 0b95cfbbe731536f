import type { InputOf, ResponseOf } from '@overto/domain/api/endpoint';
import type { FailureReason } from '@overto/domain/api/failure';
import type { getLink } from '@overto/domain/links/getLink';
import { tokenIn } from '@overto/domain/links/token';
import type { updateLink } from '@overto/domain/links/updateLink';
import { SECOND } from '@overto/domain/time/durations';

interface Endpoints {
  getLink: typeof getLink;
  updateLink: typeof updateLink;
}

export type Request<Name extends keyof Endpoints> = Omit<InputOf<Endpoints[Name]>, 'token'>;

export type Reply<T> = { result: T; failure?: never } | { result?: never; failure: FailureReason };

const PATIENCE = 25 * SECOND;

/** The callable protocol is one POST. Through Hosting it is same-origin, so it needs no preflight. */
export async function call<Name extends keyof Endpoints>(
  name: Name,
  request: Request<Name>,
): Promise<Reply<ResponseOf<Endpoints[Name]>>> {
  const token = tokenIn(location.hash);
  if (token === null) return { failure: 'notFound' };
  try {
    const response = await fetch(`/api/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ data: { ...request, token } }),
      signal: AbortSignal.timeout(PATIENCE),
      // Someone who taps Done and leaves at once has still tapped it.
      keepalive: name === 'updateLink',
    });
    const { result, error } = await response.json();
    return result ? { result } : { failure: error?.details?.reason ?? 'server' };
  } catch {
    return { failure: 'offline' };
  }
}
