/** Stands still until it is moved. */
export interface Clock {
  now(): number;
  /** Takes epoch milliseconds or an ISO date. */
  set(instant: number | string): void;
  advance(duration: number): void;
}

export function createClock(start: number | string = Date.now()): Clock {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set: instant => void (now = new Date(instant).getTime()),
    advance: duration => void (now += duration),
  };
}
