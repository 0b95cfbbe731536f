import { refuse, UNCHANGED, type Decision } from '../decision';
import { isSelfAssigned, type Task } from '../task';
import { handOver } from './placement';
import { amend, record, type Move } from './record';

/** Whoever answers a task has opened it, even from a row. */
function opened({ task, command }: Move): Pick<Task, 'openedAt'> {
  return { openedAt: task.openedAt ?? command.at };
}

export function open(move: Move): Decision {
  const isNews = move.task.openedAt === null && !isSelfAssigned(move.task);
  return isNews ? amend(move, opened(move)) : UNCHANGED;
}

export function start(move: Move): Decision {
  if (move.task.status !== 'Open') return UNCHANGED;
  return record(
    move,
    { type: 'started' },
    { ...opened(move), status: 'Working', startedAt: move.command.at },
  );
}

export function done(move: Move): Decision {
  if (move.task.status === 'Done') return UNCHANGED;
  return record(
    move,
    { type: 'done' },
    { ...opened(move), status: 'Done', closedAt: move.command.at, request: null },
  );
}

export function handBack(move: Move): Decision {
  const { task, command, assignment } = move;
  if (!assignment) return refuse('unknownPerson');
  return record(move, { type: 'handed_back' }, handOver(task, assignment, command.at, move));
}

export function askTime(move: Move<'askTime'>): Decision {
  const { id, due, text } = move.command;
  return record(
    move,
    { type: 'time_requested', due },
    { ...opened(move), request: { id, kind: 'time', due, text } },
  );
}

export function askReopen(move: Move): Decision {
  const { task, command } = move;
  if (task.status !== 'Done' || task.request) return UNCHANGED;
  return record(
    move,
    { type: 'reopen_requested' },
    { request: { id: command.id, kind: 'reopen' } },
  );
}
