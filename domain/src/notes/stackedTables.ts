import { chunk, takeWhile } from 'es-toolkit';
import { columnsOf, isColumnName } from './columns';
import { readLayout, type NoteLine } from './lines';
import type { Owners } from './owners';

const MAX_COLUMNS = 6;

/** The header and rows of a table that starts at a line. It ends where its owners do. */
function rowsAt(texts: string[], at: number, owners: Owners): string[][] {
  const header = takeWhile(texts.slice(at, at + MAX_COLUMNS), isColumnName);
  const columns = header.length > 1 ? columnsOf(header) : null;
  if (!columns) return [];

  const rows = takeWhile(
    chunk(texts.slice(at + header.length), header.length),
    cells => owners.named(cells[columns.owner] ?? '') !== null,
  );
  return rows.length > 0 ? [header, ...rows] : [];
}

/** Some editors paste a table as one cell to a line. This gives each row one line again. */
export function unstackTables(lines: NoteLine[], owners: Owners): NoteLine[] {
  const texts = lines.map(({ text }) => text);
  let next = 0;
  return lines.flatMap((line, at) => {
    if (at < next) return [];
    const rows = rowsAt(texts, at, owners);
    next = at + rows.flat().length;
    return rows.length > 0 ? rows.map(cells => readLayout(cells.join('\t'))) : line;
  });
}
