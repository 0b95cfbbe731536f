import { mapValues } from 'es-toolkit';
import { fold } from '../text/fold';
import { anyOf } from '../words/phrases';
import { titleWithout } from '../words/title';
import type { NoteDraft, NotesContext } from './draft';
import { dueOf, withDue } from './dueWords';
import { SAYS_DONE } from './fields';
import { withoutMarkup, type NoteLine } from './lines';
import type { Owners } from './owners';

type Column = 'due' | 'owner' | 'status' | 'task';

interface Table {
  separator: RegExp;
  columns: Record<Column, number>;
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

/** The names of each column, the surest first. */
const HEADERS: Record<Column, string[]> = {
  task: [
    'action(?! by| owner)s?, tasks?(?! id| owner), to[- ]?do, next steps?, follow[- ]?up, tareas?, accion(?:es)?, compromisos?',
    'what, description, deliverable, activity, chore, job, que, descripcion, actividad, pendiente, acuerdo',
    'item, title, summary, subject, name',
  ],
  owner: [
    '(?:action |task )?owners?, who, assignee, assigned, responsib\\w+, action by, dri, responsables?, quien, encargad[oa], asignad[oa]',
    'lead, person, name, by whom, volunteer, persona, nombre',
  ],
  due: [
    'due, deadline, (?:by )?when, target, eta, fecha (?:limite|de entrega), plazo, (?:para )?cuando, venc\\w+',
    'date, by$, timeline, timing, fecha, entrega',
  ],
  status: ['status, state, done, completed?, progress, estado, estatus, hecho'],
};

const HEADER_PATTERNS = mapValues(HEADERS, lists =>
  lists.map(list => new RegExp(`^${anyOf(list)}\\b(?!: .)`)),
);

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
  const cells = cellsOf(line, separator);
  if (cells.some(cell => cell.split(' ').length > 4)) return null;
  const names = cells.map(cell => fold(cell).replace('¿', ''));
  const find = (column: Column): number =>
    HEADER_PATTERNS[column]
      .map(pattern => names.findIndex(name => pattern.test(name)))
      .find(index => index >= 0) ?? -1;

  const columns = {
    task: find('task'),
    owner: find('owner'),
    due: find('due'),
    status: find('status'),
  };
  const hasOwner = columns.owner >= 0 && columns.owner !== columns.task;
  return columns.task >= 0 && (hasOwner || columns.due >= 0) ? { separator, columns } : null;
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
