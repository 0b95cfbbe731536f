import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import type { Routes } from '../routes';
import { FIRST_SCREENS, SCREENS, type Audience } from './screens';

export function linkingFor(audience: Audience): LinkingOptions<Routes> {
  return {
    // A phone's links come through `ports.onLink`, which holds them until someone is signed in.
    prefixes: [],
    getInitialURL: () => null,
    subscribe: () => undefined,
    config: {
      initialRouteName: FIRST_SCREENS[audience],
      screens: mapValues(SCREENS[audience], screen => screen?.path),
    },
  };
}
