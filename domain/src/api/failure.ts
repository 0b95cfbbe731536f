import * as z from 'zod';

/** Why a call failed as a whole. Each is a key in the app's `failures` catalogue. */
export const failureReasonSchema = z.enum([
  'offline',
  'server',
  'invalid',
  'signedOut',
  'notFound',
  'notAllowed',
  'wrongPassword',
  'tooManyTries',
  'wrongCode',
  'expiredCode',
  'tooManyCodes',
  'tooManyWrongCodes',
  'mailFailed',
  'staleSignIn',
  'linkInactive',
  'tooManyLinkChanges',
  'tooManyMessages',
  'stopped',
  'proRequired',
  'tooManyRuns',
  'unreadable',
  'modelUnavailable',
  'groupFull',
  'lastLeader',
  'tooManyKids',
  'kidNameTaken',
  'wrongPairingCode',
  'expiredPairingCode',
  'pairingLocked',
]);

export type FailureReason = z.infer<typeof failureReasonSchema>;

/** A failure that a person can be told about. The server throws it and the app receives it. */
export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    options?: ErrorOptions,
  ) {
    super(reason, options);
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'server';
}
