import type { User } from '@overto/domain/accounts/user';
import { fromDocument } from '@overto/domain/storage/documents';
import { doc, getDoc } from 'firebase/firestore';
import type { Backend } from '../ports';

export async function readProUntil({ auth, db }: Backend): Promise<number | null> {
  await auth.authStateReady();
  const user = auth.currentUser && (await getDoc(doc(db, 'users', auth.currentUser.uid))).data();
  return user ? fromDocument<User>(user).proUntil : null;
}
