import type { DueDate } from '../tasks/due';
import { titleWithout } from '../words/title';
import type { Span } from '../words/tokens';
import type { NotesContext } from './draft';
import { wholeDateOf } from './dueWords';
import type { OwnerMatch, Owners } from './owners';

export const SAYS_DONE =
  /^(?:status:? |already |ya |\p{So} ?)?(?:done|completed?|finished|closed|cancell?ed|dropped|hech[oa]|list[oa]|cumplid[oa]|(?:complet|termin|cerr|cancel|finaliz)ad[oa]|[✅✔✓☑]\ufe0f?.*)(?:[.!]| \d.*| [✅✔✓].?)?$/iu;

const OWNER_LABEL =
  'owner|assignee|assigned to|assigned|responsible|who|lead|dri|action|responsable|resp|encargad[oa]|asignad[oa] a';
const DUE_LABEL =
  'due date|due by|due|deadline|by when|when|eta|target|fecha l[ií]mite|fecha de entrega|fecha|plazo|vence';
const OTHER_LABEL = 'status|priority|estado|prioridad';
const LABELLED = new RegExp(
  `^(?:(${OWNER_LABEL})|(${DUE_LABEL})|(${OTHER_LABEL})(?=:))\\b[.:= ]*`,
  'i',
);

const ANY_LABEL = `(?:${OWNER_LABEL}|${DUE_LABEL}|${OTHER_LABEL})`;

const BETWEEN_FIELDS = new RegExp(
  [
    String.raw`[()[\]|;—→]| (?:[-–/·=]|--|--?>|=>) `,
    // Not the marks inside "Friday, Mar. 12, 2027".
    String.raw`(?<!day|mon|tue|wed|thu|fri),(?! 20\d\d)|,(?! \d| \w+\.? \d)|\.(?: (?!\d)|$)`,
    String.raw`(?<=\S @\p{L}{1,30}) (?=by |due )`,
    String.raw`(?<!\b${ANY_LABEL}): | (?=${ANY_LABEL}:|assigned to |@\p{L})|$`,
  ].join('|'),
  'giu',
);

const NO_DATE =
  /^(?:tb[acd]|asap|ongoing|none|no (?:due )?(?:date|deadline)(?: yet| set)?|sin fecha|por definir|\d\d?:\d\d(?::\d\d)?)$/i;

const LONGEST_FIELD = 48;

export interface Fields {
  /** The text without them. */
  rest: string;
  named: OwnerMatch | null;
  due: DueDate | null;
  isDone: boolean;
}

interface Segment extends Span {
  label: 'owner' | 'due' | 'other' | undefined;
  value: string;
  /** More than a comma sets it off. Commas also make lists, as in "invite Ann, Bo and Cy". */
  standsApart: boolean;
}

function segmentsOf(text: string): Segment[] {
  let start = 0;
  let inBrackets = false;
  return Array.from(text.matchAll(BETWEEN_FIELDS), ({ index, 0: separator }) => {
    const words = text.slice(start, index).trim();
    const [labelWords = '', ...labels] = LABELLED.exec(words) ?? [];
    const label = (['owner', 'due', 'other'] as const).find((_, at) => labels[at]);
    const signsOff = index >= text.length - 1 && / \p{Ll}+,$/u.test(text.slice(0, start));
    const segment = {
      start,
      end: /[()[\]]/.test(separator) ? index : index + separator.length,
      label,
      value: words.slice(labelWords.length),
      standsApart:
        inBrackets || signsOff || label !== undefined || !/[,;]/.test(text[start - 1] ?? separator),
    };
    start = index + separator.length;
    inBrackets = /[([]/.test(separator) || (inBrackets && !/[)\]]/.test(separator));
    return segment;
  });
}

/** Takes out what stands apart from a task's words: "(Ann, Friday)", "– Owner: Ann", "[done]". */
export function readFields(text: string, owners: Owners, context: NotesContext): Fields {
  const segments = segmentsOf(text).filter(
    ({ value, standsApart }) => standsApart && value !== '' && value.length <= LONGEST_FIELD,
  );
  const names = segments.flatMap(segment => {
    const named = segment.label && segment.label !== 'owner' ? null : owners.named(segment.value);
    const isVouchedFor = segment.label && named?.evidence === 'capitals';
    return named ? { ...segment, ...named, evidence: isVouchedFor ? 'known' : named.evidence } : [];
  });
  const named = names.find(({ evidence }) => evidence !== 'capitals') ?? names[0] ?? null;
  const dates = segments.flatMap(segment => {
    const due = wholeDateOf(segment.value.replace(/^@/, ''), context);
    return due && (segment.label === 'due' || due.day >= context.today) ? { ...segment, due } : [];
  });
  const remarks = segments.filter(({ label, value }) => label === 'other' || NO_DATE.test(value));
  const taken = [
    ...names.filter(name => name === named || name.start === named?.end),
    ...dates,
    ...remarks,
  ];

  return {
    rest: taken.length > 0 ? titleWithout(text, taken) : text,
    named,
    due: dates.at(-1)?.due ?? null,
    isDone: /[✅✔✓]\ufe0f?$/u.test(text) || segments.some(({ value }) => SAYS_DONE.test(value)),
  };
}
