import { groupBy } from 'es-toolkit';
import { isOverdue, isSilent } from '../../tasks/quiet';
import { assigneeIdOf, type Task } from '../../tasks/task';
import type { Point, Section } from '../report';
import { voiceOf, type Reader, type Voice } from '../voice';
import { en } from './en';
import { es } from './es';
import type { State } from './states';

const MOST_CITED = 50;

export type ReportVoice = Voice<typeof en>;

export function reportVoice(reader: Reader): ReportVoice {
  return voiceOf({ en, es }, reader);
}

/** "Done Monday", or "In progress, due Friday, no news since Monday". */
export function detailOf(task: Task, voice: ReportVoice): string {
  const { now, say, day, dayOf } = voice;
  if (task.closedAt !== null) return say('detail.done', { day: day(dayOf(task.closedAt)) });
  const due = isOverdue(task, now) ? 'detail.late' : 'detail.due';
  return [
    say(task.status === 'Working' ? 'detail.Working' : 'detail.Open'),
    ...(task.due ? [say(due, { day: day(task.due.day) })] : []),
    ...(isSilent(task, now) ? [say('detail.silent', { day: day(dayOf(task.lastEventAt)) })] : []),
  ].join(', ');
}

/** A point about some tasks, or none when there are no tasks to make it about. */
export function pointOn(
  tasks: Task[],
  text: string,
  voice: ReportVoice,
  describe: typeof detailOf = detailOf,
): Point[] {
  const citations = tasks
    .slice(0, MOST_CITED)
    .map(task => ({ taskId: task.id, title: task.title, detail: describe(task, voice) }));
  return tasks.length === 0 ? [] : [{ text, citations, uncited: tasks.length - citations.length }];
}

/** Splits tasks by a key, the largest pile first. */
export function piles(tasks: Task[], keyOf: (task: Task) => string): [Task, ...Task[]][] {
  const grouped = Object.values(groupBy(tasks, keyOf)) as [Task, ...Task[]][];
  return grouped.sort((a, b) => b.length - a.length);
}

export function pointsByAssignee(tasks: Task[], state: State, voice: ReportVoice): Point[] {
  return piles(tasks, assigneeIdOf).flatMap(theirs => {
    const name = theirs[0].assigneeName ?? voice.say('formerMember');
    return pointOn(theirs, voice.say(`by.${state}`, { name, count: theirs.length }), voice);
  });
}

export function withPoints(sections: Section[]): Section[] {
  return sections.filter(({ points }) => points.length > 0);
}

/** "3 done, 2 in progress and 1 late", in the order given. */
export function tally(counted: Partial<Record<State | 'due', Task[]>>, voice: ReportVoice): string {
  return voice.list(
    Object.entries(counted)
      .filter(([, tasks]) => tasks.length > 0)
      .map(([state, tasks]) => voice.say(`tally.${state as State}`, { count: tasks.length })),
  );
}
