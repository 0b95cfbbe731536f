import { compact, sumBy, upperFirst } from 'es-toolkit';
import { isOverdue } from '../../tasks/quiet';
import { isActive, type Task } from '../../tasks/task';
import { isOfKind, namesTopic, requiredId, requirements, type Query, type Rank } from '../query';
import { passes } from '../run/conditions';
import { isOwner, sharesOf, type Owner } from '../run/rank';
import type { Findings } from '../run/runQuery';
import { describeTask, quoteNote, standing } from './describeTask';
import { headline } from './headline';
import type { Speaker } from './speaker';

const MOST_NAMED = 4;

/** The first few of a list, and how many more there are. */
function someOf(names: string[], voice: Speaker, more = names.length - MOST_NAMED): string {
  if (names.length <= MOST_NAMED + 1) return voice.list(names);
  return voice.list([...names.slice(0, MOST_NAMED), voice.say('share.rest', voice.amount(more))]);
}

function describeNone({ filters }: Query, voice: Speaker): string {
  const [topic] = requirements(filters).filter(condition => 'words' in condition);
  const others = filters.filter(filter => !isOfKind(filter, 'topic', 'mention', 'recent'));
  const isOwnList = others.length === 1 && requiredId(others, 'assignee') === voice.asker.me.id;
  if (topic && (others.length === 0 || isOwnList))
    return voice.say(isOwnList ? 'topic.none.yours' : 'topic.none', topic);
  return `${headline(filters, 0, voice) ?? voice.say('matches.none')}.`;
}

function describeIdle(tasks: Task[], voice: Speaker): string {
  const busy = new Set(tasks.flatMap(task => [task.assigneeUserId, task.assigneePersonId]));
  const names = voice.asker.people
    .filter(({ id, ids = [id] }) => !ids.some(alias => busy.has(alias)))
    .map(({ name }) => voice.short(name));
  return names.length === 0
    ? voice.say('idle.none')
    : voice.say('idle', { count: names.length, names: someOf(names, voice) });
}

function describeLeaders(tasks: Task[], by: Owner, end: Rank['end'], voice: Speaker): string {
  const shares = sharesOf(tasks, by);
  const myId = voice.asker.me.id;
  const names = shares.map(({ id, name }) => {
    if (id === myId) return voice.say('you');
    return by === 'group' ? String(name) : voice.short(name);
  });
  const about = {
    ...voice.amount(tasks.length / shares.length),
    count: shares.length,
    names: someOf(names, voice),
  };
  if (by === 'creator') return voice.say(`rank.creator.${end}`, about);
  const isOnlyMe = shares.every(({ id }) => id === myId);
  return upperFirst(voice.say(isOnlyMe ? `rank.${end}.you` : `rank.${end}`, about));
}

/** "three with Priya and one with you", unless the question already says whose they are. */
function breakdown(tasks: Task[], { filters, focus }: Query, voice: Speaker): string {
  const by = requiredId(filters, 'assignee') ? 'creator' : 'assignee';
  if (by === 'creator' && (focus !== 'who' || requiredId(filters, by))) return '';
  const shares = sharesOf(tasks, by);
  const myId = voice.asker.me.id;
  if (
    by === 'assignee' &&
    shares.length === tasks.length &&
    !shares.some(({ id }) => id === myId)
  ) {
    const names = shares.map(({ name }) => voice.short(name));
    return `, ${voice.say('share.each', { names: someOf(names, voice) })}`;
  }
  const parts = shares.map(share =>
    voice.say(`share.${by}${share.id === myId ? '.you' : ''}`, {
      number: shares.length > 1 ? voice.amount(share.tasks.length).number : voice.say('share.all'),
      name: voice.short(share.name),
    }),
  );
  const unnamed = sumBy(shares.slice(MOST_NAMED), share => share.tasks.length);
  return `${shares.length > 1 ? ':' : ','} ${someOf(parts, voice, unnamed)}`;
}

/** Whether what the question supposed is so. */
function verdict(tasks: Task[], { claims }: Query, voice: Speaker): string {
  if (claims.length === 0) return '';
  const count = tasks.filter(passes(claims, voice.asker)).length;
  if (tasks.length === 1) return voice.say(count === 1 ? 'yes' : 'no');
  return voice.say(count === 0 ? 'trueOf.none' : 'trueOf', voice.amount(count));
}

function describeMany({ tasks, leading }: Findings, query: Query, voice: Speaker): string[] {
  const { filters, rank, focus } = query;
  const notes = compact(leading.map(task => quoteNote(task, query, voice, '.titled')));
  if (focus === 'notes' && notes.length === leading.length) {
    const more = tasks.length - notes.length;
    return [
      [...notes, ...(more > 0 ? [voice.say('moreNotes', voice.amount(more))] : [])].join('\n'),
    ];
  }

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
  const opening = headline(filters, 1, voice) ?? voice.say('matches', { count: 1 });
  const isDayKnown = requirements(filters).some(
    condition => condition.kind === 'due' && condition.from === condition.to,
  );
  return [`${opening}.`, ...story.slice(0, isDayKnown ? 1 : 2)];
}

/** Words an answer from what was found, the point first. */
export function describe(findings: Findings, query: Query, voice: Speaker): string {
  const [first] = findings.leading;
  if (query.focus === 'idle') return describeIdle(findings.tasks, voice);
  if (findings.tasks.length === 0) return describeNone(query, voice);
  const sentences =
    first && findings.tasks.length === 1
      ? describeOne(first, query, voice)
      : describeMany(findings, query, voice);
  return compact(sentences).join(' ');
}
