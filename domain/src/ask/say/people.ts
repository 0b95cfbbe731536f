import { sumBy, upperFirst } from 'es-toolkit';
import type { Task } from '../../tasks/task';
import { requiredId } from '../query';
import { isOwner, sharesOf } from '../run/rank';
import type { Findings } from '../run/runQuery';
import type { Speaker } from './speaker';

/** Enough for a whole team. */
const MOST_NAMED = 11;

/** A list, or its start and what stands for the rest. */
function someOf(
  names: string[],
  voice: Speaker,
  rest = voice.say('more', voice.amount(names.length - MOST_NAMED)),
): string {
  return voice.list(names.length > MOST_NAMED + 1 ? [...names.slice(0, MOST_NAMED), rest] : names);
}

export function describeIdle(tasks: Task[], voice: Speaker): string {
  const busy = new Set(tasks.flatMap(task => [task.assigneeUserId, task.assigneePersonId]));
  const names = voice.asker.people
    .filter(({ id, ids = [id] }) => !ids.some(alias => busy.has(alias)))
    .map(({ name }) => voice.short(name));
  return names.length === 0
    ? voice.say('idle.none')
    : voice.say('idle', { count: names.length, names: someOf(names, voice) });
}

/** Who has the most or the fewest. Empty unless the question asks that. */
export function describeLeaders({ query: { rank }, tasks }: Findings, voice: Speaker): string {
  if (rank?.count !== 1 || !isOwner(rank.by)) return '';
  const { by, end } = rank;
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
export function breakdown({ query: { filters, focus }, tasks }: Findings, voice: Speaker): string {
  const by = requiredId(filters, 'assignee') ? 'creator' : 'assignee';
  if (by === 'creator' && (focus !== 'who' || requiredId(filters, by))) return '';
  const shares = sharesOf(tasks, by);
  const myId = voice.asker.me.id;
  const role = by === 'assignee' && tasks.every(({ status }) => status === 'Done') ? 'doer' : by;
  const parts = shares.map(({ id, name, tasks: { length } }) =>
    voice.say(`share.${role}${id === myId ? '.you' : ''}`, {
      number: shares.length > 1 ? voice.amount(length).number : voice.say('share.all'),
      name: voice.short(name),
    }),
  );
  const unnamed = sumBy(shares.slice(MOST_NAMED), share => share.tasks.length);
  const rest = voice.say(`share.${role}`, { ...voice.amount(unnamed), name: voice.say('others') });
  return `${shares.length > 1 ? ':' : ','} ${someOf(parts, voice, rest)}`;
}
