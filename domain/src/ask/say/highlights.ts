import { compact, upperFirst } from 'es-toolkit';
import { isOverdue } from '../../tasks/quiet';
import { isActive, type Task } from '../../tasks/task';
import { inStatus, only, requirements, type Rank } from '../query';
import type { Findings } from '../run/runQuery';
import { deadline, quoteNote, standing, tellHandBack, tellRequest } from './describeTask';
import { headline } from './headline';
import type { Speaker } from './speaker';

/** The titles of the first few of `count` tasks. */
function titles(leading: Task[], count: number, voice: Speaker): string {
  const named = leading.slice(0, count).map(({ title }) => voice.quote(title));
  const more = count - named.length;
  return voice.list(compact([...named, more > 0 && voice.say('more', voice.amount(more))]));
}

/** Each task's request, note or date on a line. Empty unless the question asks for one of those. */
export function tellEach({ query, tasks, leading }: Findings, voice: Speaker): string {
  const kinds = requirements([...query.filters, ...query.claims]).map(({ kind }) => kind);
  const lines = leading.map(task => {
    if (kinds.includes('wantsTime')) return tellRequest(task, voice);
    if (kinds.includes('handedBack')) return tellHandBack(task, voice);
    if (query.focus === 'when' && tasks.length > 1 && !query.rank)
      return isActive(task) ? deadline(task, voice, '.titled') : standing(task, voice);
    return query.focus === 'notes' ? quoteNote(task, query, voice, '.titled') : '';
  });
  if (lines.includes('')) return '';
  const more = tasks.length - lines.length;
  const rest = more > 0 && upperFirst(voice.say('moreTasks', voice.amount(more)));
  return compact([...lines, rest]).join('\n');
}

/** The tasks at one end of a range of dates. */
export function tellRanked({ tasks, leading }: Findings, rank: Rank, voice: Speaker): string {
  const about = { titles: titles(leading, tasks.length, voice) };
  if (rank.count > 1) return voice.say('ranked', about);
  const [first] = leading;
  if (!first?.due || (rank.by !== 'due' && rank.by !== 'upcoming')) return voice.say('tie', about);
  const day = voice.day(first.due.day);
  return voice.say(isOverdue(first, voice.now) ? 'tie.late' : 'tie.due', { ...about, day });
}

/** What is under way, and then how much isn't. Empty if a sentence can't tell it. */
export function tellStarted({ query, tasks, leading }: Findings, voice: Speaker): string {
  const count = tasks.filter(({ status }) => status === 'Working').length;
  const unstated = query.filters.filter(({ any }) => !any.some(({ kind }) => kind === 'status'));
  const opening = headline([...unstated, only(...inStatus('Working'))], count, voice);
  if (!opening || !tasks.every(isActive)) return '';
  const rest = tasks.length - count;
  return compact([
    count > 0 ? `${opening}: ${titles(leading, count, voice)}.` : `${opening}.`,
    rest > 0 && upperFirst(voice.say('unstarted', voice.amount(rest))),
  ]).join(' ');
}
