import { givingSummaries, type GivingSummary } from '@domain/payments/givingSummary';
import type { Payment } from '@domain/payments/payment';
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
