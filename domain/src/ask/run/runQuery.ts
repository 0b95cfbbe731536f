import { compact, uniq, uniqBy } from 'es-toolkit';
import { isActive, type Task } from '../../tasks/task';
import type { Asker } from '../asker';
import { isOfKind, namesTopic, type Filter, type Query } from '../query';
import { findTitled } from '../topics';
import { fieldsReadBy, passes, type Field, type Hits } from './conditions';
import type { Library } from './library';
import { neededAmong } from './needed';
import { applyRank, RANK_FIELDS } from './rank';
import { closedReach, closedWithin, coversActive, narrowingOf } from './reach';

/** Enough to count, order and attribute tasks. A scan's time grows with each field. */
const SUMMARY_FIELDS: Field[] = [
  'id',
  'status',
  'dueAt',
  'creatorId',
  'assigneeUserId',
  'assigneePersonId',
  'assigneeName',
];

/** An answer tells of this many tasks at most by their titles or notes. */
const MOST_TOLD = 3;

export interface Findings {
  query: Query;
  /** Every match, most pressing first, with the summary's fields and those the query reads. */
  tasks: Task[];
  /** The first few, whole. */
  leading: Task[];
  /** Those of which a yes-or-no question's claims are true. */
  confirming: Task[];
}

async function scan(
  { filters, claims, rank, focus }: Query,
  asker: Asker,
  from: Library,
): Promise<Task[]> {
  const fields = uniq([
    ...SUMMARY_FIELDS,
    ...fieldsReadBy([...filters, ...claims]),
    ...compact([rank?.by, focus === 'who' && 'creator'] as const).flatMap(
      by => RANK_FIELDS[by] ?? [],
    ),
  ]);
  const closedAt = closedReach(filters, asker);
  const scans = await Promise.all([
    closedAt ? from.scanClosed(closedAt, uniq([...fields, 'closedAt'])) : [],
    coversActive(filters) ? from.scanActive(narrowingOf(filters, asker), fields) : [],
  ]);
  return uniqBy(scans.flat(), ({ id }) => id);
}

async function sift(
  tasks: Task[],
  filters: Filter[],
  asker: Asker,
  library: Library,
  wordHits?: Hits,
): Promise<Task[]> {
  const hits = new Map(wordHits);
  for (const condition of filters.flatMap(({ any }) => any))
    if (condition.kind === 'needsMe') hits.set(condition, await neededAmong(tasks, asker, library));
  return tasks.filter(passes(filters, asker, hits));
}

/** Words count in their likeliest place, and anywhere else only when that finds nothing. */
async function search(query: Query, asker: Asker, library: Library): Promise<Task[]> {
  const { filters } = query;
  const topics = await library.topics(closedWithin(filters, asker));
  const wanted = filters.flatMap(({ any }) => any).filter(condition => 'words' in condition);
  const required = filters.find(filter => !filter.not && isOfKind(filter, 'topic', 'mention'));

  async function look(find: (condition: (typeof wanted)[number]) => string[]): Promise<Task[]> {
    const hits: Hits = new Map(wanted.map(condition => [condition, new Set(find(condition))]));
    const ids = required?.any.flatMap(condition => [...(hits.get(condition) ?? [])]);
    const tasks = await (ids ? library.get(uniq(ids)) : scan(query, asker, library));
    return sift(tasks, filters, asker, library, hits);
  }

  const likely = await look(({ kind, words }) =>
    kind === 'topic' ? findTitled(words, topics) : topics.find(words, 'body'),
  );
  return likely.length === 0 && required
    ? look(({ words }) => topics.find(words, 'anywhere'))
    : likely;
}

/** Active tasks by their due dates, then closed ones from the latest back. */
function byPressure(a: Task, b: Task): number {
  const placeOf = (task: Task): number =>
    isActive(task) ? (task.dueAt ?? Number.MAX_SAFE_INTEGER) : -Number(task.closedAt);
  return Number(isActive(b)) - Number(isActive(a)) || placeOf(a) - placeOf(b);
}

function startedFirst(a: Task, b: Task): number {
  return Number(b.status === 'Working') - Number(a.status === 'Working');
}

export async function runQuery(query: Query, asker: Asker, library: Library): Promise<Findings> {
  const { filters, rank } = query;
  const hasWords = filters.some(({ any }) => any.some(condition => 'words' in condition));
  const matches = hasWords
    ? await search(query, asker, library)
    : await sift(await scan(query, asker, library), filters, asker, library);

  matches.sort(byPressure);
  if (query.focus === 'doing') matches.sort(startedFirst);
  const tasks = rank ? applyRank(matches, rank, asker.now) : matches;
  const first = tasks.slice(0, MOST_TOLD);
  const leading = namesTopic(filters) ? first : await library.get(first.map(({ id }) => id));
  return { query, tasks, leading, confirming: await sift(tasks, query.claims, asker, library) };
}
