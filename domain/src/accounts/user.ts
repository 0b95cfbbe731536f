import type { Language } from '../text/language';
import { DAY } from '../time/durations';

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
