import type { User } from '@overto/domain/accounts/user';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch((error: unknown) => {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  });
}

/**
 * Signs an account in. Through the SDK anyone can make an Auth user with an address they never
 * proved, or move their own to one, so an Auth user that disagrees with the account is replaced.
 */
export async function tokenFor(auth: Auth, { id: uid, email }: User): Promise<string> {
  const { users } = await auth.getUsers([{ uid }, { email }]);
  if (!users.some(found => found.uid === uid && found.email === email)) {
    await Promise.all(users.map(found => deleteAuthUser(auth, found.uid)));
    await auth.createUser({ uid, email, emailVerified: true });
  }
  return auth.createCustomToken(uid);
}
