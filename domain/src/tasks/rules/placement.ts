import { compact, uniq } from 'es-toolkit';
import type { Assignment, Circumstances, TaskGroup } from '../decision';
import { deadlineOf, type Deadline, type DueDate } from '../due';
import type { TaskEvent } from '../event';
import { assigneeIdOf, type Task } from '../task';

type Audience = Pick<Task, 'participantIds' | 'groupId' | 'groupName'>;

/** Who can see a task: its creator, its assignee and its group. */
export function audienceOf(
  task: Pick<Task, 'creatorId' | 'assigneeUserId'>,
  group: TaskGroup | null,
): Audience {
  return {
    participantIds: uniq(
      compact([task.creatorId, task.assigneeUserId, ...(group?.participantIds ?? [])]),
    ),
    groupId: group?.id ?? null,
    groupName: group?.name ?? null,
  };
}

export function placeDue(
  task: Pick<Task, 'due' | 'assigneeZone'>,
  date: DueDate | null,
  { actor, calendar }: Circumstances,
): Deadline {
  const forTime = task.due?.time ? task.due.zone : actor.timeZone;
  return deadlineOf(date, { forTime, forDay: task.assigneeZone ?? actor.timeZone }, calendar);
}

/** How every new assignee finds a task. */
export const UNTOUCHED = {
  status: 'Open',
  openedAt: null,
  startedAt: null,
  closedAt: null,
  chasedAt: null,
  request: null,
  delivery: null,
} as const satisfies Partial<Task>;

export function recipientOf(assignment: Assignment): TaskEvent['to'] {
  return { id: assigneeIdOf(assignment), name: assignment.assigneeName };
}

/** All that changes when a task goes to someone else. */
export function handOver(
  task: Task,
  assignment: Assignment,
  at: number,
  circumstances: Circumstances,
): Partial<Task> {
  const moved = { ...task, ...assignment };
  return {
    ...UNTOUCHED,
    ...assignment,
    ...audienceOf(moved, circumstances.group),
    ...placeDue(moved, task.due, circumstances),
    assignedAt: at,
    assignedRev: task.rev + 1,
  };
}
