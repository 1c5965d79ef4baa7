import * as logger from 'firebase-functions/logger';

import { SECOND } from '@domain/core/time';
import { type Payment, payments } from '@domain/payments/payment';

import type { Context } from '../../../core/context';
import { requireRow } from '../../../core/documents';
import type { OrderState } from '../../../providers/paymentGateway';
import { within } from '../deadline';
import { commitGuarded } from '../guardedBatch';
import { leaveNotice } from '../records';
import { drain } from './drain';
import { awaitsMoney, changeAfter } from './transitions';

export const GATEWAY_PATIENCE = 8 * SECOND;

/**
 * The one way by which the gateway's word changes a payment, whether a webhook, the app's re-check
 * or the sweep brought it. It resolves once a paid payment has its receipts.
 */
export async function recordResult(
  context: Context,
  { id, orderId }: Pick<Payment, 'id' | 'orderId'>,
  state: OrderState | null,
): Promise<void> {
  const recorded = await commitGuarded(context.db, async (batch) => {
    const payment = await batch.get(payments, id);
    if (payment?.orderId !== orderId) return null;
    const change = changeAfter(payment, state, context.clock.now());
    if (Object.keys(change).length > 0) batch.update(payments, id, change);
    // Someone who only closed the checkout page needs no push about it.
    if (
      change.status === 'failed' ||
      (change.status === 'expired' && payment.status === 'pending')
    ) {
      leaveNotice(batch, id, change.status);
    }
    return batch.row(payments, id);
  });
  if (!recorded) logger.error(`The gateway reports on ${orderId}, which no payment has.`);
  if (recorded?.settlement === 'due') await drain(context, recorded.placeId);
}

/** `null` if the gateway does not answer. */
export async function askGateway(
  { gateway }: Context,
  orderId: string,
): Promise<OrderState | null> {
  try {
    return await within(GATEWAY_PATIENCE, gateway.verify(orderId));
  } catch (error) {
    logger.warn(`The gateway did not answer about ${orderId}.`, error);
    return null;
  }
}

/** The payment as it stands after asking the gateway, and whether that could be done. */
export async function verifyPayment(
  context: Context,
  payment: Payment,
): Promise<{ payment: Payment; isVerified: boolean }> {
  const mustAsk = awaitsMoney(payment);
  if (!mustAsk && payment.settlement !== 'due') return { payment, isVerified: true };
  const state = mustAsk ? await askGateway(context, payment.orderId) : null;
  await recordResult(context, payment, state);
  return {
    payment: await requireRow(context.db, payments, payment.id),
    isVerified: !mustAsk || state !== null,
  };
}
