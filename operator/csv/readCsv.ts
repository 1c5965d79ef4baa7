import { z } from 'zod';

import { toLatinDigits } from '@domain/core/digits';

import { readTextFile } from '../files';
import { OperatorError } from '../operatorError';
import { printable } from '../table';
import { dateCell, looseName } from './cells';
import { settleDayOrder } from './dates';
import { findSheet, type Sheet, type SheetRow } from './sheet';

const FAULTS_SHOWN = 20;
const CELL_SHOWN = 40;

type Columns = Record<string, z.ZodType>;
type Cells = Record<string, string | undefined>;

interface Options<Row> {
  /** What no two rows may share, such as their date. */
  keyOf?(row: Row): string;
}

function headerFaults({ cells }: SheetRow, columns: Columns): string[] {
  const known = Object.keys(columns).map(looseName);
  const unknown = cells.filter((cell) => !known.includes(looseName(cell)));
  return Object.entries(columns).flatMap(([name, schema]) => {
    const count = cells.filter((cell) => looseName(cell) === looseName(name)).length;
    if (count > 0) return count > 1 ? `the column ${name} comes twice` : [];
    const alike = unknown.find((cell) => looseName(cell).startsWith(looseName(name)));
    if (alike) return `the column "${printable(alike)}" is unknown; is it meant to be ${name}?`;
    return schema.safeParse(undefined).success ? [] : `the column ${name} is missing`;
  });
}

function layoutFault({ cells, hasBrokenQuote }: SheetRow, header: SheetRow): string | null {
  const width = header.cells.findLastIndex(Boolean) + 1;
  if (hasBrokenQuote) return 'a quotation mark is not closed, or one inside a cell is not doubled';
  if (cells.slice(width).some(Boolean)) {
    return 'it has more cells than the header; put quotation marks around text with a comma';
  }
  return null;
}

/** Each row's cells by column name. An empty cell is left out, so that its default applies. */
function namedCells({ header, rows }: Sheet, columns: Columns): Cells[] {
  const byColumn = Object.entries(columns).map(([name, schema]) => {
    const at = header.cells.findIndex((cell) => looseName(cell) === looseName(name));
    const cells = rows.map((row) => row.cells[at] ?? '');
    const isDate = (schema instanceof z.ZodOptional ? schema.unwrap() : schema) === dateCell;
    return [name, isDate ? settleDayOrder(cells.map(toLatinDigits)) : cells] as const;
  });
  return rows.map((_, row) =>
    Object.fromEntries(
      byColumn.flatMap(([name, cells]) => (cells[row] ? [[name, cells[row]]] : [])),
    ),
  );
}

function wordIssue({ path, message }: z.core.$ZodIssue, cells: Cells): string {
  if (path.length === 0) return message;
  const column = String(path[0]);
  const cell = cells[column];
  return cell
    ? `${column} "${printable(cell).slice(0, CELL_SHOWN)}" ${message}`
    : `${column} is empty`;
}

/** Reads a whole CSV file whose columns are the schema's keys, or names each bad line and why. */
export async function readCsv<Schema extends z.ZodObject>(
  file: string,
  schema: Schema,
  { keyOf }: Options<z.output<Schema>> = {},
): Promise<z.output<Schema>[]> {
  const names = Object.keys(schema.shape);
  const sheet = findSheet(await readTextFile(file), names);
  if (!sheet) throw new OperatorError(`${file}: no row names the columns (${names.join(', ')}).`);

  const faults: string[] = [];
  const report = (line: number, fault: string) => faults.push(`${file}, line ${line}: ${fault}`);
  function stopAtFaults() {
    if (faults.length === 0) return;
    const more = faults.length > FAULTS_SHOWN ? [`… and ${faults.length - FAULTS_SHOWN} more`] : [];
    throw new OperatorError(
      [...faults.slice(0, FAULTS_SHOWN), ...more, 'Nothing was written.'].join('\n'),
    );
  }

  for (const fault of headerFaults(sheet.header, schema.shape)) report(sheet.header.line, fault);
  if (sheet.rows.length === 0) report(sheet.header.line, 'no row follows the header');
  stopAtFaults();

  const cellsOfRows = namedCells(sheet, schema.shape);
  const lineOfKey = new Map<string, number>();
  const parsedRows: z.output<Schema>[] = [];
  sheet.rows.forEach((row, index) => {
    const fault = layoutFault(row, sheet.header);
    if (fault) return report(row.line, fault);
    const cells = cellsOfRows[index] ?? {};
    const parsed = schema.safeParse(cells);
    if (!parsed.success)
      return parsed.error.issues.forEach((issue) => report(row.line, wordIssue(issue, cells)));
    const key = keyOf?.(parsed.data) ?? String(row.line);
    if (lineOfKey.has(key)) return report(row.line, `${key} is also on line ${lineOfKey.get(key)}`);
    lineOfKey.set(key, row.line);
    parsedRows.push(parsed.data);
  });
  stopAtFaults();
  return parsedRows;
}
