import { Failure, type FailureReason } from '@overto/domain/api/failure';
import {
  beforeAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type AuthError,
} from 'firebase/auth';

const REASONS: Record<string, FailureReason> = {
  // An unknown address gets the same answer as a wrong password.
  'auth/invalid-credential': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/too-many-requests': 'tooManyTries',
  'auth/requires-recent-login': 'staleSignIn',
  'auth/network-request-failed': 'offline',
};

function fail(cause: AuthError): never {
  throw new Failure(REASONS[cause.code] ?? 'server', { cause });
}

export async function signInWithPassword(
  auth: Auth,
  email: string,
  password: string,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(fail);
}

export async function signInWithToken(auth: Auth, token: string): Promise<void> {
  await signInWithCustomToken(auth, token).catch(fail);
}

/** Sets the password before the app sees the sign-in, because setting it voids earlier tokens. */
export async function signInAsNewcomer(auth: Auth, token: string, password: string): Promise<void> {
  const stop = beforeAuthStateChanged(auth, async user => {
    if (user && password !== '') await updatePassword(user, password);
  });
  await signInWithToken(auth, token).finally(stop);
}

export async function changePassword({ currentUser }: Auth, password: string): Promise<void> {
  if (!currentUser) throw new Failure('signedOut');
  await updatePassword(currentUser, password).catch(fail);
}
