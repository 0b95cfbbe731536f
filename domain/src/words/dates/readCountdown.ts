import { matchAt, phrase } from '../phrases';
import type { Token } from '../tokens';
import type { DateContext } from './context';
import { endsThought } from './endsThought';
import { COUNT, countOf } from './patterns';
import { oneDay } from './periods';
import type { Moment } from './readMoment';

const FROM_NOW = phrase(
  `(?:in |within |(?=[^ ]+ [a-z]+ from now))${COUNT} (hour|minute)(?! and a half)` +
    `(?: (?:and )?${COUNT} minute)?(?: from now|(?: 's| ')? time)?`,
);

/** "In two hours". Only the time of day can tell whether that is still today. */
export function readCountdown(
  terms: readonly Token[],
  first: number,
  { today, clock }: DateContext,
): Moment | null {
  const match = clock && matchAt(terms, first, FROM_NOW);
  if (!match || !endsThought(terms, match.next)) return null;

  const [count = '', unit, moreMinutes] = match.groups;
  const minutes = countOf(count) * (unit === 'hour' ? 60 : 1) + Number(moreMinutes);
  const then = new Date(Date.parse(`${today}T${clock}Z`) + minutes * 60_000).toISOString();
  const { next } = match;
  const time = { clock: then.slice(11, 16), minutesPast: 0, part: '', isExplicit: true, next };
  return { period: oneDay(then.slice(0, 10)), times: [time], next };
}
