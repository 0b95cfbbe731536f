import { clip } from '../../text/length';
import type { CommandOf, TaskCommand } from '../commands';
import type { Actor, Circumstances, Decision } from '../decision';
import type { TaskEvent } from '../event';
import { isByAssignee, type Task } from '../task';

const RECENT_NOTES = 5;
const NOTE_EXCERPT = 300;

/** A command on a task that exists, from someone who may give it. */
export interface Move<T extends TaskCommand['type'] = TaskCommand['type']> extends Circumstances {
  task: Task;
  command: CommandOf<T>;
}

type Happening = Pick<TaskEvent, 'type' | 'due' | 'to'> & Partial<Pick<TaskEvent, 'language'>>;

export function eventOf(
  command: TaskCommand,
  actor: Actor,
  rev: number,
  happening: Happening,
): TaskEvent {
  const { id, taskId, at } = command;
  const words = 'text' in command && command.text !== '' ? { text: command.text } : {};
  const author = { actorId: actor.id, actorName: actor.name, language: actor.language };
  return { id, taskId, rev, at, ...author, ...happening, ...words };
}

/** Changes a task and adds the event to its history. */
export function record(
  { task, command, actor }: Move,
  happening: Happening,
  patch: Partial<Task> = {},
): Decision {
  const rev = task.rev + 1;
  const event = eventOf(command, actor, rev, happening);
  const excerpt = event.text ? { ...event, text: clip(event.text, NOTE_EXCERPT) } : event;
  const next: Task = {
    ...task,
    rev,
    lastEvent: excerpt,
    lastEventAt: Math.max(task.lastEventAt, event.at),
    recentNotes: event.text
      ? [...task.recentNotes, excerpt].slice(-RECENT_NOTES)
      : task.recentNotes,
    creatorRev: actor.id === task.creatorId ? rev : task.creatorRev,
    assigneeRev: isByAssignee(task, event) ? rev : task.assigneeRev,
    ...patch,
  };
  return { outcome: 'changed', task: next, event };
}

/** Changes a task without an event, so the quiet clock keeps running. */
export function amend({ task }: Move, patch: Partial<Task>): Decision {
  return { outcome: 'changed', task: { ...task, ...patch, rev: task.rev + 1 }, event: null };
}
