import { SECOND } from '@overto/domain/time/durations';

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 30 * SECOND;

/** Tries again for ever, ever more slowly. Jitter keeps devices from coming back all at once. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  schedule(retry: () => void): void {
    const wait = Math.min(FIRST_WAIT * 2 ** this.failures++, LONGEST_WAIT);
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, wait * (0.5 + Math.random() / 2));
  }

  reset(): void {
    this.failures = 0;
    clearTimeout(this.timer);
  }
}
