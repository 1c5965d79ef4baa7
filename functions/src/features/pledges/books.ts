import { AggregateField, FieldPath, type Firestore } from 'firebase-admin/firestore';

import { financialYearSpan } from '@domain/money/financialYear';
import type { Tally } from '@domain/money/tally';
import {
  BOOK_PAGE_SIZE,
  trustPledgeSchema,
  type BookFilter,
  type PledgeFilter,
  type PledgeTotals,
} from '@domain/pledges/books';
import {
  isByName,
  pledgeSearch,
  pledgeSumSearch,
  receiptSumSearch,
} from '@domain/pledges/bookSearch';
import type { pledgeCalls, PledgeInput } from '@domain/pledges/calls';
import { periodOf, spanOf } from '@domain/pledges/period';
import { trustTotalsOn } from '@domain/pledges/queries';
import { trustTotalsByDay } from '@domain/receipts/queries';
import { receivedIn, type TrustTotal } from '@domain/receipts/trustTotal';

import { requireTrustAdmin, type Caller } from '../../core/caller';
import type { OutputOf } from '../../core/calls';
import type { Context } from '../../core/context';
import { allRows, buildQuery } from '../../core/queries';

export async function list(
  context: Context,
  { after, ...filter }: PledgeInput<'list'>,
  caller: Caller,
): Promise<OutputOf<typeof pledgeCalls, 'list'>> {
  await requireTrustAdmin(context, caller, filter.placeId);
  const firstPage = buildQuery(context.db, ...pledgeSearch(filter))
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(BOOK_PAGE_SIZE);
  const { docs } = await (after ? firstPage.startAfter(...after) : firstPage).get();
  const last = docs[BOOK_PAGE_SIZE - 1];
  return {
    rows: docs.flatMap(
      (each) => trustPledgeSchema.safeParse({ ...each.data(), id: each.id }).data ?? [],
    ),
    next: last ? [last.get('createdAt'), last.id] : null,
  };
}

async function sumPledges(db: Firestore, filter: PledgeFilter) {
  const sums = buildQuery(db, ...pledgeSumSearch(filter)).aggregate({
    count: AggregateField.count(),
    amountPaise: AggregateField.sum('amountPaise'),
    paidPaise: AggregateField.sum('paidPaise'),
  });
  return (await sums.get()).data();
}

export async function pledgeTotals(
  context: Context,
  filter: PledgeFilter,
  caller: Caller,
): Promise<PledgeTotals> {
  const { db } = context;
  await requireTrustAdmin(context, caller, filter.placeId);
  const [shown, disowned, cancelled] = await Promise.all([
    sumPledges(db, filter),
    sumPledges(db, { ...filter, view: 'disowned' }),
    filter.view === 'all' ? sumPledges(db, { ...filter, view: 'cancelled' }) : null,
  ]);
  const cancelledPaise = (filter.view === 'cancelled' ? shown : cancelled)?.amountPaise ?? 0;
  return {
    count: shown.count,
    pledgedPaise: shown.amountPaise - cancelledPaise,
    paidPaise: shown.paidPaise,
    cancelledPaise,
    disownedCount: disowned.count,
  };
}

/** One document for each whole year in the period, and one a day for the rest. */
async function keptTotals(db: Firestore, { placeId, period }: BookFilter): Promise<TrustTotal[]> {
  const wanted = spanOf(period);
  const years = await allRows(db, trustTotalsOn, [placeId, null]);
  const parts = years.map(async (total) => {
    const year = financialYearSpan(total.financialYear);
    const from = Math.max(wanted.from, year.from);
    const until = Math.min(wanted.until, year.until);
    if (from >= until) return [];
    if (from === year.from && until === year.until) return [total];
    const { firstDay, lastDay } = periodOf({ from, until });
    return allRows(db, trustTotalsByDay, [placeId, firstDay, lastDay]);
  });
  return (await Promise.all(parts)).flat();
}

/** Void receipts count for nothing. */
export async function paymentTotals(
  context: Context,
  filter: BookFilter,
  caller: Caller,
): Promise<Tally> {
  await requireTrustAdmin(context, caller, filter.placeId);
  if (!isByName(filter)) return receivedIn(await keptTotals(context.db, filter), filter.categoryId);
  const sums = buildQuery(context.db, ...receiptSumSearch(filter)).aggregate({
    count: AggregateField.count(),
    paise: AggregateField.sum('amountPaise'),
  });
  return (await sums.get()).data();
}
