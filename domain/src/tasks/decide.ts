import type { AssigneeRef, TaskCommand } from './commands';
import { refuse, type Actor, type Circumstances, type Decision, type Refusal } from './decision';
import { askReopen, askTime, done, handBack, open, start } from './rules/assignee';
import { chat, checkIn, note } from './rules/conversation';
import { create } from './rules/create';
import { answer, cancel, edit, markShared, reassign, reopen, resend } from './rules/creator';
import type { Move } from './rules/record';
import { isSelfAssigned, type Task } from './task';

type MoveType = Exclude<TaskCommand['type'], 'create'>;

interface Rule<T extends MoveType> {
  by: 'creator' | 'assignee' | 'either' | 'anyone';
  when: 'active' | 'notCancelled' | 'always';
  /** It is addressed to the other side, which a task for oneself doesn't have. */
  takesTwo?: true;
  apply(move: Move<T>): Decision;
}

const RULES: { [T in MoveType]: Rule<T> } = {
  edit: { by: 'creator', when: 'notCancelled', apply: edit },
  reassign: { by: 'creator', when: 'notCancelled', apply: reassign },
  answer: { by: 'creator', when: 'notCancelled', apply: answer },
  reopen: { by: 'creator', when: 'notCancelled', apply: reopen },
  cancel: { by: 'creator', when: 'always', apply: cancel },
  delete: { by: 'creator', when: 'always', apply: () => ({ outcome: 'deleted' }) },
  resend: { by: 'creator', when: 'active', takesTwo: true, apply: resend },
  markShared: { by: 'creator', when: 'always', apply: markShared },
  open: { by: 'assignee', when: 'always', apply: open },
  start: { by: 'assignee', when: 'notCancelled', apply: start },
  done: { by: 'assignee', when: 'notCancelled', apply: done },
  handBack: { by: 'assignee', when: 'active', takesTwo: true, apply: handBack },
  askTime: { by: 'assignee', when: 'active', takesTwo: true, apply: askTime },
  askReopen: { by: 'assignee', when: 'notCancelled', takesTwo: true, apply: askReopen },
  checkIn: { by: 'either', when: 'active', takesTwo: true, apply: checkIn },
  note: { by: 'anyone', when: 'always', apply: note },
  chat: { by: 'anyone', when: 'always', apply: chat },
};

function objection(task: Task, type: MoveType, actor: Actor): Refusal | null {
  const { by, when, takesTwo } = RULES[type];
  const isCreator = actor.kind === 'user' && actor.id === task.creatorId;
  const isAssignee =
    actor.id === (actor.kind === 'link' ? task.assigneePersonId : task.assigneeUserId);
  const canSee = actor.kind === 'link' ? isAssignee : task.participantIds.includes(actor.id);

  if (!canSee) return 'notFound';
  if (actor.kind === 'kid' && type !== 'done') return 'notAllowed';
  if (by === 'creator' && !isCreator) return 'notAllowed';
  if (by === 'assignee' && !isAssignee) return 'notAssignee';
  if (by === 'either' && !isCreator && !isAssignee) return 'notAssignee';
  if (takesTwo && isSelfAssigned(task)) return 'notAllowed';
  if (when !== 'always' && task.status === 'Cancelled') return 'cancelled';
  if (when === 'active' && task.status === 'Done') return 'alreadyDone';
  return null;
}

/** Whether a kind of command is open to someone now, so that a screen offers nothing else. */
export function may(actor: Actor, type: MoveType, task: Task): boolean {
  return objection(task, type, actor) === null;
}

/**
 * Decides every change to a task. The app runs it to show a tap at once, and the server runs it
 * again, in a transaction, for the app, the link page and a kid's device alike.
 */
export function decide(
  task: Task | null,
  command: TaskCommand,
  circumstances: Circumstances,
): Decision {
  if (command.type === 'create') return task ? refuse('notFound') : create(command, circumstances);
  if (!task) return refuse('notFound');
  const reason = objection(task, command.type, circumstances.actor);
  const rule: Rule<MoveType> = RULES[command.type];
  return reason ? refuse(reason) : rule.apply({ ...circumstances, task, command });
}

export function assigneeRefOf(task: Task): AssigneeRef {
  return { kind: task.assigneeKind, id: task.assigneePersonId, name: task.assigneeName ?? '' };
}

/** Whom to look up for `Circumstances.assignment`. */
export function assigneeNamedBy(task: Task | null, command: TaskCommand): AssigneeRef | null {
  if ('assignee' in command) return command.assignee;
  const reopens =
    task?.status === 'Done' && (command.type === 'reopen' || command.type === 'answer');
  if (task && (reopens || command.type === 'resend')) return assigneeRefOf(task);
  if (task && command.type === 'handBack')
    return { kind: 'account', id: task.creatorId, name: task.creatorName };
  return null;
}

/** Which group to look up for `Circumstances.group`. Most commands leave the audience alone. */
export function groupNamedBy(task: Task | null, command: TaskCommand): string | null {
  if ('fields' in command) return command.fields.groupId ?? null;
  return task && assigneeNamedBy(task, command) ? task.groupId : null;
}
