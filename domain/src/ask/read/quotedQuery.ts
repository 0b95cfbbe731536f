import * as z from 'zod';
import { STATUSES } from '../../tasks/task';
import { findDates } from '../../words/dates/findDates';
import { peopleNamed, type Named } from '../../words/findPeople';
import {
  focusSchema,
  MOMENTS,
  querySchema,
  rankSchema,
  ROLES,
  TRAITS,
  type Condition,
} from '../query';
import { withRecency } from '../run/reach';
import { simplify } from './combine';
import { varied } from './followUp';
import { OFF_TOPIC, type Reading, type Setting } from './reading';
import { fromLine } from './requests/readNewTask';
import type { Request } from './requests/readRequest';
import { pickAmong } from './terms/pronouns';

const quoteSchema = z.object({
  kind: z.enum([...ROLES, ...MOMENTS, ...TRAITS, 'group', 'status', 'topic', 'mention']),
  value: z.string().max(200),
});

type Quote = z.infer<typeof quoteSchema>;

/** A query as a model writes it: with names and dates quoted from the question, for code to resolve. */
export const quotedQuerySchema = z.object({
  intent: z.enum(['question', 'request', 'other']),
  request: z.string().max(500),
  filters: z.array(z.object({ not: z.boolean(), any: z.array(quoteSchema).min(1).max(8) })).max(8),
  rank: rankSchema.nullable(),
  focus: focusSchema,
  followsUp: z.boolean(),
});

function isOneOf<Kind extends string>(kind: string, kinds: readonly Kind[]): kind is Kind {
  return kinds.some(one => one === kind);
}

function peopleIn({ kind, value }: Quote, { asker, meant }: Setting): Named[] {
  if (!isOneOf(kind, ROLES)) return [];
  if (value.toLowerCase() === 'me') return [asker.me];
  return pickAmong(peopleNamed(value, [asker.me, ...asker.people]), meant);
}

/** None if the quoted words mean nothing here. */
function resolve(quote: Quote, setting: Setting): Condition[] {
  const { kind, value } = quote;
  if (isOneOf(kind, TRAITS)) return [{ kind }];
  if (isOneOf(kind, ROLES)) return peopleIn(quote, setting).map(({ id }) => ({ kind, id }));
  if (kind === 'group')
    return peopleNamed(value, setting.asker.groups).map(({ id }) => ({ kind, id }));
  if (kind === 'status') return isOneOf(value, STATUSES) ? [{ kind, status: value }] : [];
  if (kind === 'topic' || kind === 'mention') return value ? [{ kind, words: value }] : [];

  const context = { ...setting.asker, direction: kind === 'due' ? 'future' : 'past' } as const;
  // A month is a date only after a preposition.
  const [period] = [value, `in ${value}`].flatMap(phrase => findDates(phrase, context));
  return period ? [{ kind, from: period.from, to: period.to }] : [];
}

export function readQuoted(
  quoted: z.infer<typeof quotedQuerySchema>,
  setting: Setting,
): Reading | Request {
  const { asker, thread } = setting;
  if (quoted.intent === 'other') return OFF_TOPIC;
  if (quoted.intent === 'request')
    return { kind: 'request', change: null, newTask: fromLine(quoted.request, asker) };

  for (const quote of quoted.filters.flatMap(({ any }) => any)) {
    const among = peopleIn(quote, setting);
    if (among.length > 1) return { kind: 'namesakes', among };
    if (resolve(quote, setting).length === 0) return { kind: 'puzzle', words: quote.value };
  }
  const given = quoted.filters.map(({ not, any }) => ({
    not,
    any: any.flatMap(quote => resolve(quote, setting)),
  }));
  const last = quoted.followsUp ? thread.query : null;
  const filters = simplify(last ? varied(last, given, asker.me.id) : given, asker.me.id);
  const query = querySchema.safeParse({
    ...quoted,
    filters: withRecency(filters, asker.today),
    claims: [],
  }).data;
  return query ? { kind: 'query', query } : OFF_TOPIC;
}
