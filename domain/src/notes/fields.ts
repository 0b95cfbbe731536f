import type { DueDate } from '../tasks/due';
import { findDates } from '../words/dates/findDates';
import { findDue } from '../words/dates/findDue';
import { titleWithout } from '../words/title';
import type { Span } from '../words/tokens';
import type { NoteDraft, NotesContext } from './draft';
import type { OwnerMatch, Owners } from './owners';

export const SAYS_DONE =
  /^(?:status:? |already |ya )?(?:done|completed?|finished|closed|cancell?ed|dropped|resolved|hech[oa]|list[oa]|(?:complet|termin|cerr|cancel|finaliz)ad[oa]|[✅✔✓☑]\ufe0f?.*)(?:[.!]| \d.*| [✅✔✓].?)?$/iu;

const OWNER_LABEL =
  'owner|assignee|assigned to|assigned|responsible|who|lead|dri|action|responsable|resp|encargad[oa]|asignad[oa] a';
const DUE_LABEL =
  'due date|due by|due|deadline|by when|when|eta|target|fecha l[ií]mite|fecha de entrega|fecha|plazo|vence';
const OTHER_LABEL = 'status|priority|estado|prioridad';
const LABELLED = new RegExp(
  `^(?:(${OWNER_LABEL})|(${DUE_LABEL})|(${OTHER_LABEL})(?=:))\\b[.:= ]*`,
  'i',
);

const BETWEEN_FIELDS = new RegExp(
  String.raw`[()[\]|,;—→]| (?:[-–/·=]|--|--?>|=>) |\.(?: |$)| (?=(?:${OWNER_LABEL}|${DUE_LABEL}|${OTHER_LABEL}):|assigned to |@\p{L})|$`,
  'giu',
);

const NO_DATE =
  /^(?:tb[acd]|asap|ongoing|none|no (?:due )?(?:date|deadline)(?: yet| set)?|sin fecha|por definir|\d\d?:\d\d(?::\d\d)?)$/i;

export interface Fields {
  /** The text without them. */
  rest: string;
  named: OwnerMatch | null;
  due: DueDate | null;
  isDone: boolean;
}

/** Reads words that are known to be a due date, such as a cell in that column. */
export function dueOf(words: string, context: NotesContext): DueDate | null {
  return findDates(`due ${words}`, context)[0]?.due ?? null;
}

/** A task's words as a title and a due date. */
export function withDue(text: string, context: NotesContext): Pick<NoteDraft, 'title' | 'due'> {
  const found = findDue(text, context);
  const closing = { start: text.replace(/[?!]$/, '').length, end: text.length };
  const taken = found && !found.isWovenIn ? found.spans : [];
  return { title: titleWithout(text, [...taken, closing]), due: found?.date ?? null };
}

function isAllDate(words: string, context: NotesContext): boolean {
  const [phrase] = findDates(`due ${words}`, context);
  return phrase !== undefined && phrase.end - phrase.start === words.length && phrase.due !== null;
}

/** Takes out what stands apart from a task's words: "(Ann, Friday)", "– Owner: Ann", "[done]". */
export function readFields(text: string, owners: Owners, context: NotesContext): Fields {
  const fields: Omit<Fields, 'rest'> = {
    named: null,
    due: null,
    isDone: /[✅✔✓]\ufe0f?$/u.test(text),
  };
  const taken: Span[] = [];
  let start = 0;
  for (const { index: end, 0: separator } of text.matchAll(BETWEEN_FIELDS)) {
    const field = text.slice(start, end).trim();
    const span = { start, end: /[()[\]]/.test(separator) ? end : end + separator.length };
    const [label = '', ownerLabel, dueLabel, otherLabel] = LABELLED.exec(field) ?? [];
    const value = field.slice(label.length);
    const named = dueLabel || otherLabel ? null : owners.named(value);
    // Commas also make lists, as in "invite Ann, Bo and Cy".
    const isInProse =
      /[,;]/.test(start === 0 ? separator : text.charAt(start - 1)) && taken.at(-1)?.end !== start;

    if (named && !fields.named && (ownerLabel || !isInProse)) {
      fields.named = ownerLabel && named.owner ? { ...named, evidence: 'known' } : named;
      taken.push(span);
    } else if (NO_DATE.test(value) || otherLabel || SAYS_DONE.test(field)) {
      fields.isDone ||= SAYS_DONE.test(value);
      taken.push(span);
    } else if (
      !/^, 20\d\d/.test(text.slice(end)) &&
      !isInProse &&
      separator !== ',' &&
      isAllDate(value, context)
    ) {
      fields.due = dueOf(value, context);
      taken.push(span);
    }
    start = end + separator.length;
  }
  return { ...fields, rest: taken.length > 0 ? titleWithout(text, taken) : text };
}
