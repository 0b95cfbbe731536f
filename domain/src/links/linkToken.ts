import type { Task } from '../tasks/task';
import { DAY } from '../time/durations';

/** What is kept of a link. The token itself is only ever in the message. */
export interface LinkToken {
  tokenHash: string;
  /** Null on a link that only lists tasks, or whose only use is to stop the sender. */
  taskId: string | null;
  /** The tasks that one text handed over together. Each has a link of its own behind this one. */
  listedIds: string[];
  personId: string;
  /** The task's `assignedRev` when it was sent. */
  assignedRev: number;
  senderId: string;
  /** A keyed hash of the address or number that it was sent to. */
  addressKey: string;
  /** Sent from the creator's own phone, so the creator holds it too. */
  isShared: boolean;
  sentAt: number;
  expiresAt: number;
  revoked: boolean;
  /** Whether its holder ended it themselves. */
  wasHandedBack: boolean;
}

const LIFE_AFTER_DUE = 14 * DAY;
const LIFE_UNDATED = 30 * DAY;

export function expiryOf(dueAt: number | null, sentAt: number): number {
  return dueAt === null ? sentAt + LIFE_UNDATED : Math.max(dueAt, sentAt) + LIFE_AFTER_DUE;
}

/** The task itself has the last word, so a link minted during a reassignment is dead too. */
export function isSuperseded({ assignedRev }: Pick<LinkToken, 'assignedRev'>, task: Task): boolean {
  return (
    task.assignedRev !== assignedRev || task.status === 'Cancelled' || task.assigneeName === null
  );
}

export function isLive(link: LinkToken, task: Task, now: number): boolean {
  return !link.revoked && now < link.expiresAt && !isSuperseded(link, task);
}
