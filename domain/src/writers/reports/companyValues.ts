import { uniqBy, upperFirst } from 'es-toolkit';
import { clip } from '../../text/length';

export interface CompanyValue {
  name: string;
  /** What the company says that it means, if anything. */
  gloss: string;
}

const MOST_VALUES = 16;
const LONGEST_NAME = 60;
const LONGEST_NAME_IN_WORDS = 6;

const DECORATION = /^[^\p{L}\p{N}]*(?:\d+[.)]\s+)?|[*_]/gu;
const TITLE = /^[\p{L}’' ]{0,40}\b(?:values|principles|valores|principios)(?: are| son|:|$):?\s*/iu;
const AFTER_THE_NAME = /[:.!]+(?:\s+|$)|\s[-–]\s|—/;

const isSentence = (line: string): boolean => line.endsWith('.');

function valueOf(line: string): CompanyValue {
  const [name = '', ...rest] = line.split(AFTER_THE_NAME);
  return { name: clip(upperFirst(name.trim()), LONGEST_NAME), gloss: rest.join(' ').trim() };
}

/** Joins a bare name to the sentence under it. */
function entriesOf(lines: string[]): string[] {
  const isName = (line = ''): boolean =>
    line !== '' &&
    !AFTER_THE_NAME.test(line.replace(/:$/, '')) &&
    line.split(' ').length <= LONGEST_NAME_IN_WORDS;
  return lines.flatMap((line, index) => {
    const next = lines[index + 1] ?? '';
    if (isName(line) && isSentence(next)) return `${line}: ${next}`;
    return isSentence(line) && isName(lines[index - 1]) ? [] : line;
  });
}

/** One line holds values as sentences, or else as a list. */
function entriesIn(line: string): string[] {
  const sentences = line.split(/[.;]\s+/);
  if (sentences.length > 1 || line.includes(':')) return sentences;
  return line.includes(',') ? line.split(/,\s*(?:and |y )?| (?:and|y) (?!.*,)/) : [line];
}

/** Reads values as people paste them: one to a line, with or without a gloss, or all on one line. */
export function readValues(text: string): CompanyValue[] {
  const lines = text
    .split('\n')
    .map((line, index) => {
      const bare = line.replace(DECORATION, '').trim();
      return index === 0 ? bare.replace(TITLE, '') : bare;
    })
    .filter(line => line !== '');
  const entries = lines.length === 1 ? lines.flatMap(entriesIn) : entriesOf(lines);
  const values = entries.map(valueOf).filter(({ name }) => name !== '');
  return uniqBy(values, ({ name }) => name).slice(0, MOST_VALUES);
}
