import type { DueDate } from '../tasks/due';
import { anyOf } from '../words/phrases';
import { titleWithout } from '../words/title';
import type { NotesContext } from './draft';
import { wholeDateOf } from './dueWords';
import type { OwnerMatch, Owners } from './owners';
import { segmentsOf } from './segments';

const DONE = anyOf(`done, completed?, finished, closed, cancell?ed, dropped, [✅✔✓☑].*,
  hech[oa], list[oa], cumplid[oa], (?:complet|termin|cerr|cancel|finaliz)ad[oa]`);

/** "Done", "status: closed", "done 3/9". */
export const SAYS_DONE = new RegExp(
  String.raw`^(?:status:? |already |ya |\p{So} ?)?${DONE}(?:[.!]| \d.*| [✅✔✓].?)?$`,
  'iu',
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
