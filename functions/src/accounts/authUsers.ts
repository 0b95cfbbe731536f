import type { User } from '@overto/domain/accounts/user';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch((error: unknown) => {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  });
}

export async function hasAuthUser(auth: Auth, { id, email }: User): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid: id }]);
  return users[0]?.email === email;
}

/**
 * Through the SDK anyone can make an Auth user with an address that they never proved, or move
 * their own to it. Such a user is deleted, with its password.
 */
export async function replaceAuthUser(auth: Auth, { id: uid, email }: User): Promise<void> {
  const { users } = await auth.getUsers([{ uid }, { email }]);
  await Promise.all(users.map(found => deleteAuthUser(auth, found.uid)));
  await auth.createUser({ uid, email, emailVerified: true });
}
