import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '@domain/core/refusal';
import { type Payment, payments, unfinishedStatuses } from '@domain/payments/payment';
import { unfinishedPayments } from '@domain/payments/queries';

import type { Context } from '../../core/context';
import { getRow } from '../../core/documents';
import { findRows } from '../../core/queries';
import type { Gift } from './gifts';
import { gatewayUnavailable } from './orders';
import { verifyPayment } from './settlement/results';

const UNFINISHED_COMPARED = 50;

export const hasMoneyOnItsWay = ({ status }: Payment): boolean =>
  ['pending', 'held', 'paid'].includes(status);

export async function ownPayment({ db }: Context, userId: string, id: string): Promise<Payment> {
  const payment = await getRow(db, payments, id);
  if (payment?.userId !== userId) throw new Refusal('not-found', 'giving:error.paymentNotFound');
  return payment;
}

/** The try at a gift that has money on its way, or else the latest. Another phone may have made it. */
export async function decidingTry(context: Context, userId: string, id: string): Promise<Payment> {
  const stored = await ownPayment(context, userId, id);
  const { payment, isVerified } = await verifyPayment(context, stored);
  if (hasMoneyOnItsWay(payment)) return payment;
  if (!isVerified) throw gatewayUnavailable();
  return payment.replacedBy ? decidingTry(context, userId, payment.replacedBy) : payment;
}

/** A pledge looks unpaid until the bank confirms, so any amount for it may be the same money again. */
const isLike = (gift: Gift, payment: Payment): boolean =>
  isDeepStrictEqual(payment.lines, gift.lines) ||
  payment.shares.some((paid) => gift.shares.some(({ pledgeId }) => pledgeId === paid.pledgeId));

/** The user's unfinished payments for the same gift, each as the gateway now has it. */
export async function paymentsLike(
  context: Context,
  gift: Gift,
  { userId, except }: { userId: string; except: (string | null)[] },
): Promise<Payment[]> {
  const values = [userId, unfinishedStatuses];
  const unfinished = await findRows(context.db, unfinishedPayments, values, UNFINISHED_COMPARED);
  return Promise.all(
    unfinished
      .filter((payment) => isLike(gift, payment) && !except.includes(payment.id))
      .filter((payment) => !payment.replacedBy || hasMoneyOnItsWay(payment))
      .map(async (payment) => (await verifyPayment(context, payment)).payment),
  );
}
