import type { Firestore } from 'firebase-admin/firestore';

import type { Collection } from '@domain/core/collections';
import { almanacYears } from '@domain/panchang/published';
import { calendarDaysBetween, observancesBetween } from '@domain/panchang/queries';
import type { TraditionId } from '@domain/panchang/traditions';

import { deleteRows, type Identified } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import { upsertRows, type ImportTally } from '../imports';
import { OperatorError } from '../operatorError';

interface DatedRow {
  tradition: TraditionId;
  date: string;
}

async function rebuildYear(db: Firestore, id: string, tradition: TraditionId, year: number) {
  const values = [tradition, `${year}-01-01`, `${year}-12-31`];
  const [days, observances] = await Promise.all([
    allRows(db, calendarDaysBetween, values),
    allRows(db, observancesBetween, values),
  ]);
  if (days.length + observances.length === 0) await deleteRows(db, almanacYears, [id]);
  else await upsertRows(db, almanacYears, [{ id, tradition, year, days, observances }]);
}

/** Brings the documents that phones read into line with these rows, or with their removal. */
export async function rebuildYearsOf(db: Firestore, rows: readonly DatedRow[]): Promise<void> {
  const years = new Map<string, [TraditionId, number]>();
  for (const { tradition, date } of rows) {
    // A corrected row may have come from the other side of the new year.
    for (const year of [-1, 0, 1].map((offset) => parseInt(date, 10) + offset)) {
      years.set(`${tradition}-${year}`, [tradition, year]);
    }
  }
  await Promise.all([...years].map(([id, year]) => rebuildYear(db, id, ...year)));
}

export async function publishRows<Row extends DatedRow & Identified>(
  db: Firestore,
  into: Collection<Row>,
  rows: Row[],
): Promise<ImportTally> {
  const seen = new Set<string>();
  for (const { id, tradition, date } of rows) {
    if (seen.has(id)) {
      throw new OperatorError(
        `The row of ${date} comes twice for ${tradition}. Nothing was written.`,
      );
    }
    seen.add(id);
  }
  const tally = await upsertRows(db, into, rows);
  await rebuildYearsOf(db, rows);
  return tally;
}
