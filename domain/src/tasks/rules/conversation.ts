import { refuse, type Decision } from '../decision';
import { record, type Move } from './record';

export function note(move: Move): Decision {
  return record(move, { type: 'note' });
}

export function checkIn(move: Move<'checkIn'>): Decision {
  const { task, command, actor } = move;
  const chasedAt = actor.id === task.creatorId ? command.at : task.chasedAt;
  return record(
    move,
    { type: 'checkin_sent', language: command.language ?? actor.language },
    { chasedAt },
  );
}

export function chat({ task, command, actor }: Move<'chat'>): Decision {
  if (task.groupId === null || actor.kind !== 'user') return refuse('notAllowed');
  const { id, taskId, text, at } = command;
  const author = { authorId: actor.id, authorName: actor.name, language: actor.language };
  return { outcome: 'posted', message: { id, taskId, text, at, ...author } };
}
