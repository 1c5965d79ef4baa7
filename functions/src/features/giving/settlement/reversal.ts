import { donations } from '@domain/payments/donation';
import { type Payment, payments } from '@domain/payments/payment';
import { allocationIdOf, pledgeAllocations } from '@domain/pledges/pledge';
import { receiptIdsOf, receipts } from '@domain/receipts/receipt';

import type { Context } from '../../../core/context';
import { commitGuarded, type GuardedBatch, type Wanted } from '../guardedBatch';
import { leaveNotice } from '../records';
import { addToPledge, pledgesOf } from './pledgeShares';
import { countInTotals, totalsOf } from './totals';
import { awaitsMoney } from './transitions';

async function undoSettlement(batch: GuardedBatch, payment: Payment, now: number): Promise<void> {
  const receiptIds = receiptIdsOf(payment);
  const allocationIds = payment.shares.map(({ pledgeId }) => allocationIdOf(payment.id, pledgeId));
  await batch.load([
    ...receiptIds.map((id): Wanted => [receipts, id]),
    ...receiptIds.map((id): Wanted => [donations, id]),
    ...allocationIds.map((id): Wanted => [pledgeAllocations, id]),
    ...pledgesOf(payment),
    ...totalsOf(payment),
  ]);

  for (const id of receiptIds) {
    batch.put(receipts, {
      ...batch.existing(receipts, id),
      status: 'void',
      voidedAt: now,
      pdfKey: null,
    });
    if (batch.row(donations, id)) batch.update(donations, id, { status: 'reversed' });
  }
  for (const allocation of allocationIds.flatMap((id) => batch.row(pledgeAllocations, id) ?? [])) {
    batch.update(pledgeAllocations, allocation.id, { status: 'reversed' });
    addToPledge(batch, allocation.pledgeId, -allocation.amountPaise);
  }
  countInTotals(batch, payment, -1);
}

/** Records that the gateway gave a payment's money back. One without money is left as it is. */
export const reversePayment = ({ db, clock }: Context, paymentId: string): Promise<Payment> =>
  commitGuarded(db, async (batch) => {
    await batch.load([[payments, paymentId]]);
    const payment = batch.existing(payments, paymentId);
    if (payment.status === 'refunded' || awaitsMoney(payment)) return payment;
    if (payment.settlement === 'done') await undoSettlement(batch, payment, clock.now());
    batch.update(payments, paymentId, { status: 'refunded', settlement: null });
    leaveNotice(batch, paymentId, 'refunded');
    return batch.existing(payments, paymentId);
  });
