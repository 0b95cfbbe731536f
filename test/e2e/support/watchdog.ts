import type { BrowserContext, Request } from '@playwright/test';
import { HOST } from '../../../dev/addresses';

// What Chromium and the Firebase SDK log by themselves when a call is refused or the network is off.
const ROUTINE = [
  /status of 4\d\d .*\/(us-central1|api|\w+\.googleapis\.com|google\.firestore\.v1\.Firestore)\//,
  /net::ERR_INTERNET_DISCONNECTED/,
  /Could not reach Cloud Firestore backend/,
  // The image that the SDK's channel asks for after an error, stopped by the content security policy.
  /cleardot\.gif.*Content Security Policy/s,
];

/** Collects console errors, uncaught exceptions, and requests that leave for another host. */
export function createWatchdog() {
  const allowed = [...ROUTINE];
  const errors: string[] = [];
  const strays: string[] = [];

  function checkHost(request: Request) {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== HOST && request.failure()?.errorText !== 'csp') {
      strays.push(`A request left for ${request.url()}`);
    }
  }

  return {
    watch(context: BrowserContext) {
      context.on('console', message => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      context.on('weberror', failure =>
        errors.push(failure.error().stack || failure.error().message),
      );
      context.on('response', response => checkHost(response.request()));
      context.on('requestfailed', checkHost);
    },
    allow: (...patterns: RegExp[]) => void allowed.push(...patterns),
    complaints: () => [
      ...strays,
      ...errors.filter(error => !allowed.some(pattern => pattern.test(error))),
    ],
  };
}
