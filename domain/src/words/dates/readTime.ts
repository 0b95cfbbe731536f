import type { ClockTime } from '../../time/days';
import { matchAt, phrase } from '../phrases';
import type { Token } from '../tokens';
import { monthFirst } from './chrono';
import { endsThought } from './endsThought';
import { MONTH } from './patterns';

const DIGITS = String.raw`(?:2[0-3]|[01]?\d)(?:[:. ][0-5]\d)?`;
const PART = '(morning|afternoon|night|eod)';

const CLOCK = phrase(
  `(at )?(?:(half past|quarter past|quarter to) )?(?:the )?(${DIGITS}|\\d{3,4}(?= [ap]m ))` +
    `(?! (?:of )?${MONTH})( oclock)?(?: ([ap]m))?(?: (?:in the|at) ${PART})?` +
    '(?: sharp|(?<=^at .*) hour| [ecmp][sd]?t| utc| gmt| cet)?',
);

const PART_OF_DAY = phrase(`(?:in the |at |at the |the |early |late )?${PART}|[ap]m(?= $| [,.] )`);

export interface TimeMatch {
  /** "5:30 pm", or empty for "in the morning". */
  clock: string;
  minutesPast: number;
  part: string;
  /** False for the bare number in "by 5", which could be an amount. */
  isExplicit: boolean;
  next: number;
}

const MINUTES_PAST: Record<string, number> = {
  'half past': 30,
  'quarter past': 15,
  'quarter to': -15,
};

export function readTime(terms: readonly Token[], at: number): TimeMatch | null {
  const match = matchAt(terms, at, CLOCK);
  if (match) {
    const [saysAt, fraction = '', digits = '', , oclock, meridiem, part = ''] = match.groups;
    const isLed = saysAt || fraction || /^(?:by|before)$/.test(terms[at - 1]?.word ?? '');
    const isHour = isLed && terms[at]?.text !== 'el' && endsThought(terms, match.next);
    const isExplicit = Boolean(fraction || oclock || meridiem || part || /[: ]/.test(digits));
    if (isHour || isExplicit) {
      const clock = `${digits.replace(/[. ]/, ':')} ${meridiem}`;
      return {
        clock,
        minutesPast: MINUTES_PAST[fraction] ?? 0,
        part,
        isExplicit,
        next: match.next,
      };
    }
  }
  const vague = matchAt(terms, at, PART_OF_DAY);
  const [part = ''] = vague?.groups ?? [];
  return vague && { clock: '', minutesPast: 0, part, isExplicit: false, next: vague.next };
}

/** Joins what was said of the time: "tomorrow night" and "at 8" make 20:00. */
export function clockTimeOf(times: readonly TimeMatch[]): ClockTime | null {
  const time = times.find(({ clock }) => clock);
  const start = time && monthFirst.parse(`at ${time.clock}`)[0]?.start;
  if (!time || !start?.isCertain('hour')) return null;

  const hour = Number(start.get('hour'));
  const part = times.find(each => each.part)?.part;
  // Nobody means a task for five in the morning without saying so.
  const soundsLate = part ? part !== 'morning' : hour < 7 && !time.clock.startsWith('0');
  const isLate = hour < 12 && !start.isCertain('meridiem') && soundsLate;
  const minutes = (hour + (isLate ? 12 : 0)) * 60 + Number(start.get('minute')) + time.minutesPast;
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
