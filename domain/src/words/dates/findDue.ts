import type { DueDate } from '../../tasks/due';
import { CORRECTION, matchAt } from '../phrases';
import { tokenize, type Span } from '../tokens';
import type { DateContext } from './context';
import { findDates, type DatePhrase } from './findDates';

export interface FoundDue {
  date: DueDate;
  /** The words that say it. A day and its time can stand apart. */
  spans: Span[];
  /** "Before Friday's meeting" gives a date, but the title needs those words too. */
  isWovenIn: boolean;
}

const LABEL =
  /\b(?:(?:(?:it['’]?s|(?<!that .*)(?:is|are)|which is|that['’]s) |(?<!\b(?:is|are) ))due(?: date)?|deadline(?: is)?|some ?time|(?:que )?vence|plazo|(?:con )?fecha (?:l[ií]mite|de entrega))[: ]*$/i;
const EMPHASIS =
  /^,? (?:at the (?:very )?latest|latest|a m[aá]s tardar|como (?:muy )?tarde|sin falta)\b/i;
const REMINDER = /(?:remind me|reminder|recu[eé]rdame|recordatorio) $/i;
const REPEATS = /\b(?:every|each|daily|everyday|weekly|[a-z]+days|cada|tod[ao]s l[ao]s)\b/i;

/** Enough of what comes before a phrase to hold any label. */
function textBefore(text: string, { start }: Span): string {
  return text.slice(Math.max(start - 30, 0), start);
}

function withLabel(text: string, span: Span): Span {
  return {
    start: span.start - (LABEL.exec(textBefore(text, span))?.[0].length ?? 0),
    end: span.end + (EMPHASIS.exec(text.slice(span.end))?.[0].length ?? 0),
  };
}

/** The phrases with the best claim to be the due date. */
function strongest(text: string, phrases: DatePhrase[]): DatePhrase[] {
  const ranks = [
    phrases.filter(phrase => phrase.role !== 'mention' && REMINDER.test(textBefore(text, phrase))),
    ...['deadline', 'when', 'occasion'].map(role => phrases.filter(each => each.role === role)),
  ];
  return ranks.find(rank => rank.length > 0) ?? [];
}

/** In "by Monday, no wait, Tuesday", the second day takes the place and the words of the first. */
function withCorrections(text: string, phrases: DatePhrase[]): DatePhrase[] {
  const kept: DatePhrase[] = [];
  for (const phrase of phrases) {
    const last = kept.at(-1);
    const between = tokenize(text.slice(last?.end ?? phrase.start, phrase.start));
    const corrects = matchAt(between, 0, CORRECTION)?.next === between.length;
    const slip = corrects && last?.namesDay === phrase.namesDay && kept.pop();
    kept.push(slip ? { ...phrase, start: slip.start } : phrase);
  }
  return kept;
}

/** The due date of a task's text. With two equal claims it gives none: a wrong date is worse. */
export function findDue(text: string, context: DateContext): FoundDue | null {
  const phrases = withCorrections(text, findDates(text, context));
  const days = phrases.filter(({ namesDay }) => namesDay);
  const times = strongest(
    text,
    phrases.filter(({ namesDay }) => !namesDay),
  );
  const time = times.length === 1 && !REPEATS.test(text) ? times[0] : undefined;
  const timeAlone = days.length === 0 || time?.role === 'deadline' ? time : undefined;

  const [best = timeAlone, ...rivals] = strongest(text, days);
  // In "by Friday the 13th", the two are separate phrases only when they disagree.
  rivals.push(...days.filter(({ start }) => best && start >= best.end && start - best.end <= 2));
  const due = best?.due;
  if (!due || due.day < context.today || rivals.some(rival => rival.due?.day !== due.day)) {
    return null;
  }
  const apart = due.time === null && time !== best && days.length === 1 ? time : undefined;
  return {
    date: { day: due.day, time: apart?.due?.time ?? due.time },
    spans: (apart ? [best, apart] : [best]).map(span => withLabel(text, span)),
    isWovenIn: /^['’]s\b/.test(text.slice(best.end)),
  };
}
