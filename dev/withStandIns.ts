import type { Ports } from '../app/src/device/ports';
import { fakeEntitlements } from '../test/fakes/fakeEntitlements';
import { fakePush } from '../test/fakes/fakePush';

/** Replaces the two ports for which nothing real can run locally. */
export function withStandIns(ports: Ports): Ports {
  return { ...ports, entitlements: fakeEntitlements(ports), push: fakePush() };
}
