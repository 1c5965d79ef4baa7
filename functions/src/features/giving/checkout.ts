import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '@domain/core/refusal';
import type { Checked, StartDonation, Started, StartPledgePayment } from '@domain/payments/calls';
import { type Payment, payments, unfinishedStatuses } from '@domain/payments/payment';
import { paymentDonors } from '@domain/payments/paymentDonor';
import { unfinishedPayments } from '@domain/payments/queries';
import { issuedReceiptIdsOf, receipts } from '@domain/receipts/receipt';

import { type Caller, requireUser } from '../../core/caller';
import type { Context } from '../../core/context';
import { getRow, getRows } from '../../core/documents';
import { keyedHash } from '../../core/keyedHash';
import { findRows } from '../../core/queries';
import { type Gift, giftOf } from './gifts';
import { createPayment, gatewayUnavailable, keyReused } from './orders';
import { verifyPayment } from './settlement/results';

/** Gateways keep our id in a field of 40 characters. */
const PAYMENT_ID_LENGTH = 24;
const UNFINISHED_COMPARED = 50;

const hasMoneyOnItsWay = ({ status }: Payment): boolean =>
  ['pending', 'held', 'paid'].includes(status);

const startedAs = (payment: Payment): Started => ({
  next: payment.status === 'created' ? 'checkout' : 'result',
  payment,
});

async function ownPayment({ db }: Context, userId: string, paymentId: string): Promise<Payment> {
  const payment = await getRow(db, payments, paymentId);
  if (payment?.userId !== userId) throw new Refusal('not-found', 'giving:error.paymentNotFound');
  return payment;
}

async function sameGiftUnfinished(
  context: Context,
  { userId, gift, except }: { userId: string; gift: Gift; except: (string | null)[] },
): Promise<Payment | null> {
  const values = [userId, unfinishedStatuses];
  const unfinished = await findRows(context.db, unfinishedPayments, values, UNFINISHED_COMPARED);
  for (const candidate of unfinished) {
    const isSame =
      candidate.placeId === gift.place.id && isDeepStrictEqual(candidate.lines, gift.lines);
    if (!isSame || except.includes(candidate.id)) continue;
    const { payment } = await verifyPayment(context, candidate);
    if (payment.status === 'created' || hasMoneyOnItsWay(payment)) return payment;
  }
  return null;
}

export async function startPayment(
  context: Context,
  input: StartDonation | StartPledgePayment,
  caller: Caller,
): Promise<Started> {
  const user = await requireUser(context, caller);
  const { idempotencyKey, retryOf, evenIfPending, ...content } = input;
  const paymentId = keyedHash(context, 'payment', user.id, idempotencyKey).slice(
    0,
    PAYMENT_ID_LENGTH,
  );
  const requestDigest = keyedHash(context, paymentId, JSON.stringify(content));

  const repeated = await getRow(context.db, payments, paymentId);
  if (repeated) {
    const claimed = await getRow(context.db, paymentDonors, paymentId);
    if (claimed?.requestDigest !== requestDigest) throw keyReused();
    return startedAs((await verifyPayment(context, repeated)).payment);
  }

  if (retryOf) {
    const last = await verifyPayment(context, await ownPayment(context, user.id, retryOf));
    if (hasMoneyOnItsWay(last.payment)) return { next: 'result', payment: last.payment };
    if (!last.isVerified) throw gatewayUnavailable();
  }

  const gift = await giftOf(context, user, input);
  if (!evenIfPending) {
    const except = [paymentId, retryOf];
    const same = await sameGiftUnfinished(context, { userId: user.id, gift, except });
    if (same) return { next: 'confirm', payment: same };
  }

  const { donor, remark } = input;
  return startedAs(
    await createPayment(context, { paymentId, requestDigest, user, gift, donor, remark }),
  );
}

export async function recheck(
  context: Context,
  { paymentId }: { paymentId: string },
  caller: Caller,
): Promise<Checked> {
  const user = await requireUser(context, caller);
  const { payment } = await verifyPayment(context, await ownPayment(context, user.id, paymentId));
  return { payment, receipts: await getRows(context.db, receipts, issuedReceiptIdsOf(payment)) };
}
