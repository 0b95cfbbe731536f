import type { Entitlements, Ports } from '../../app/src/device/ports';

/** Billing with no shop. Only a server may extend Pro, so it asks one that only dev deploys. */
export function fakeEntitlements(real: Pick<Ports, 'connect' | 'entitlements'>): Entitlements {
  return {
    status: real.entitlements.status,
    async purchase() {
      const { httpsCallable } = await import('firebase/functions');
      await httpsCallable((await real.connect()).functions, 'fakePurchase')({});
    },
  };
}
