import { MINUTE, SECOND } from '@overto/domain/time/durations';
import type { Coordinates } from './ports';

const OPTIONS = { enableHighAccuracy: false, timeout: 15 * SECOND, maximumAge: 10 * MINUTE };

interface PositionSource {
  getCurrentPosition(
    onFound: (position: { coords: Coordinates }) => void,
    onError: (error: { message: string }) => void,
    options: typeof OPTIONS,
  ): void;
}

const toKilometre = (degrees: number): number => Math.round(degrees * 100) / 100;

/** A plan needs only the town, so nothing finer than a kilometre leaves the device. */
export function roughPosition(source: PositionSource): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    source.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ latitude: toKilometre(latitude), longitude: toKilometre(longitude) }),
      ({ message }) => reject(new Error(message)),
      OPTIONS,
    ),
  );
}
