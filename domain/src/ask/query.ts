import * as z from 'zod';
import { STATUSES, type Status } from '../tasks/task';
import { idSchema } from '../text/schemas';

/** `with` is either end of a task, and `author` wrote one of its notes. */
export const ROLES = ['assignee', 'creator', 'with', 'author'] as const;

export const MOMENTS = ['due', 'assigned', 'started', 'noted', 'updated', 'closed'] as const;

export const TRAITS = [
  'needsMe',
  'handedOff',
  'overdue',
  'quiet',
  'silent',
  'dated',
  'opened',
  'chased',
  'hasNotes',
  'wantsTime',
  'handedBack',
  'undelivered',
  'doneLate',
  'grouped',
  'chore',
] as const;

export type Role = (typeof ROLES)[number];
export type Moment = Period['kind'];
export type Trait = (typeof TRAITS)[number];

const bound = z.iso.date().nullable();

const conditionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum([...ROLES, 'group']), id: idSchema }),
  // `recent` holds for every active task, and for those that closed in the period.
  z.object({ kind: z.enum([...MOMENTS, 'recent']), from: bound, to: bound }),
  z.object({ kind: z.enum(TRAITS) }),
  z.object({ kind: z.literal('status'), status: z.enum(STATUSES) }),
  // A topic is looked for in titles first, and a mention in details and notes first.
  z.object({ kind: z.enum(['topic', 'mention']), words: z.string().max(2_000) }),
]);

export type Condition = z.infer<typeof conditionSchema>;
export type Kind = Condition['kind'];
export type Period = Extract<Condition, { from: unknown }>;
type Party = Extract<Condition, { id: string }>;

const MOST_FILTERS = 20;

/** Holds when any of its conditions does or, with `not`, when none does. It shows as one chip. */
const filterSchema = z.object({
  any: z.array(conditionSchema).min(1).max(MOST_FILTERS),
  not: z.boolean(),
});

export type Filter = z.infer<typeof filterSchema>;

const OWNERS = ['assignee', 'creator', 'group'] as const;

/** Keeps the tasks at one end: by a date, or by how many a person or a group has. */
export const rankSchema = z.object({
  by: z.enum([...OWNERS, 'due', 'upcoming', 'assigned', 'noted', 'updated', 'closed']),
  end: z.enum(['lowest', 'highest']),
  count: z.int().min(1).max(100),
});

export type Rank = z.infer<typeof rankSchema>;

/**
 * What the answer leads with. `origin` is who handed a task off and when, `doing` is what is
 * started, `idle` is the people who have no such task, and `exceptions` is a yes if there is none.
 */
export const focusSchema = z.enum([
  'list',
  'count',
  'who',
  'when',
  'origin',
  'notes',
  'doing',
  'idle',
  'exceptions',
]);

export type Focus = z.infer<typeof focusSchema>;

export const querySchema = z.object({
  filters: z.array(filterSchema).max(MOST_FILTERS),
  /** What "is the lease done?" supposes. It is answered yes or no, and hides no task. */
  claims: z.array(filterSchema).max(MOST_FILTERS),
  rank: rankSchema.nullable(),
  focus: focusSchema,
});

export type Query = z.infer<typeof querySchema>;

export function only(...any: Condition[]): Filter {
  return { any, not: false };
}

export function inStatus(...statuses: readonly Status[]): Condition[] {
  return statuses.map(status => ({ kind: 'status', status }));
}

export function isOfKind({ any }: Filter, ...kinds: Kind[]): boolean {
  return any.every(({ kind }) => kinds.includes(kind));
}

/** The conditions that every matching task must meet. */
export function requirements(filters: Filter[]): Condition[] {
  return filters.flatMap(({ any, not }) => (not || any.length > 1 ? [] : any));
}

export function periodsOf(filters: Filter[]): Period[] {
  return requirements(filters).filter(condition => 'from' in condition);
}

function partiesOf(filters: Filter[]): Party[] {
  return requirements(filters).filter(condition => 'id' in condition);
}

export function requiredId(filters: Filter[], kind: Party['kind']): string | null {
  return partiesOf(filters).find(party => party.kind === kind)?.id ?? null;
}

/** The first person whom the filters name, other than the asker. */
export function namedPerson(filters: Filter[], myId: string): Party | undefined {
  return partiesOf(filters).find(({ kind, id }) => kind !== 'group' && id !== myId);
}

export function namesTopic(filters: Filter[]): boolean {
  return filters.some(filter => !filter.not && isOfKind(filter, 'topic', 'mention'));
}
