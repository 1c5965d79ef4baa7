import { RUPEE } from '@domain/money/amount';
import { sumPaise } from '@domain/money/tally';
import { type Payment, payments } from '@domain/payments/payment';

import type { Context } from '../../../core/context';
import { requireRow } from '../../../core/documents';
import { commitGuarded } from '../guardedBatch';
import { drain } from './drain';

/** Shares are filled in their order, in whole rupees. The rest is a donation on the first line. */
function refitted(payment: Payment, takenPaise: number): Partial<Payment> {
  let left = takenPaise;
  const shares = payment.shares.map((share) => {
    const amountPaise = Math.min(share.amountPaise, left - (left % RUPEE));
    left -= amountPaise;
    return { ...share, amountPaise };
  });
  const lines = payment.lines.map((line, index) => {
    const pledged = sumPaise(shares.filter(({ categoryId }) => categoryId === line.categoryId));
    return { ...line, amountPaise: pledged + (index === 0 ? left : 0) };
  });
  return { amountPaise: takenPaise, shares, lines: lines.filter((line) => line.amountPaise > 0) };
}

/** Receipts a held payment for what was really taken, or tries a set-aside one again. */
export async function resolvePayment(context: Context, paymentId: string): Promise<Payment> {
  const placeId = await commitGuarded(context.db, async (batch) => {
    await batch.load([[payments, paymentId]]);
    const payment = batch.existing(payments, paymentId);
    if (payment.status === 'held' && payment.takenPaise) {
      batch.update(payments, paymentId, {
        ...refitted(payment, payment.takenPaise),
        status: 'paid',
        settlement: 'due',
      });
    } else if (payment.settlement === 'setAside') {
      batch.update(payments, paymentId, { settlement: 'due' });
    }
    return payment.placeId;
  });
  await drain(context, placeId);
  return requireRow(context.db, payments, paymentId);
}
