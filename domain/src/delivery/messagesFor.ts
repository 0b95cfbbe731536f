import { hasArrived } from '../tasks/arrival';
import type { DueDate } from '../tasks/due';
import type { TaskEvent } from '../tasks/event';
import { assigneeIdOf, isActive, isByAssignee, isSelfAssigned, type Task } from '../tasks/task';
import type { Language } from '../text/language';
import type { Passage } from '../translation/passage';
import type { AnswerKind, MessageKind } from './messageKind';

/** Whom a message is for. A contact is reached by link, and an account in the app. */
export interface Party {
  id: string;
  /** `barred` is an account that had stopped the sender, and so was never given the task. */
  standing: 'account' | 'contact' | 'barred';
}

/** What a message says, which must outlast the task that it is about. */
export interface Message {
  kind: MessageKind;
  taskId: string;
  /** The revision that caused it. */
  rev: number;
  title: string;
  sourceLang: Language;
  note: Required<Passage> | null;
  requestedDue: DueDate | null;
  /** Marks a hand-off that its reader has had before. */
  isRepeat?: boolean;
}

interface Change {
  before: Task | null;
  after: Task | null;
  event: TaskEvent | null;
}

type Addressed = { party: Party; message: Message };

export function messageAbout(task: Task, kind: MessageKind, event?: TaskEvent): Message {
  const { id: taskId, rev, title, sourceLang } = task;
  const note = event?.text ? { text: event.text, language: event.language } : null;
  const requestedDue = (kind === 'timeRequested' && event?.due) || null;
  return { kind, taskId, rev, title, sourceLang, note, requestedDue };
}

function toAssignee(task: Task, message: Message): Addressed[] {
  if (isSelfAssigned(task) || task.isChore || task.assigneeName === null) return [];
  const without = task.assigneeKind === 'contact' ? 'contact' : 'barred';
  const standing = task.assigneeUserId === null ? without : 'account';
  return [{ party: { id: assigneeIdOf(task), standing }, message }];
}

function farewell({ before, after, event }: Change): Addressed[] {
  if (!before || !isActive(before) || !hasArrived(before)) return [];
  if (event?.type === 'handed_back') return [];
  const say = (kind: MessageKind): Addressed[] =>
    toAssignee(before, { ...messageAbout(before, kind), rev: before.rev + 1 });
  if (!after || after.status === 'Cancelled') return say('cancelled');
  return isByAssignee(after, { actorId: assigneeIdOf(before) }) ? [] : say('takenOff');
}

function newsFromCreator(task: Task, event: TaskEvent): MessageKind | null {
  if (event.rev === task.assignedRev || event.type === 'resent') return 'handOff';
  if (event.type === 'checkin_sent') return hasArrived(task) ? 'checkIn' : 'handOff';
  // News of a hand-off that never arrived would only puzzle. A resend tells it all anyway.
  if (!hasArrived(task) || task.status === 'Cancelled') return null;
  switch (event.type) {
    case 'note':
      return task.assigneeUserId === null ? 'note' : null;
    case 'due_changed':
      return isActive(task) ? 'dueChanged' : null;
    case 'request_declined':
      return isActive(task) ? 'dueKept' : null;
    case 'reopened':
      return 'reopened';
    default:
      return null;
  }
}

const ANSWERS: Partial<Record<TaskEvent['type'], AnswerKind>> = {
  done: 'done',
  handed_back: 'handedBack',
  time_requested: 'timeRequested',
  checkin_sent: 'update',
};

/** A note sent with the same tap as Done belongs in the same message. */
function spokenWith(event: TaskEvent, previous: TaskEvent | undefined): TaskEvent {
  const isOneTap = previous?.at === event.at && previous.actorId === event.actorId;
  return event.type === 'done' && isOneTap && previous.type === 'note' ? previous : event;
}

function news({ before, after, event }: Change): Addressed[] {
  if (!after || !event) return [];
  if (event.actorId === after.creatorId) {
    const kind = newsFromCreator(after, event);
    const isRepeat = event.type === 'resent' && before !== null && hasArrived(before);
    return kind ? toAssignee(after, { ...messageAbout(after, kind, event), isRepeat }) : [];
  }
  const kind = ANSWERS[event.type];
  if (!kind) return [];
  const message = messageAbout(after, kind, spokenWith(event, before?.lastEvent));
  return [{ party: { id: after.creatorId, standing: 'account' }, message }];
}

/** Who is told of a change to a task, and what. Nobody is told of their own action. */
export function messagesFor(change: Change): Addressed[] {
  return [...farewell(change), ...news(change)];
}
