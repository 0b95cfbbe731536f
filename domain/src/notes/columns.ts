import { mapValues } from 'es-toolkit';
import { fold } from '../text/fold';
import { anyOf } from '../words/phrases';

export type Column = 'due' | 'owner' | 'status' | 'task';

/** Where each column stands in a row, or -1. */
export type Columns = Record<Column, number>;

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

function isShort(cell: string): boolean {
  return cell.split(' ').length <= 4;
}

function nameIn(cell: string): string {
  return fold(cell).replace('¿', '');
}

export function isColumnName(cell: string): boolean {
  if (!isShort(cell)) return false;
  const name = nameIn(cell);
  return Object.values(HEADER_PATTERNS).some(patterns => patterns.some(each => each.test(name)));
}

/** Null unless the cells are the header of a table of tasks. */
export function columnsOf(cells: string[]): Columns | null {
  if (!cells.every(isShort)) return null;
  const names = cells.map(nameIn);
  const columns = mapValues(
    HEADER_PATTERNS,
    patterns =>
      patterns
        .map(pattern => names.findIndex(name => pattern.test(name)))
        .find(index => index >= 0) ?? -1,
  );
  const hasOwner = columns.owner >= 0 && columns.owner !== columns.task;
  return columns.task >= 0 && (hasOwner || columns.due >= 0) ? columns : null;
}
