import type { NoticeSettings, Profile } from '@overto/domain/accounts/user';
import type { Command } from '@overto/domain/sync/submitCommands';
import type { Refusal } from '@overto/domain/tasks/decision';
import type { Mark } from '@overto/domain/tasks/mark';
import { compact } from 'es-toolkit';

export type ProfilePatch = Partial<Omit<Profile, 'notices'> & { notices: Partial<NoticeSettings> }>;

/** A change to one of the user's own documents, which the rules let them write directly. */
export type OwnWrite = { id: string; at: number } & (
  { type: 'mark'; mark: Mark } | { type: 'profile'; profile: ProfilePatch }
);

export type Change = Command | OwnWrite;

/** A change as a screen words it. The outbox gives it its id and time. */
export type Intent<C = Change> = C extends unknown ? Omit<C, 'id' | 'at'> : never;

export interface StoredEntry {
  change: Change;
  /** Its place in the queue, which holds even if the clock goes back. */
  order: number;
  /** A refused change stays only while it holds typed text that the user hasn't let go. */
  refusal?: Refusal;
}

export interface Entry extends StoredEntry {
  /** Once the server has it: the revision at which the copy will show it. */
  ackedRev?: number;
  /** The server had it already, perhaps for a long time. */
  wasReplay?: boolean;
  /** Server errors met so far. Unset until a try has failed. */
  strikes?: number;
  /** It has waited long enough to be shown as pending. */
  isSlow?: boolean;
}

const STUCK_AFTER_STRIKES = 5;

export function isOwnWrite(change: Change): change is OwnWrite {
  return change.type === 'mark' || change.type === 'profile';
}

export function isWaiting(entry: Entry): boolean {
  return entry.ackedRev === undefined && entry.refusal === undefined;
}

export function isStuck(entry: Entry): boolean {
  return isWaiting(entry) && (entry.strikes ?? 0) >= STUCK_AFTER_STRIKES;
}

/** Something the user did on purpose, unlike the traces that reading a task leaves. */
export function isDeliberate({ change }: Pick<Entry, 'change'>): boolean {
  return change.type !== 'open' && (change.type !== 'mark' || 'snooze' in change.mark);
}

export function typedTextOf(change: Change): string {
  if ('text' in change) return change.text;
  if ('fields' in change) return compact([change.fields.title, change.fields.details]).join('\n\n');
  return '';
}
