import { compact, upperFirst } from 'es-toolkit';
import { isOverdue } from '../../tasks/quiet';
import { isActive, type Task } from '../../tasks/task';
import { isOfKind, namesTopic, requiredId, requirements, type Query } from '../query';
import { passes } from '../run/conditions';
import { isOwner } from '../run/rank';
import type { Findings } from '../run/runQuery';
import { describeTask, standing } from './describeTask';
import { headline } from './headline';
import { tellEach, tellRanked, tellStarted } from './highlights';
import { breakdown, describeIdle, describeLeaders } from './people';
import type { Speaker } from './speaker';

function describeNone({ filters }: Query, voice: Speaker): string {
  const [topic] = requirements(filters).filter(condition => 'words' in condition);
  const others = filters.filter(filter => !isOfKind(filter, 'topic', 'mention', 'recent'));
  const isOwnList = others.length === 1 && requiredId(others, 'assignee') === voice.asker.me.id;
  if (topic && (others.length === 0 || isOwnList))
    return voice.say(isOwnList ? 'topic.none.yours' : 'topic.none', topic);
  return `${headline(filters, 0, voice) ?? voice.say('matches.none')}.`;
}

/** Whether what the question supposed is so. */
function verdict(tasks: Task[], { claims }: Query, voice: Speaker): string {
  if (claims.length === 0) return '';
  const count = tasks.filter(passes(claims, voice.asker)).length;
  if (tasks.length === 1) return voice.say(count === 1 ? 'yes' : 'no');
  return voice.say(count === 0 ? 'trueOf.none' : 'trueOf', voice.amount(count));
}

function describeMany(findings: Findings, query: Query, voice: Speaker): string[] {
  const { tasks, leading } = findings;
  const { filters, rank, focus } = query;
  if (rank && !isOwner(rank.by)) return [tellRanked(findings, rank, voice)];
  if (namesTopic(filters) && tasks.length === leading.length) {
    return [
      upperFirst(`${voice.say('matches', voice.amount(tasks.length))}.`),
      verdict(tasks, query, voice),
      ...leading.map(task => standing(task, voice)),
    ];
  }

  const late = tasks.filter(task => isOverdue(task, voice.now)).length;
  const isLateKnown = late === 0 || filters.some(filter => isOfKind(filter, 'overdue'));
  const lateness = isLateKnown
    ? ''
    : upperFirst(voice.say(late === tasks.length ? 'late.all' : 'late', voice.amount(late)));
  if (rank?.count === 1 && isOwner(rank.by))
    return [describeLeaders(tasks, rank.by, rank.end, voice), lateness];
  const started = focus === 'doing' && !rank && tellStarted(findings, query, voice);
  if (started) return [started, lateness];
  const opening =
    (!rank && headline(filters, tasks.length, voice)) ||
    upperFirst(voice.say('matches', voice.amount(tasks.length)));
  const closed = tasks.filter(task => !isActive(task)).length;
  const mix =
    closed > 0 && closed < tasks.length
      ? upperFirst(voice.say('closed', voice.amount(closed)))
      : '';
  return [
    `${opening}${breakdown(tasks, query, voice)}.`,
    verdict(tasks, query, voice) || mix,
    lateness,
  ];
}

function describeOne(task: Task, query: Query, voice: Speaker): string[] {
  const { filters, claims, rank, focus } = query;
  const story = describeTask(task, query, voice);
  if (claims.length > 0) return [verdict([task], query, voice), ...story];
  if (rank && isOwner(rank.by))
    return [describeLeaders([task], rank.by, rank.end, voice), ...story];
  if (rank || namesTopic(filters) || focus === 'notes') return story;
  const opening = headline(filters, 1, voice);
  if (!opening) return story;
  const isDayKnown = requirements(filters).some(
    condition => condition.kind === 'due' && condition.from === condition.to,
  );
  return [`${opening}.`, ...(isDayKnown ? story.slice(0, 1) : story)];
}

/** Words an answer from what was found, the point first. */
export function describe(findings: Findings, query: Query, voice: Speaker): string {
  const [first] = findings.leading;
  if (query.focus === 'idle') return describeIdle(findings.tasks, voice);
  if (findings.tasks.length === 0) return describeNone(query, voice);
  const lines = tellEach(findings, query, voice);
  if (lines) return compact([verdict(findings.tasks, query, voice), lines]).join(' ');
  const sentences =
    first && findings.tasks.length === 1
      ? describeOne(first, query, voice)
      : describeMany(findings, query, voice);
  return compact(sentences).join(' ');
}
