import { groupBy, partition } from 'es-toolkit';
import { byUrgency, hasGoneQuiet, isOverdue } from '../../tasks/quiet';
import { isActive, isHandedOff, isMine, type Task } from '../../tasks/task';
import { addDays, startOfWeek } from '../../time/days';
import type { Point, Report } from '../report';
import type { Reader } from '../voice';
import {
  detailOf,
  pointOn,
  pointsByAssignee,
  reportVoice,
  tally,
  withPoints,
  type ReportVoice,
} from './points';
import { byState } from './states';

const DAY_AND_MONTH = { day: 'numeric', month: 'long' } as const;

function pointsByDay(due: Task[], userId: string, voice: ReportVoice): Point[] {
  const withAssignee = (task: Task): string =>
    isMine(task, userId)
      ? detailOf(task, voice)
      : `${task.assigneeName ?? voice.say('formerMember')} · ${detailOf(task, voice)}`;
  return Object.entries(groupBy(due, task => task.due?.day ?? voice.today)).flatMap(
    ([day, tasks]) => {
      const text = voice.say('week.due', { when: voice.on(day), count: tasks.length });
      return pointOn(tasks, text, voice, withAssignee);
    },
  );
}

/** The user's own tasks and hand-offs, Monday to Sunday. Takes what is active or closed this week. */
export function writeWeek(tasks: Task[], userId: string, reader: Reader): Report {
  const voice = reportVoice(reader);
  const { say, now } = voice;
  const monday = startOfWeek(voice.today);
  const sunday = addDays(monday, 6);

  const involved = tasks.filter(task => isMine(task, userId) || isHandedOff(task, userId));
  const active = involved.filter(isActive).sort(byUrgency);
  const late = active.filter(task => isMine(task, userId) && isOverdue(task, now));
  const due = active.filter(task => task.due && task.due.day <= sunday && !isOverdue(task, now));
  const quiet = active.filter(task => hasGoneQuiet(task, userId, now));
  const { done } = byState(involved, now);
  const [doneByMe, doneByOthers] = partition(done, task => isMine(task, userId));

  const sections = withPoints([
    {
      heading: say('heading.late'),
      points: pointOn(late, say('week.late', { count: late.length }), voice),
    },
    { heading: say('heading.due'), points: pointsByDay(due, userId, voice) },
    { heading: say('heading.quiet'), points: pointsByAssignee(quiet, 'quiet', voice) },
    {
      heading: say('heading.done'),
      points: [
        ...pointOn(doneByMe, say('week.done', { count: doneByMe.length }), voice),
        ...pointsByAssignee(doneByOthers, 'done', voice),
      ],
    },
  ]);
  const overview = say(sections.length > 0 ? 'week.overview' : 'week.empty', {
    from: voice.date(monday, DAY_AND_MONTH),
    to: voice.date(sunday, DAY_AND_MONTH),
    tally: tally({ late, due, quiet, done }, voice),
  });
  return { overview, sections };
}
