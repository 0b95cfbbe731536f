import { SECOND } from '@overto/domain/time/durations';

const PATIENCE = 15 * SECOND;

/** Lets a caller wait for as long as sync keeps getting somewhere. */
export class Progress {
  private readonly waiters = new Set<(hasMoved: boolean) => void>();

  report(): void {
    this.waiters.forEach(settle => settle(true));
  }

  /** True at the next report, or false when none comes for a while. */
  continues(): Promise<boolean> {
    return new Promise(resolve => {
      const settle = (hasMoved: boolean): void => {
        clearTimeout(timer);
        this.waiters.delete(settle);
        resolve(hasMoved);
      };
      const timer = setTimeout(settle, PATIENCE, false);
      this.waiters.add(settle);
    });
  }
}
