import type { Span } from '../words/tokens';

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
    // "… @Ann by Friday".
    String.raw`(?<=\S @\p{L}{1,30}) (?=by |due )`,
    String.raw`(?<!\b${ANY_LABEL}): | (?=${ANY_LABEL}:|assigned to |@\p{L})|$`,
  ].join('|'),
  'giu',
);

interface Segment extends Span {
  label: 'owner' | 'due' | 'other' | undefined;
  value: string;
  /** More than a comma sets it off. Commas also make lists, as in "invite Ann, Bo and Cy". */
  standsApart: boolean;
}

/** Cuts a sentence at each mark or label that could set an owner or a date apart. */
export function segmentsOf(text: string): Segment[] {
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
