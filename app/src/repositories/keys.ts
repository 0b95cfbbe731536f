/** The version of all that the app keeps on a device. Raise it together with a migration. */
const FORMAT = 'v1';

/** What an account keeps: server data, unsent changes, histories seen, and half-written text. */
export type Shelf = 'copy' | 'outbox' | 'seen' | 'drafts';

export function deviceKey(name: 'session' | 'preferences'): string {
  return `${FORMAT}/${name}`;
}

export function accountKey(accountId: string, shelf: Shelf, name = ''): string {
  return `${FORMAT}/${accountId}/${shelf}/${name}`;
}
