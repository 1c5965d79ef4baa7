import { givingSummaries, type GivingSummary } from '@domain/payments/givingSummary';
import { outcomeOf, type Payment } from '@domain/payments/payment';
import {
  history,
  historyAtTrust,
  historyInYear,
  historyInYearAtTrust,
} from '@domain/payments/queries';

import { readDocument } from '../firebase/documents';
import { watchRows } from '../firebase/listeners';
import type { Cursor, RowPage } from '../firebase/pages';
import { readPage } from '../firebase/queries';

const PAGE_SIZE = 20;

export interface HistoryFilter {
  year: string | null;
  placeId: string | null;
}

function queryFor({ year, placeId }: HistoryFilter) {
  if (year) return placeId ? historyInYearAtTrust : historyInYear;
  return placeId ? historyAtTrust : history;
}

export function readHistory(
  userId: string,
  filter: HistoryFilter,
  after: Cursor | null,
): Promise<RowPage<Payment>> {
  const chosen = [filter.year, filter.placeId].filter(Boolean);
  return readPage(queryFor(filter), [userId, ...chosen], PAGE_SIZE, after);
}

export const readGivingSummary = async (userId: string): Promise<GivingSummary> =>
  (await readDocument(givingSummaries, userId)) ?? { id: userId, years: {}, placeNames: {} };

/** A payment that is confirmed late takes that day's date, and so comes into these. */
export const watchLatest = (userId: string, onRows: (rows: Payment[]) => void) =>
  watchRows(history, [userId], PAGE_SIZE, onRows);

const contentOf = ({ kind, lines }: Payment) =>
  [kind, ...lines.map(({ categoryId, amountPaise }) => `${categoryId} ${amountPaise}`)].join();

/** The payment by which a gift was made after all, when this try at it had come to nothing. */
export async function readLaterTry(userId: string, failed: Payment): Promise<Payment | null> {
  const { rows } = await readHistory(userId, { year: null, placeId: failed.placeId }, null);
  const later = rows.filter(
    (row) =>
      row.createdAt > failed.createdAt &&
      contentOf(row) === contentOf(failed) &&
      ['paid', 'processing'].includes(outcomeOf(row)),
  );
  return later.at(-1) ?? null;
}
