import type { Payment } from '@domain/payments/payment';
import {
  allocationIdOf,
  outstandingOf,
  pledgeAllocations,
  pledgeChangeAfter,
  pledges,
} from '@domain/pledges/pledge';
import type { Receipt } from '@domain/receipts/receipt';

import type { GuardedBatch, Wanted } from '../guardedBatch';

export const pledgesOf = ({ shares }: Payment): Wanted[] =>
  shares.map(({ pledgeId }) => [pledges, pledgeId]);

export function addToPledge(batch: GuardedBatch, pledgeId: string, paise: number): void {
  batch.update(pledges, pledgeId, pledgeChangeAfter(batch.existing(pledges, pledgeId), paise));
}

/**
 * Pays the pledges of one receipt. Since checkout began, one may have been paid from another phone,
 * lowered, cancelled or disowned, so each takes only what it still lacks.
 */
export function payPledges(
  batch: GuardedBatch,
  payment: Payment,
  receipt: Pick<Receipt, 'id' | 'number' | 'categoryId'>,
): { paidPaise: number; outstandingPaise: number; names: (string | null)[] } {
  const result = { paidPaise: 0, outstandingPaise: 0, names: [] as (string | null)[] };
  for (const { pledgeId, categoryId, amountPaise: sharePaise } of payment.shares) {
    if (categoryId !== receipt.categoryId) continue;
    const pledge = batch.row(pledges, pledgeId);
    if (!pledge?.userId || pledge.userId !== payment.userId) continue;

    const amountPaise = Math.min(sharePaise, outstandingOf(pledge));
    result.paidPaise += amountPaise;
    result.outstandingPaise += outstandingOf(pledge) - amountPaise;
    result.names.push(pledge.devoteeName);
    if (amountPaise === 0) continue;

    addToPledge(batch, pledgeId, amountPaise);
    batch.put(pledgeAllocations, {
      id: allocationIdOf(payment.id, pledgeId),
      paymentId: payment.id,
      pledgeId,
      placeId: payment.placeId,
      userId: payment.userId,
      amountPaise,
      status: 'settled',
      receiptId: receipt.id,
      receiptNumber: receipt.number,
      paidAt: payment.datedAt,
    });
  }
  return result;
}
