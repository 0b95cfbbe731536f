import type { Language } from '../text/language';
import { DAY, HOUR } from '../time/durations';

export const DEFAULT_NOTICES = {
  /** Email when I am handed a task, or one of mine changes. */
  emailTasks: true,
  /** Email when a hand-off is done, comes back or needs more time. */
  emailAnswers: true,
  emailDigest: true,
  deviceNewTask: true,
  deviceStarted: true,
  deviceNote: true,
  deviceDone: true,
};

export type NoticeSettings = typeof DEFAULT_NOTICES;

/** The part of a user's document that its owner may write. */
export interface Profile {
  displayName: string;
  language: Language;
  timeZone: string;
  companyValues: string;
  notices: NoticeSettings;
}

export interface User extends Profile {
  id: string;
  email: string;
  proUntil: number | null;
  createdAt: number;
}

export const PRO_TRIAL = 60 * DAY;

export function hasPro({ proUntil }: Pick<User, 'proUntil'>, now: number): boolean {
  return proUntil !== null && proUntil > now;
}

/** A part of a day counts as one, so it is zero only once Pro has ended. */
export function proDaysLeft({ proUntil }: Pick<User, 'proUntil'>, now: number): number {
  if (proUntil === null || proUntil <= now) return 0;
  // A device's clock can be a little behind, which would show a new trial as a day longer.
  return Math.max(1, Math.ceil((proUntil - now - HOUR) / DAY));
}
