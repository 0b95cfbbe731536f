import type { CommandOf } from '../commands';
import { refuse, type Circumstances, type Decision } from '../decision';
import type { Task } from '../task';
import { audienceOf, placeDue, recipientOf, UNTOUCHED } from './placement';
import { eventOf } from './record';

/** Only members put tasks in a group, and a kid's chores stay between kid and parent. */
export function mayJoinGroup(
  { isChore }: Pick<Task, 'isChore'>,
  { actor, group }: Circumstances,
): boolean {
  return !isChore && group !== null && group.participantIds.includes(actor.id);
}

export function create(command: CommandOf<'create'>, circumstances: Circumstances): Decision {
  const { actor, assignment, group } = circumstances;
  const { due, groupId, ...words } = command.fields;
  if (actor.kind !== 'user') return refuse('notAllowed');
  if (!assignment) return refuse('unknownPerson');
  if (groupId !== null && !mayJoinGroup(assignment, circumstances)) return refuse('unknownGroup');

  const event = eventOf(command, actor, 1, { type: 'created', to: recipientOf(assignment) });
  const people = { creatorId: actor.id, creatorName: actor.name, ...assignment };
  const task: Task = {
    id: command.taskId,
    ...words,
    ...people,
    ...UNTOUCHED,
    ...audienceOf(people, group),
    ...placeDue({ ...assignment, due: null }, due, circumstances),
    createdAt: event.at,
    assignedAt: event.at,
    lastEventAt: event.at,
    rev: event.rev,
    assignedRev: event.rev,
    creatorRev: event.rev,
    assigneeRev: 0,
    lastEvent: event,
    recentNotes: [],
  };
  return { outcome: 'changed', task, event };
}
