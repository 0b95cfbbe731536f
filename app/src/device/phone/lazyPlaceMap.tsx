import { lazy, Suspense, type ComponentType } from 'react';
import type { PlaceMapProps } from '../ports';

/** Without a token Mapbox isn't in the build (react-native.config.js), so it must never load. */
export function lazyPlaceMap(token?: string): ComponentType<PlaceMapProps> | null {
  if (!token) return null;
  const StartedMap = lazy(async () => {
    const { PlaceMap, startMapbox } = await import('./PlaceMap');
    await startMapbox(token);
    return { default: PlaceMap };
  });
  return props => (
    <Suspense>
      <StartedMap {...props} />
    </Suspense>
  );
}
