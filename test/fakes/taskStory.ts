import { randomUUID } from 'node:crypto';
import { decide } from '@overto/domain/tasks/decide';
import type { Task } from '@overto/domain/tasks/task';
import { DAY } from '@overto/domain/time/durations';
import { calendar } from '../../functions/src/platform/calendar';
import type { Action } from '../support/makers';

/** Thursday, January 14. */
export const NOW = Date.parse('2027-01-14T10:00Z');

export const READER = { language: 'en', timeZone: 'UTC', now: NOW, calendar } as const;

const NAMES = { ana: 'Ana Weber', ben: 'Ben Ortiz', maya: 'Maya Chen', luis: 'Luis Ramos' };

type Who = keyof typeof NAMES;

export type Step = [daysAgo: number, who: Who, action: Action | Action['type']];

interface Opening {
  from?: Who;
  to?: Who;
  due?: string;
  daysAgo?: number;
  group?: { name: string; participantIds: Who[] };
}

/** A task as the real rules leave it after each step. By default Ana handed it to Ben on Sunday. */
export function story(title: string, opening: Opening = {}, ...steps: Step[]): Task {
  const { from = 'ana', to = 'ben', due, daysAgo = 4 } = opening;
  const group = opening.group ? { id: opening.group.name, ...opening.group } : null;
  const taskId = randomUUID();
  const fields = {
    title,
    details: '',
    due: due ? { day: due, time: null } : null,
    sourceLang: 'en',
    groupId: group?.id ?? null,
  };
  const assignmentOf = (id: Who) => ({
    assigneeKind: 'account',
    assigneePersonId: id,
    assigneeUserId: id,
    assigneeName: NAMES[id],
    assigneeZone: 'UTC',
    isChore: false,
  });
  return [[daysAgo, from, { type: 'create', fields }], ...steps].reduce(
    (task, [ago, who, action]) => {
      const actor = { kind: 'user', id: who, name: NAMES[who], language: 'en', timeZone: 'UTC' };
      const envelope = { id: randomUUID(), taskId, at: NOW - ago * DAY };
      const command = { ...envelope, ...(typeof action === 'string' ? { type: action } : action) };
      const assignment = assignmentOf(command.type === 'handBack' ? from : to);
      const decision = decide(task, command, { actor, calendar, assignment, group });
      if (decision.outcome !== 'changed') throw new Error(`${command.type} changed nothing`);
      return decision.task;
    },
    null,
  );
}
