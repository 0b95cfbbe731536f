import { compact, upperFirst } from 'es-toolkit';
import { isOverdue } from '../../tasks/quiet';
import { isActive, type Task } from '../../tasks/task';
import { isOfKind, namesTopic, requiredId, requirements, type Filter, type Query } from '../query';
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
  if (requiredId(filters, 'author')) return voice.say('notes.none');
  return `${headline(filters, 0, voice) ?? voice.say('matches.none')}.`;
}

/** Neither yes nor no would do: a finished task "started", or a cancelled one "on track". */
function isMoot(claims: Filter[], { status }: Task): boolean {
  if (status === 'Cancelled') return claims.some(({ not }) => not);
  return (
    status === 'Done' &&
    requirements(claims).some(claim => 'status' in claim && claim.status === 'Working')
  );
}

/** Whether what the question supposed is so. */
function verdict(
  { query: { claims, focus }, tasks, confirming }: Findings,
  voice: Speaker,
): string {
  if (focus === 'exceptions') return voice.say(tasks.length === 0 ? 'yes' : 'no');
  if (claims.length === 0 || tasks.every(task => isMoot(claims, task))) return '';
  const count = confirming.length;
  if (count === 0 || count === tasks.length) return voice.say(count === 0 ? 'no' : 'yes');
  return voice.say('trueOf', { ...voice.amount(count), total: voice.amount(tasks.length).number });
}

function describeMany(findings: Findings, voice: Speaker): string[] {
  const { query, tasks, leading } = findings;
  const { filters, rank, focus } = query;
  if (rank && !isOwner(rank.by)) return [tellRanked(findings, rank, voice)];
  if (namesTopic(filters) && tasks.length === leading.length)
    return leading.map(task => standing(task, voice));

  const late = tasks.filter(task => isOverdue(task, voice.now)).length;
  const isLateKnown = late === 0 || filters.some(filter => isOfKind(filter, 'overdue'));
  const lateness = isLateKnown
    ? ''
    : upperFirst(voice.say(late === tasks.length ? 'late.all' : 'late', voice.amount(late)));
  const started = focus === 'doing' && !rank && tellStarted(findings, voice);
  const point = started || describeLeaders(findings, voice);
  if (point) return [point, lateness];

  const count = voice.amount(tasks.length);
  const opening = (!rank && headline(filters, tasks.length, voice)) || voice.say('matches', count);
  const closed = tasks.filter(task => !isActive(task)).length;
  const isMixed = closed > 0 && closed < tasks.length;
  const mix = isMixed ? upperFirst(voice.say('closed', voice.amount(closed))) : '';
  return [`${opening}${breakdown(findings, voice)}.`, mix, lateness];
}

function describeOne(task: Task, findings: Findings, voice: Speaker): string[] {
  const { filters, rank, focus } = findings.query;
  const story = describeTask(task, findings.query, voice);
  if (rank || namesTopic(filters) || focus === 'notes')
    return [describeLeaders(findings, voice), ...story];
  const conditions = requirements(filters);
  const opening = headline(filters, 1, voice);
  // The story opens with the person and the status, so a headline would say them twice.
  const isRepeat = filters.every(each => isOfKind(each, 'assignee', 'status', 'closed', 'recent'));
  if (!opening || (isRepeat && focus !== 'exceptions')) return [voice.say('justOne'), ...story];
  const isDayKnown = conditions.some(each => each.kind === 'due' && each.from === each.to);
  return [`${opening}.`, ...(isDayKnown ? story.slice(0, 1) : story)];
}

function describeFound(findings: Findings, voice: Speaker): string[] {
  const { query, tasks, leading } = findings;
  if (query.focus === 'idle') return [describeIdle(tasks, voice)];
  if (tasks.length === 0) return [describeNone(query, voice)];
  const lines = tellEach(findings, voice);
  if (lines) return [lines];
  const single = tasks.length === 1 && leading[0];
  return single ? describeOne(single, findings, voice) : describeMany(findings, voice);
}

/** Words an answer from what was found, the point first. */
export function describe(findings: Findings, voice: Speaker): string {
  return compact([verdict(findings, voice), ...describeFound(findings, voice)]).join(' ');
}
