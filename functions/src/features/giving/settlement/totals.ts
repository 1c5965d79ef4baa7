import { indiaDateOf } from '@domain/money/financialYear';
import { sumTallies } from '@domain/money/tally';
import { givingSummaries } from '@domain/payments/givingSummary';
import type { Payment } from '@domain/payments/payment';
import { trustTotalId, trustTotals } from '@domain/receipts/trustTotal';

import type { GuardedBatch, Wanted } from '../guardedBatch';

const trustPeriodsOf = ({ placeId, financialYear, datedAt }: Payment) =>
  [null, indiaDateOf(datedAt)].map((date) => ({
    id: trustTotalId(placeId, date ?? financialYear),
    placeId,
    financialYear,
    date,
  }));

export const totalsOf = (payment: Payment): Wanted[] => [
  ...trustPeriodsOf(payment).map(({ id }): Wanted => [trustTotals, id]),
  ...(payment.userId ? [[givingSummaries, payment.userId] as const] : []),
];

/** Counts a payment into its trust's and its donor's totals, or out of them again. */
export function countInTotals(batch: GuardedBatch, payment: Payment, count: 1 | -1): void {
  for (const period of trustPeriodsOf(payment)) {
    const categories = batch.row(trustTotals, period.id)?.categories ?? {};
    for (const { categoryId, amountPaise } of payment.lines) {
      const added = { paise: count * amountPaise, count };
      categories[categoryId] = sumTallies([categories[categoryId], added]);
    }
    batch.put(trustTotals, { ...period, categories });
  }

  const { userId, placeId, placeName, financialYear, amountPaise } = payment;
  if (!userId) return;
  const { years = {}, placeNames = {} } = batch.row(givingSummaries, userId) ?? {};
  const year = (years[financialYear] ??= {});
  year[placeId] = sumTallies([year[placeId], { paise: count * amountPaise, count }]);
  if (count > 0) placeNames[placeId] = placeName;
  batch.put(givingSummaries, { id: userId, years, placeNames });
}
