import type { Language } from '../text/language';
import type { DueDate } from './due';

export type TaskEventType =
  | 'created'
  | 'started'
  | 'note'
  | 'done'
  | 'reassigned'
  | 'reopened'
  | 'checkin_sent'
  | 'edited'
  | 'due_changed'
  | 'handed_back'
  | 'time_requested'
  | 'reopen_requested'
  | 'request_declined'
  | 'resent'
  | 'cancelled';

export interface TaskEvent {
  /** The id of the command that caused it. */
  id: string;
  taskId: string;
  /** The task's revision after it. Unlike `at`, this orders events as they arrived. */
  rev: number;
  type: TaskEventType;
  actorId: string;
  /** Null once that account is deleted. */
  actorName: string | null;
  /** The language of `text`. */
  language: Language;
  at: number;
  text?: string;
  /** The date that was set or asked for. */
  due?: DueDate | null;
  /** Who got the task. */
  to?: { id: string; name: string | null };
}

export interface ChatMessage {
  id: string;
  taskId: string;
  authorId: string;
  authorName: string | null;
  language: Language;
  text: string;
  at: number;
}
