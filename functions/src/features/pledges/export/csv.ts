import Papa from 'papaparse';

type Cell = string | number | null;
export type Columns<Row> = Record<string, (row: Row) => Cell>;

// Without it, Excel reads the file in the system's own code page and garbles Indic text.
const BYTE_ORDER_MARK = Buffer.from(Papa.BYTE_ORDER_MARK);
// Text that a spreadsheet would run as a formula, or round or shorten as a number.
const MISREAD = /^(\s*[=+\-@]|[\t\r]|0\d+$|\d{12,}$)/;

const linesOf = (rows: Cell[][]): Buffer =>
  Buffer.from(`${Papa.unparse(rows, { escapeFormulae: MISREAD })}\r\n`);

/** Takes pages newest first, as the books are indexed, and writes the oldest row first. */
export async function csvOf<Row>(
  columns: Columns<Row>,
  pages: AsyncIterable<Row[]>,
): Promise<Buffer> {
  const cells = Object.values(columns);
  const chunks: Buffer[] = [];
  for await (const page of pages) {
    chunks.push(linesOf(page.map((row) => cells.map((cell) => cell(row))).reverse()));
  }
  return Buffer.concat([BYTE_ORDER_MARK, linesOf([Object.keys(columns)]), ...chunks.reverse()]);
}
