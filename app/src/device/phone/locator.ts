import Geolocation from '@react-native-community/geolocation';
import { PERMISSIONS } from 'react-native-permissions';
import type { Locator } from '../ports';
import { roughPosition } from '../roughPosition';
import { needing } from './permissions';

export const locator: Locator = {
  ...needing({
    android: [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  }),
  position() {
    // Left to itself, the library asks for the precise location.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    return roughPosition(Geolocation);
  },
};
