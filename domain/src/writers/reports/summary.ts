import type { Task } from '../../tasks/task';
import type { Report } from '../report';
import type { Reader } from '../voice';
import { pointsByAssignee, reportVoice, tally, withPoints } from './points';
import { byState } from './states';

export const SUMMARY_DAYS = 7;

const ORDER = ['late', 'quiet', 'working', 'done', 'waiting'] as const;

/** Where a group stands. Takes its tasks that are active or closed in the last `SUMMARY_DAYS`. */
export function writeSummary(tasks: Task[], group: string, reader: Reader): Report {
  const voice = reportVoice(reader);
  const { say } = voice;
  const states = byState(tasks, reader.now);
  const sections = withPoints(
    ORDER.map(state => ({
      heading: say(`heading.${state}`),
      points: pointsByAssignee(states[state], state, voice),
    })),
  );

  const { done, ...open } = states;
  const values = { group, days: SUMMARY_DAYS, count: done.length, tally: tally(open, voice) };
  if (sections.length === 0) return { overview: say('summary.empty', values), sections };
  const finished = say(done.length > 0 ? 'summary.done' : 'summary.noneDone', values);
  const remaining = say(values.tally ? 'summary.open' : 'summary.noneOpen', values);
  return { overview: `${finished} ${remaining}`, sections };
}
