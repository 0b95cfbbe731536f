import { addDays, startOfWeek, type Day } from '../../time/days';
import { phrase } from '../phrases';
import { calendarDay, dayOfMonth } from './calendarDay';
import type { DateContext } from './context';
import { MONTHS, WEEKDAYS } from './english';
import { COUNT, countOf, DAY_NUMBER, MONTH, STEP, UNIT, WEEKDAY } from './patterns';
import { periodAround, shift, weekdayOnOrAfter, type Period } from './periods';

type SimpleForm = [RegExp, (groups: string[], context: DateContext) => Day | Period | null];

const STEPS: Record<string, number> = {
  yesterday: -1,
  last: -1,
  past: -1,
  tomorrow: 1,
  next: 1,
  coming: 1,
};

const NAMED_DATE = `(?:${DAY_NUMBER} (?:day )?(?:of )?${MONTH}|${MONTH} (?:[.] |the )?${DAY_NUMBER})`;
const YEAR = String.raw`(?: ,| of| of the)? 20\d\d`;
const NUMERIC_DATE = String.raw`\d\d?/\d\d?|\d{1,4}[/-]\d\d?[/-]\d{1,4}|\d\d?\.\d\d?\.\d{4}|\d{4}\.\d\d\.\d\d`;

/** Spanish puts "coming" and "past" after the noun. */
function which(noun: string): RegExp {
  return phrase(
    `(?:(this|next|last|coming|past(?! week | month | year )) )?${noun}(?: (coming|past)(?! ${UNIT}))?`,
  );
}

function readWeekday([before, name = '', after]: string[], { today, direction }: DateContext): Day {
  const from = (day: Day): Day => weekdayOnOrAfter(day, WEEKDAYS.indexOf(name));
  const word = after || before || (direction === 'past' ? 'past' : 'coming');
  if (word === 'next') return from(addDays(startOfWeek(today), 7));
  if (word === 'this') return from(direction === 'past' ? startOfWeek(today) : today);
  return from(addDays(today, word === 'coming' ? 1 : -7));
}

function monthIn(year: string, name: string): Period {
  return periodAround(shift(`${year}-01-01`, MONTHS.indexOf(name), 'month'), 'month');
}

function readMonth([before, name = '', after]: string[], context: DateContext): Period {
  const { from, to } = monthIn(context.today.slice(0, 4), name);
  const said = STEPS[after || before || ''];
  const step = said ?? (context.direction === 'past' ? -1 : 1);
  const side = Number(from > context.today) - Number(to < context.today);
  const isThisYear = before === 'this' || side === step || (side === 0 && !said);
  return periodAround(shift(from, isThisYear ? 0 : step, 'year'), 'month');
}

function readUnit([before, unit = '', after]: string[], { today, direction }: DateContext): Period {
  const word = after || before || '';
  const looksBack = !word && direction === 'past' && periodAround(today, unit).from > today;
  return periodAround(shift(today, looksBack ? -1 : (STEPS[word] ?? 0), unit), unit);
}

/** The phrases that name a day or a period by themselves. */
export const SIMPLE_FORMS: SimpleForm[] = [
  [
    phrase('(yesterday|today|tomorrow|this(?= morning | afternoon | night ))'),
    ([word = ''], { today }) => addDays(today, STEPS[word] ?? 0),
  ],
  [
    phrase('(today|tomorrow) week'),
    ([word = ''], { today }) => addDays(today, 7 + (STEPS[word] ?? 0)),
  ],
  [which(WEEKDAY), readWeekday],
  [
    phrase(`${WEEKDAY} week(?! after| of)`),
    ([name = ''], context) => addDays(readWeekday(['coming', name], context), 7),
  ],
  [
    phrase(`${WEEKDAY} after next`),
    ([name = ''], context) => addDays(readWeekday(['next', name], context), 7),
  ],
  [which(MONTH), readMonth],
  [phrase(String.raw`${MONTH} (?:of )?(20\d\d)`), ([name = '', year = '']) => monthIn(year, name)],
  [which(UNIT), readUnit],
  [
    phrase(`${UNIT} (?:after (next)|before last)`),
    ([unit = '', next], { today }) => periodAround(shift(today, next ? 2 : -2, unit), unit),
  ],
  [
    phrase('q([1-4])'),
    ([nth], { today }) =>
      periodAround(shift(periodAround(today, 'year').from, Number(nth) - 1, 'quarter'), 'quarter'),
  ],
  [
    phrase(`(?:next|coming) ${COUNT} ${STEP}`),
    ([count = '', unit = ''], { today }) => ({
      from: today,
      to: shift(today, countOf(count), unit),
    }),
  ],
  [
    phrase(`(?:(?:last|past) ${COUNT}|past) ${STEP}`),
    ([count = '', unit = ''], { today }) => ({
      from: shift(today, -countOf(count), unit),
      to: today,
    }),
  ],
  [
    phrase(
      `(?:in|within) ${COUNT} ${STEP}(?! from| after| before| and a half)(?:(?: 's| ')? time)?`,
    ),
    ([count = '', unit = ''], { today }) => shift(today, countOf(count), unit),
  ],
  [
    phrase(`${COUNT} ${STEP} (?:(ago)|from now)`),
    ([count = '', unit = '', ago], { today }) =>
      shift(today, countOf(count) * (ago ? -1 : 1), unit),
  ],
  [
    phrase(`back ${COUNT} ${STEP}(?! from| after| before)`),
    ([count = '', unit = ''], { today }) => shift(today, -countOf(count), unit),
  ],
  [
    phrase(`(${NAMED_DATE}(?! [ap]m )(?:${YEAR})?|${NUMERIC_DATE})(?: (?:of )?this year)?`),
    ([written = ''], context) =>
      calendarDay(written.replace(/ (?:the|of|day|[.,])(?= )/g, ''), context),
  ],
  [
    phrase(
      `${DAY_NUMBER}(?! (?:of )?${MONTH}| [ap]m | oclock )(?: of the month(?! coming| past| of))?`,
    ),
    ([nth], context) => dayOfMonth(Number(nth), context),
  ],
];
