import { addDays, daysBetween, type Day } from '../../../time/days';
import type { Moment } from '../../query';
import { DEGREES } from '../tables/senses';
import { has, is, placeOf, type Clue, type Term } from '../term';
import { isFinishing, isNegated, isStillToCome } from './mood';

const SOON_DAYS = 7;
const LATELY_DAYS = 7;
/** In March, "February" is last month and not next year. */
const FAR_DAYS = 270;

/** What a date near a term would be the date of. `quiet` is the time without an update. */
type Anchor = Moment | 'quiet';

function anchorAt(terms: Term[], at: number): Anchor | null {
  const term = terms[at];
  if (is(term, 'hear', 'update')) return 'updated';
  if (is(term, 'due', 'overdue', 'must')) return 'due';
  if (is(term, 'quiet')) return 'quiet';
  if (is(term, 'say', 'mention')) return 'noted';
  if (isNegated(terms, at)) return null;
  if (is(term, 'handle') && has(terms, 'past') && !has(terms, 'due')) return 'updated';
  if (is(term, 'cancelled') || isFinishing(terms, at)) return 'closed';
  if (is(term, 'started')) return isStillToCome(terms, at) ? null : 'started';
  return is(term, 'give', 'handOffs', 'put') ? 'assigned' : null;
}

/** A date belongs to the nearest verb before it or, with none, the nearest after it. */
function anchorFor(terms: Term[], at: number): Anchor | null {
  if (is(terms[at + 1], 'due') && !has(terms.slice(at + 1), 'date')) return 'due';
  const anchors = terms.map((_, place) => anchorAt(terms, place));
  return anchors.slice(0, at).findLast(Boolean) ?? anchors.slice(at).find(Boolean) ?? null;
}

function clueOf(at: number, anchor: Anchor, from: Day | null, to: Day | null): Clue {
  const kind = anchor === 'quiet' ? 'updated' : anchor;
  return { at, any: [{ kind, from, to }], not: anchor === 'quiet' };
}

function readDate(terms: Term[], at: number, today: Day, usual: Moment): Clue[] {
  const { dates, word = '' } = terms[at] ?? {};
  if (!dates || !is(terms[at], 'date')) return [];
  const { future, past } = dates;
  const anchor = anchorFor(terms, at) ?? usual;
  if (anchor === 'due') {
    // "Not due until May" is from May on. Its "not" is cancelled by this one.
    if (/^(?:until|till|hasta) /.test(word) && has(terms.slice(0, at), 'not'))
      return [{ ...clueOf(at, 'due', future.firstDay, null), not: true }];
    const isLateBy = is(terms[at - 1], 'overdue') && !isStillToCome(terms, at - 1);
    const looksBack = (has(terms, 'past') || isLateBy) && !has(terms, 'give', 'or');
    const isFarOff = daysBetween(today, future.firstDay) > FAR_DAYS;
    const { from, to } = looksBack || isFarOff ? past : future;
    // "What's overdue today" asks how things stand now.
    return isLateBy && from === today && to === today ? [] : [clueOf(at, 'due', from, to)];
  }

  const isToCome = past.from !== null && past.from > today;
  const isSilence = anchor === 'quiet' || anchor === 'updated';
  // "No news in a week" looks back, though "in a week" is a date ahead.
  if (isSilence && isToCome && /^(?:in|en) /.test(word))
    return [clueOf(at, anchor, addDays(today, 1 - daysBetween(today, past.from ?? today)), null)];
  if (anchor === 'quiet' && past.from === today) return [];
  const isDeadline = /^(?:for|para) /.test(word) || (/^by /.test(word) && anchor !== 'closed');
  return isToCome || isDeadline
    ? [clueOf(at, 'due', future.from, future.to)]
    : [clueOf(at, anchor, past.from, past.to)];
}

function readAge(terms: Term[], at: number, today: Day): Clue {
  const anchor = anchorFor(terms, at) ?? 'assigned';
  const then = addDays(today, -(terms[at]?.days ?? 0));
  return anchor === 'quiet' || anchor === 'updated'
    ? clueOf(at, anchor, addDays(then, 1), null)
    : clueOf(at, anchor, null, then);
}

/** The periods in a question. A date that no verb explains is of the `usual` kind. */
export function readPeriods(terms: Term[], today: Day, usual: Moment): Clue[] {
  const given = terms.flatMap((term, at) =>
    is(term, 'age') ? readAge(terms, at, today) : readDate(terms, at, today, usual),
  );
  if (has(terms, 'date', 'age', 'word', 'it', 'number', ...DEGREES)) return given;
  if (has(terms, 'soon'))
    return [clueOf(placeOf(terms, 'soon'), 'due', today, addDays(today, SOON_DAYS))];

  const at = placeOf(terms, 'update', 'hear', 'lately');
  const anchor = at < 0 || isNegated(terms, at) ? null : anchorFor(terms, at + 1);
  return anchor && ['updated', 'assigned', 'started', 'noted'].includes(anchor)
    ? [clueOf(at, anchor, addDays(today, -LATELY_DAYS), today)]
    : [];
}
