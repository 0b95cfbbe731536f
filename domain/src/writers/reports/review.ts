import { isHandedOff, isMine, isSelfAssigned, type Task } from '../../tasks/task';
import type { Day } from '../../time/days';
import type { Point, Report } from '../report';
import type { Reader } from '../voice';
import {
  piles,
  pointOn,
  pointsByAssignee,
  reportVoice,
  withPoints,
  type ReportVoice,
} from './points';
import { byState, wasOnTime } from './states';

function punctuality(own: Task[], { say }: ReportVoice): string[] {
  const count = own.filter(task => task.dueAt !== null).length;
  const onTime = own.filter(wasOnTime).length;
  if (onTime === 0) return [];
  return [say(onTime === count ? 'review.allOnTime' : 'review.someOnTime', { count, onTime })];
}

/** By whom the work was for: a group, another person, or oneself. */
function ownPoints(own: Task[], voice: ReportVoice): Point[] {
  return piles(own, task => task.groupId ?? task.creatorId).flatMap(tasks => {
    const [task] = tasks;
    const direct = isSelfAssigned(task) ? 'review.forMyself' : 'review.forPerson';
    const values = { name: task.groupName ?? task.creatorName, count: tasks.length };
    return pointOn(tasks, voice.say(task.groupId ? 'review.inGroup' : direct, values), voice);
  });
}

/** The user's finished work in the first person, apart from what they handed off. */
export function writeReview(
  closedTasks: Task[],
  userId: string,
  period: { from: Day; to: Day },
  reader: Reader,
): Report {
  const everyday = reportVoice(reader);
  // A review is read long after it is written, when "yesterday" would be wrong.
  const voice = { ...everyday, day: everyday.calendarDay };
  const { say, date } = voice;
  const ends = {
    from: date(period.from, { dateStyle: 'long' }),
    to: date(period.to, { dateStyle: 'long' }),
  };

  const { done } = byState(closedTasks, reader.now);
  const own = done.filter(task => isMine(task, userId));
  const handedOff = done.filter(task => isHandedOff(task, userId) && !task.isChore);
  const sections = withPoints([
    { heading: say('review.heading.own'), points: ownPoints(own, voice) },
    {
      heading: say('review.heading.handedOff'),
      points: pointsByAssignee(handedOff, 'done', voice),
    },
  ]);
  const overview = [
    say(sections.length > 0 ? 'review.period' : 'review.empty', ends),
    ...(own.length > 0 ? [say('review.own', { count: own.length })] : []),
    ...punctuality(own, voice),
    ...(handedOff.length > 0 ? [say('review.handedOff', { count: handedOff.length })] : []),
  ];
  return { overview: overview.join(' '), sections };
}
