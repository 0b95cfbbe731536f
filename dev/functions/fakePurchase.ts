import type { Endpoint } from '@overto/domain/api/endpoint';
import { DAY } from '@overto/domain/time/durations';
import * as z from 'zod';
import { users } from '../../functions/src/accounts/store';
import { userCallable } from '../../functions/src/platform/callable';
import type { Feature } from '../../functions/src/platform/feature';

const BOUGHT = 30 * DAY;

const fakePurchase = {
  name: 'fakePurchase',
  request: z.object({}),
  response: z.object({}),
} as const satisfies Endpoint;

/** Does what an operator's billing does after a payment. */
export const fakeBilling: Feature = getServer => ({
  fakePurchase: userCallable(getServer, fakePurchase, async ({ db, now }, user) => {
    const proUntil = Math.max(user.proUntil ?? 0, now()) + BOUGHT;
    await users(db).doc(user.id).set({ proUntil }, { merge: true });
    return {};
  }),
});
