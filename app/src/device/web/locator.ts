import type { Locator } from '../ports';
import { roughPosition } from '../roughPosition';
import { queryPermission } from './permissions';

export const locator: Locator = {
  permission: () => queryPermission('geolocation'),
  // A browser asks only when it is asked for a position.
  requestPermission: () => locator.position().then(() => 'granted', locator.permission),
  position: () => roughPosition(navigator.geolocation),
};
