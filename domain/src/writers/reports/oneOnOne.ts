import type { Task } from '../../tasks/task';
import { firstName } from '../../text/names';
import type { Point, Report } from '../report';
import type { Reader } from '../voice';
import { readValues } from './companyValues';
import { evidenceFinder } from './evidence';
import { pointOn, reportVoice, tally, withPoints, type ReportVoice } from './points';
import { byState, type State } from './states';

export const ONE_ON_ONE_DAYS = 30;

const EXAMPLES_PER_VALUE = 3;

export interface Meeting {
  leaderId: string;
  memberName: string;
  companyValues: string;
}

function valuePoints(tasks: Task[], meeting: Meeting, voice: ReportVoice): Point[] {
  const name = firstName(meeting.memberName);
  const findEvidence = evidenceFinder(tasks);
  const values = readValues(meeting.companyValues).map(value => ({
    value: value.name,
    evidence: findEvidence(value),
  }));
  const shown = values.flatMap(({ value, evidence }) =>
    evidence
      ? pointOn(
          evidence.tasks.slice(0, EXAMPLES_PER_VALUE),
          voice.say(`value.${evidence.kind}`, { name, value }),
          voice,
        )
      : [],
  );
  const unseen = values.flatMap(({ value, evidence }) =>
    evidence ? [] : voice.say('quoted', { value }),
  );
  if (unseen.length === 0) return shown;
  const text = voice.say('value.unseen', { name, values: voice.list(unseen) });
  return [...shown, { text, citations: [], uncited: 0 }];
}

/** Talking points. Takes a member's tasks that are active or closed in the last `ONE_ON_ONE_DAYS`. */
export function writeOneOnOne(tasks: Task[], meeting: Meeting, reader: Reader): Report {
  const voice = reportVoice(reader);
  const { say } = voice;
  const states = byState(tasks, reader.now);
  const counted = Object.values(states).flat();
  const about = { name: meeting.memberName, days: ONE_ON_ONE_DAYS, tally: tally(states, voice) };
  if (counted.length === 0) return { overview: say('talk.empty', about), sections: [] };

  const request = counted.filter(task => task.request && task.creatorId === meeting.leaderId);
  const subjects = { ...states, request };
  const talkOf = (...topics: (State | 'request')[]): Point[] =>
    topics.flatMap(topic => {
      const values = { name: firstName(meeting.memberName), count: subjects[topic].length };
      return pointOn(subjects[topic], say(`talk.${topic}`, values), voice);
    });

  return {
    overview: say('talk.overview', about),
    sections: withPoints([
      { heading: say('talk.heading.wins'), points: talkOf('done') },
      { heading: say('talk.heading.values'), points: valuePoints(counted, meeting, voice) },
      { heading: say('talk.heading.help'), points: talkOf('request', 'late', 'quiet') },
      { heading: say('talk.heading.ahead'), points: talkOf('working', 'waiting') },
    ]),
  };
}
