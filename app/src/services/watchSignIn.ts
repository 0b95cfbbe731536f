import { onAuthStateChanged, type Auth } from 'firebase/auth';
import type { Unsubscribe } from '../device/ports';
import type { Account } from '../store/session';

/** Reports each time Firebase's sign-in comes to differ from the account that the app shows. */
export function watchSignIn(
  auth: Auth,
  shown: () => Account | null,
  onChange: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, async user => {
    if (user?.uid === shown()?.id) return;
    if (!user) return onChange(null);
    const { claims } = await user.getIdTokenResult();
    if (auth.currentUser?.uid === user.uid)
      onChange({ id: user.uid, kind: claims.deviceId ? 'kid' : 'user' });
  });
}
