import type { MessageKind } from '../delivery/messageKind';
import type { Channel } from '../people/person';
import type { Language } from '../text/language';
import type { AssigneeRef } from './commands';
import type { Deadline, DueDate } from './due';
import type { TaskEvent } from './event';

export const ACTIVE_STATUSES = ['Open', 'Working'] as const;
export const STATUSES = [...ACTIVE_STATUSES, 'Done', 'Cancelled'] as const;

export type Status = (typeof STATUSES)[number];

/** Something the assignee asked for, until the creator answers. Its id is the command's. */
export type TaskRequest =
  { id: string; kind: 'time'; due: DueDate; text: string } | { id: string; kind: 'reopen' };

/** What became of the latest message to the assignee, without its address or error. */
export interface DeliveryMark {
  id: string;
  kind: MessageKind;
  channel: Channel;
  /** `dispatched` is ours to send and has not failed. `unsent` waits for the creator's own phone. */
  state: 'dispatched' | 'failed' | 'unsent' | 'shared';
}

/** Holds all that a row shows. Everyone on the task reads all of it. */
export interface Task extends Deadline {
  id: string;
  /** Rises with every write. */
  rev: number;
  title: string;
  details: string;
  sourceLang: Language;
  status: Status;
  isChore: boolean;
  participantIds: string[];
  groupId: string | null;
  groupName: string | null;

  creatorId: string;
  creatorName: string;
  assigneeKind: AssigneeRef['kind'];
  /** A contact's id, or the id of the account or kid who was picked directly. */
  assigneePersonId: string;
  /** Null for someone who answers through a link. */
  assigneeUserId: string | null;
  /** Null once that account is deleted. */
  assigneeName: string | null;
  assigneeZone: string | null;

  createdAt: number;
  assignedAt: number;
  openedAt: number | null;
  startedAt: number | null;
  /** When it was done or cancelled. */
  closedAt: number | null;
  /** When the creator last sent a check-in. */
  chasedAt: number | null;
  lastEventAt: number;

  /** The revision at which the present assignee got it. Links from before it are dead. */
  assignedRev: number;
  /** The revision of each side's latest event. */
  creatorRev: number;
  assigneeRev: number;

  lastEvent: TaskEvent;
  /** The latest events that carried words, oldest first and shortened. */
  recentNotes: TaskEvent[];
  /** Absent until someone writes in the chat. */
  lastChat?: { rev: number; authorId: string };
  request: TaskRequest | null;
  delivery: DeliveryMark | null;
}

export function isActive({ status }: Pick<Task, 'status'>): boolean {
  return status === 'Open' || status === 'Working';
}

export function isMine(task: Task, userId: string): boolean {
  return task.assigneeUserId === userId;
}

export function isHandedOff(task: Task, userId: string): boolean {
  return task.creatorId === userId && !isMine(task, userId);
}

export function isSelfAssigned(task: Task): boolean {
  return isMine(task, task.creatorId);
}

/** One id for the assignee, whichever contact or group they were reached through. */
export function assigneeIdOf(task: Pick<Task, 'assigneeUserId' | 'assigneePersonId'>): string {
  return task.assigneeUserId ?? task.assigneePersonId;
}

export function isByAssignee(task: Task, { actorId }: Pick<TaskEvent, 'actorId'>): boolean {
  return actorId === task.assigneeUserId || actorId === task.assigneePersonId;
}

/** A user's ids in a task's history. Before signing up, they acted under their contact's. */
export function idsOnTask(task: Task, userId: string): string[] {
  return isMine(task, userId) ? [userId, task.assigneePersonId] : [userId];
}

/** The person at the other end of a task from `userId`. */
export function counterpartOf(task: Task, userId: string): { id: string; name: string | null } {
  return isMine(task, userId)
    ? { id: task.creatorId, name: task.creatorName }
    : { id: assigneeIdOf(task), name: task.assigneeName };
}
