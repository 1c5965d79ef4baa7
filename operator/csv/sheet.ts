import Papa from 'papaparse';

import { looseName } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;

export interface SheetRow {
  /** Where the row begins in the file, counted from 1. */
  line: number;
  cells: string[];
  hasBrokenQuote: boolean;
}

export interface Sheet {
  header: SheetRow;
  rows: SheetRow[];
}

function splitRows(text: string, delimiter: string, preview = 0): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = 1;
  let cursor = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    preview,
    newline: '\n',
    step({ data, errors, meta }) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells, hasBrokenQuote: errors.length > 0 });
      line += text.slice(cursor, meta.cursor).split('\n').length - 1;
      cursor = meta.cursor;
    },
  });
  return rows;
}

/** The header is the first row that names the most columns, and it shows the delimiter too. */
export function findSheet(typed: string, columns: readonly string[]): Sheet | null {
  const text = typed.normalize().replace(/\r\n?/g, '\n');
  const names = columns.map(looseName);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitRows(text, delimiter, HEADER_WITHIN_ROWS).map((header) => {
      const known = header.cells.filter((cell) => names.includes(looseName(cell))).length;
      return { delimiter, header, known };
    }),
  );
  const [best] = candidates.sort((one, other) => other.known - one.known);
  if (!best?.known) return null;

  const { header, delimiter } = best;
  const repeatsHeader = (row: SheetRow) => header.cells.every((cell, at) => cell === row.cells[at]);
  const rows = splitRows(text, delimiter).filter(
    (row) => row.line > header.line && !repeatsHeader(row),
  );
  return { header, rows };
}
