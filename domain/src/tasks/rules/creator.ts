import { refuse, UNCHANGED, type Decision } from '../decision';
import { isSameDue, type DueDate } from '../due';
import type { Task } from '../task';
import { mayJoinGroup } from './create';
import { audienceOf, handOver, placeDue, recipientOf } from './placement';
import { amend, record, type Move } from './record';

function moveDue(move: Move, due: DueDate | null, patch: Partial<Task> = {}): Decision {
  const { task } = move;
  const request = task.request?.kind === 'time' ? null : task.request;
  return record(
    move,
    { type: 'due_changed', due },
    { ...patch, ...placeDue(task, due, move), request },
  );
}

export function edit(move: Move<'edit'>): Decision {
  const { task, command } = move;
  const {
    title = task.title,
    details = task.details,
    sourceLang = task.sourceLang,
    groupId = task.groupId,
    due = task.due,
  } = command.fields;
  const regrouped = groupId !== task.groupId;
  if (regrouped && groupId !== null && !mayJoinGroup(task, move)) return refuse('unknownGroup');

  const patch = { title, details, sourceLang, ...(regrouped && audienceOf(task, move.group)) };
  if (!isSameDue(due, task.due)) return moveDue(move, due, patch);
  const reworded =
    title !== task.title || details !== task.details || sourceLang !== task.sourceLang;
  return reworded || regrouped ? record(move, { type: 'edited' }, patch) : UNCHANGED;
}

export function reassign(move: Move<'reassign'>): Decision {
  const { task, command, assignment } = move;
  if (!assignment) return refuse('unknownPerson');
  const group = assignment.isChore ? null : move.group;
  const patch = handOver(task, assignment, command.at, { ...move, group });
  return record(move, { type: 'reassigned', to: recipientOf(assignment) }, patch);
}

export function reopen(move: Move): Decision {
  const { task, command, assignment } = move;
  if (task.status !== 'Done') return UNCHANGED;
  // Since it was finished, the contact's address may have been corrected, or gained an account.
  const wasCorrected = task.assignedRev > task.assigneeRev;
  if (assignment && (wasCorrected || assignment.assigneeUserId !== task.assigneeUserId)) {
    return record(move, { type: 'reopened' }, handOver(task, assignment, command.at, move));
  }
  return record(
    move,
    { type: 'reopened' },
    { status: 'Open', startedAt: null, closedAt: null, request: null },
  );
}

export function answer(move: Move<'answer'>): Decision {
  const { request } = move.task;
  if (request?.id !== move.command.requestId) return refuse('requestChanged');
  if (!move.command.accept) {
    const kept = request.kind === 'time' && { due: move.task.due };
    return record(move, { type: 'request_declined', ...kept }, { request: null });
  }
  return request.kind === 'time' ? moveDue(move, request.due) : reopen(move);
}

export function cancel(move: Move): Decision {
  if (move.task.status === 'Cancelled') return UNCHANGED;
  return record(
    move,
    { type: 'cancelled' },
    { status: 'Cancelled', closedAt: move.command.at, request: null },
  );
}

export function resend(move: Move): Decision {
  const { task, assignment, group } = move;
  if (!assignment) return refuse('unknownPerson');
  // Someone who had stopped this sender gets access once a message can reach them again.
  const access = task.assigneeUserId === null && {
    ...assignment,
    ...audienceOf({ ...task, ...assignment }, group),
  };
  return record(move, { type: 'resent' }, { ...access, delivery: null });
}

export function markShared(move: Move): Decision {
  const { delivery } = move.task;
  if (delivery?.channel !== 'sms' || delivery.state === 'shared') return UNCHANGED;
  return amend(move, { delivery: { ...delivery, state: 'shared' } });
}
