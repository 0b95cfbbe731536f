import { titleWithout } from '../words/title';
import { columnsOf, type Column, type Columns } from './columns';
import type { NoteDraft, NotesContext } from './draft';
import { dueOf, withDue } from './dueWords';
import { SAYS_DONE } from './fields';
import { withoutMarkup, type NoteLine } from './lines';
import type { Owners } from './owners';

interface Table {
  separator: RegExp;
  columns: Columns;
}

// A comma or semicolon inside a quoted cell has an odd number of quotes after it.
const SEPARATORS = [
  /\|/,
  /\t/,
  /;(?=(?:[^"]*"[^"]*")*[^"]*$)/,
  /,(?=(?:[^"]*"[^"]*")*[^"]*$)/,
  / {2,}/,
];
const MAX_ROW_LENGTH = 1_000;

function cellsOf({ raw }: NoteLine, separator: RegExp): string[] {
  return raw
    .slice(0, MAX_ROW_LENGTH)
    .split(separator)
    .map(cell =>
      withoutMarkup(cell).replace(/^"(.*)"$/, (_, inner: string) =>
        inner.replace(/""/g, '"').trim(),
      ),
    );
}

function tableUnder(line: NoteLine, separator: RegExp): Table | null {
  if (!separator.test(line.raw.slice(0, MAX_ROW_LENGTH))) return null;
  const columns = columnsOf(cellsOf(line, separator));
  return columns && { separator, columns };
}

function readRow(
  cells: string[],
  { columns }: Table,
  owners: Owners,
  context: NotesContext,
): NoteDraft[] {
  const cell = (column: Column): string => cells[columns[column]] ?? '';
  const isDone =
    [cell('status'), cell('due')].some(text => SAYS_DONE.test(text)) ||
    /^(?:y|yes|true|x|s[ií])$/i.test(cell('status'));
  if (isDone || !/\p{L}/u.test(cell('task')) || /^(?:~~|none$|n\/a$|no action)/i.test(cell('task')))
    return [];

  const due = dueOf(cell('due'), context);

  return [
    {
      ...(due ? { title: titleWithout(cell('task'), []), due } : withDue(cell('task'), context)),
      owner: owners.called(cell('owner')),
      source: cells.filter(Boolean).join(' · '),
    },
  ];
}

/** The drafts on each line that belongs to a table of tasks. */
export function readTables(
  lines: NoteLine[],
  owners: Owners,
  context: NotesContext,
): Map<NoteLine, NoteDraft[]> {
  const rows = new Map<NoteLine, NoteDraft[]>();
  let table: Table | null = null;
  let followsGap = false;
  for (const line of lines) {
    const header = SEPARATORS.map(separator => tableUnder(line, separator)).find(Boolean);
    const cells = table ? cellsOf(line, table.separator) : [];
    // After an empty line, only a full row shows that the table goes on.
    const needed: number = table && followsGap ? Math.max(...Object.values(table.columns)) : 1;
    if (header) rows.set(line, []);
    else if (table && cells.length > needed) rows.set(line, readRow(cells, table, owners, context));
    followsGap = line.text === '';
    table = header ?? (rows.has(line) || followsGap ? table : null);
  }
  return rows;
}
