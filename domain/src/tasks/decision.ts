import * as z from 'zod';
import type { Group } from '../groups/group';
import type { Language } from '../text/language';
import type { Calendar } from '../time/calendar';
import type { ChatMessage, TaskEvent } from './event';
import type { Task } from './task';

/** Why one command was turned down. Each is a key in the app's `refusals` catalogue. */
export const refusalSchema = z.enum([
  'invalid',
  'notFound',
  'notAllowed',
  'notAssignee',
  'cancelled',
  'alreadyDone',
  'requestChanged',
  'unknownPerson',
  'unknownGroup',
  'tooManyTasks',
]);

export type Refusal = z.infer<typeof refusalSchema>;

export interface Actor {
  kind: 'user' | 'kid' | 'link';
  /** A link holder acts under their contact's id. */
  id: string;
  name: string;
  language: Language;
  timeZone: string;
}

export type Assignment = Pick<
  Task,
  | 'assigneeKind'
  | 'assigneePersonId'
  | 'assigneeUserId'
  | 'assigneeName'
  | 'assigneeZone'
  | 'isChore'
>;

export type TaskGroup = Pick<Group, 'id' | 'name' | 'participantIds'>;

/** What a decision needs besides the task and the command, looked up by whoever runs it. */
export interface Circumstances {
  actor: Actor;
  calendar: Calendar;
  /** The person whom the command names, if the actor may hand tasks to them. */
  assignment: Assignment | null;
  /** The group that the command names, or that must keep seeing the task. */
  group: TaskGroup | null;
}

export type Decision =
  | { outcome: 'changed'; task: Task; event: TaskEvent | null }
  | { outcome: 'posted'; message: ChatMessage }
  | { outcome: 'deleted' }
  | { outcome: 'unchanged' }
  | { outcome: 'refused'; reason: Refusal };

export const UNCHANGED: Decision = { outcome: 'unchanged' };

export function refuse(reason: Refusal): Decision {
  return { outcome: 'refused', reason };
}
