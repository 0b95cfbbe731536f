import type { AppLanguage } from '../../text/language';
import type { Named } from '../../words/findPeople';
import type { Thread } from '../ask';
import type { Asker } from '../asker';
import type { Query } from '../query';

/** What any reader knows besides the question. No task is among it. */
export interface Setting {
  asker: Asker;
  language: AppLanguage;
  thread: Thread;
  /** Whom the asker picked among people who share a name. */
  meant: string[];
}

export interface Understood {
  kind: 'query';
  query: Query;
  /** Words that the closest task doesn't have. */
  skipped?: string[];
  /** Words that were taken as a topic for want of another sense. If nothing is found, they weren't. */
  guess?: string;
  /** Words that were taken as no part of the question. */
  remarks?: string[];
  /** A short name, and whom it was taken for. */
  taken?: { typed: string; name: string };
}

export interface Puzzle {
  kind: 'puzzle';
  /** The words that weren't understood. None for a question that isn't about tasks. */
  words?: string;
  /** What the question asks without them. */
  rest?: Query | null;
  /** Whether they seem to change nothing. */
  isSlight?: boolean;
  /** Every word is known, but no task could be all that they say. */
  isTangled?: boolean;
}

export type Reading = Understood | Puzzle | { kind: 'namesakes'; among: Named[] };

export const OFF_TOPIC: Reading = { kind: 'puzzle' };
