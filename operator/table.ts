type Cell = string | number | boolean | null;

/** Users' text on one line, without the control characters by which it could drive a terminal. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\s]+/gu, ' ').trim();

/** Rows under the headings that their keys give. Put the longest text last. */
export function formatTable(rows: readonly Record<string, Cell>[]): string {
  const headings = Object.keys(rows[0] ?? {});
  const body = rows.map((row) => headings.map((heading) => printable(String(row[heading] ?? '-'))));
  const lines = [headings, ...body];
  const widths = headings.map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );
  const padded = (line: string[]) => line.map((cell, column) => cell.padEnd(widths[column] ?? 0));
  return lines.map((line) => padded(line).join('  ').trimEnd()).join('\n');
}
