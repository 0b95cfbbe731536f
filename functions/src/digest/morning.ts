import { inRange } from 'es-toolkit';
import { inZone } from '../platform/calendar';

/** The run at eight sends. The later ones make up for a run that failed or was cut short. */
const MORNING = { from: 8, until: 12 };

export function isMorning(instant: number, zone: string): boolean {
  return inRange(inZone(instant, zone).hour, MORNING.from, MORNING.until);
}

export function morningAfter(instant: number, zone: string): number {
  const local = inZone(instant, zone);
  return local
    .add({ days: local.hour < MORNING.from ? 0 : 1 })
    .withPlainTime({ hour: MORNING.from }).epochMilliseconds;
}
