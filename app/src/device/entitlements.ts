import { Failure } from '@overto/domain/api/failure';
import { Linking } from 'react-native';
import type { Entitlements, Ports } from './ports';

/** The operator sells Pro on a page of their own, and only their server extends it. */
export function operatorEntitlements(connect: Ports['connect'], upgradeUrl?: string): Entitlements {
  async function openForAccount(url: string): Promise<void> {
    const { auth } = await connect();
    await auth.authStateReady();
    if (!auth.currentUser) throw new Failure('signedOut');
    await Linking.openURL(url.replace('{account}', auth.currentUser.uid));
  }

  return {
    async status() {
      const { readProUntil } = await import('./firebase/readProUntil');
      return { proUntil: await readProUntil(await connect()) };
    },
    purchase: upgradeUrl ? () => openForAccount(upgradeUrl) : null,
  };
}
