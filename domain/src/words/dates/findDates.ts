import type { DueDate } from '../../tasks/due';
import { appLanguageOf } from '../../text/language';
import { addDays, type Day } from '../../time/days';
import { matchAt, phrase } from '../phrases';
import { spanOf, tokenize, type Span, type Token } from '../tokens';
import type { DateContext } from './context';
import { WEEKDAY } from './patterns';
import { oneDay, type Period } from './periods';
import { readMoment } from './readMoment';
import { clockTimeOf } from './readTime';
import { roleOf, type DateRole } from './role';
import { toTerms } from './terms';

/** Its span includes the preposition. */
export interface DatePhrase extends Span {
  /** The days that it covers, with both ends. "By Friday" has no first, "since May" no last. */
  from: Day | null;
  to: Day | null;
  /** The first day that it names, whatever its preposition. */
  firstDay: Day;
  /** What it means as a due date. Null when that is vague, as "next week" is. */
  due: DueDate | null;
  role: DateRole;
  /** "At 5 pm" names no day, and is read as today. */
  namesDay: boolean;
}

const PREPOSITION = phrase(
  '(by|before|until|through|on|for|in|within|during|over|since|after|from|between)',
);

/** In "turn it on tomorrow" and "hand it in Friday", the small word belongs to the verb. */
const ENDS_VERB = phrase(
  `(?:on|in|over) (?:today|tomorrow)|(?:in|over) (?:this |next )?${WEEKDAY}`,
);

const OR_BEYOND = phrase('or (earlier|sooner|later)');

/** The word that introduces a date: its preposition, or "due" in "due on" and "deadline:". */
function leadOf(terms: Token[], opening: number, preposition: string): string {
  const isDue = terms
    .slice(Math.max(opening - 2, 0), opening)
    .some(({ word }) => word === 'due' || word === 'deadline');
  return isDue && (preposition === '' || preposition === 'on') ? 'due' : preposition;
}

function boundsOf({ from, to }: Period, word: string, today: Day): Pick<DatePhrase, 'from' | 'to'> {
  if (/^(?:by|until|through|earlier|sooner)$/.test(word)) return { from: null, to };
  if (word === 'before') return { from: null, to: addDays(from, -1) };
  if (word === 'since' || word === 'later') return { from, to: null };
  if (word === 'after') return { from: addDays(to, 1), to: null };
  return { from: word === 'within' && from > today ? today : from, to };
}

/** Every date phrase in a text, in English or Spanish, in order. */
export function findDates(text: string, context: DateContext): DatePhrase[] {
  const terms = toTerms(tokenize(text), appLanguageOf(context.locale));
  const found: DatePhrase[] = [];
  for (let first = 0; first < terms.length; first++) {
    const isParticle = matchAt(terms, first - 1, ENDS_VERB);
    const [preposition = ''] = isParticle
      ? []
      : (matchAt(terms, first - 1, PREPOSITION)?.groups ?? []);
    const opening = preposition ? first - 1 : first;
    const lead = terms[first]?.word === 'within' ? 'within' : leadOf(terms, opening, preposition);
    const moment = readMoment(
      terms,
      first,
      lead,
      lead === 'since' ? { ...context, direction: 'past' } : context,
    );
    if (!moment) continue;

    const period = moment.period ?? oneDay(context.today);
    const beyond = matchAt(terms, moment.next, OR_BEYOND);
    const next = beyond?.next ?? moment.next;
    const bounds = boundsOf(period, beyond?.groups[0] ?? lead, context.today);
    const isExact = bounds.to !== null && (period.from === period.to || lead === 'within');
    found.push({
      ...spanOf(terms, opening, next),
      ...bounds,
      firstDay: period.from,
      due: isExact ? { day: period.to, time: clockTimeOf(moment.times) } : null,
      role: roleOf(terms, { first, next, lead }),
      namesDay: moment.period !== null,
    });
    first = next - 1;
  }
  return found;
}
