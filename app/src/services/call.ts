import type { Endpoint, InputOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure, failureReasonSchema, type FailureReason } from '@overto/domain/api/failure';
import { SECOND } from '@overto/domain/time/durations';
import { httpsCallable } from 'firebase/functions';
import * as z from 'zod';
import type { Backend } from '../device/ports';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: failureReasonSchema }).optional().catch(undefined),
});

const UNREACHABLE = [
  'auth/network-request-failed',
  'functions/aborted',
  'functions/deadline-exceeded',
  'functions/resource-exhausted',
  'functions/unavailable',
];

function reasonFor(error: unknown): FailureReason {
  const { data } = firebaseErrorSchema.safeParse(error);
  if (!data) return 'server';
  if (data.details) return data.details.reason;
  // The SDK ends each message with the HTTP status, which is 0 when no answer came.
  return UNREACHABLE.includes(data.code) || data.message.endsWith('[0]') ? 'offline' : 'server';
}

/** Calls a function. Whatever goes wrong is thrown as a `Failure`. */
export async function call<E extends Endpoint>(
  { auth, functions }: Backend,
  endpoint: E,
  request: InputOf<E>,
): Promise<ResponseOf<E>> {
  try {
    // If the SDK can't refresh the token it calls without one, which would read as signed out.
    await auth.currentUser?.getIdToken();
    const timeout = (endpoint.timeoutSeconds ?? 60) * SECOND;
    const { data } = await httpsCallable(functions, endpoint.name, { timeout })(request);
    return endpoint.response.parse(data) as ResponseOf<E>;
  } catch (cause) {
    throw new Failure(reasonFor(cause), { cause });
  }
}
