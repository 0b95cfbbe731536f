import { strangerAt } from '../notes/names';
import type { Named } from '../words/findPeople';
import { readLine, type LineContext } from '../words/line/readLine';
import { tokenize } from '../words/tokens';

/** Enough for "please ask Maya". */
const STARTS = [0, 1, 2];

/** The name of whoever a line would be for, if the user had added them. */
export function leadingStranger(line: string, context: LineContext<Named>): string | null {
  const tokens = tokenize(line);
  for (const at of STARTS) {
    const owner = strangerAt(tokens, at, false)?.owner;
    if (owner?.kind !== 'unsure') continue;
    const { who, title } = readLine(line, { ...context, people: [{ id: '', name: owner.name }] });
    if (who?.kind === 'person' && title !== '') return owner.name;
  }
  return null;
}
