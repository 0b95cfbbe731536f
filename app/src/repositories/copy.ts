import type { User } from '@overto/domain/accounts/user';
import type { Group } from '@overto/domain/groups/group';
import type { Kid } from '@overto/domain/kids/kid';
import type { Person } from '@overto/domain/people/person';
import type { Mark } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import { isEqual } from 'es-toolkit';

/** What a device keeps of the server's data. The last four are kept whole, in a single row. */
export interface Tables {
  tasks: Task;
  persons: Person;
  marks: Mark;
  user: User;
  kid: Kid;
  groups: Group[];
  kids: Kid[];
}

export type TableName = keyof Tables;

export const WHOLE = 'whole';

export interface Row<T = unknown> {
  id: string;
  /** The higher version wins, in either order of arrival. A row with none always replaces. */
  version: number | null;
  /** Null for something removed, which must outrank a late copy of itself. */
  value: T | null;
}

export type Copy = { [Name in TableName]: ReadonlyMap<string, Row<Tables[Name]>> };

export type Changes = { [Name in TableName]?: Row<Tables[Name]>[] };

export const EMPTY_COPY: Copy = {
  tasks: new Map(),
  persons: new Map(),
  marks: new Map(),
  user: new Map(),
  kid: new Map(),
  groups: new Map(),
  kids: new Map(),
};

export function rowOf<T extends { id: string; rev: number }>(value: T): Row<T> {
  return { id: value.id, version: value.rev, value };
}

/** Gives back the same table when no row is news. */
export function mergeRows(table: ReadonlyMap<string, Row>, rows: Row[]): ReadonlyMap<string, Row> {
  let merged: Map<string, Row> | undefined;
  for (const row of rows) {
    const known = (merged ?? table).get(row.id);
    const isOutdated = row.version !== null && row.version < (known?.version ?? 0);
    // An equal version can still differ: an operator's edit in the console raises none.
    if (!isOutdated && !isEqual(row, known)) (merged ??= new Map(table)).set(row.id, row);
  }
  return merged ?? table;
}

export function tablesOf(changes: Changes): [TableName, Row[]][] {
  return Object.entries(changes) as [TableName, Row[]][];
}

export function merge(copy: Copy, changes: Changes): Copy {
  return tablesOf(changes).reduce((merged, [name, rows]) => {
    const table = mergeRows(merged[name], rows);
    return table === merged[name] ? merged : { ...merged, [name]: table };
  }, copy);
}
