import { z } from 'zod';

export const tallySchema = z.object({ paise: z.int(), count: z.int() });
export type Tally = z.infer<typeof tallySchema>;

export const sumTallies = (tallies: readonly (Tally | undefined)[]): Tally => ({
  paise: tallies.reduce((sum, tally) => sum + (tally?.paise ?? 0), 0),
  count: tallies.reduce((sum, tally) => sum + (tally?.count ?? 0), 0),
});

/** The tally under one key, or under all of them when the key is `null`. */
export const tallyUnder = (tallies: Record<string, Tally>, key: string | null): Tally =>
  sumTallies(key === null ? Object.values(tallies) : [tallies[key]]);

export const sumPaise = (rows: readonly { amountPaise: number }[]): number =>
  rows.reduce((sum, row) => sum + row.amountPaise, 0);

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupRows<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): Map<string, [Row, ...Row[]]> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}
