import { isSameName } from '@domain/money/donor';
import type { Checked, StartDonation, Started, StartPledgePayment } from '@domain/payments/calls';
import { type Payment, payments } from '@domain/payments/payment';
import { paymentDonors } from '@domain/payments/paymentDonor';
import { issuedReceiptIdsOf, receipts } from '@domain/receipts/receipt';

import { type Caller, requireUser } from '../../core/caller';
import type { Context } from '../../core/context';
import { getRow, getRows } from '../../core/documents';
import { keyedHash } from '../../core/keyedHash';
import { decidingTry, hasMoneyOnItsWay, ownPayment, paymentsLike } from './earlierTries';
import { giftOf } from './gifts';
import { createPayment, keyReused } from './orders';
import { verifyPayment } from './settlement/results';

/** Gateways keep our id in a field of 40 characters. */
const PAYMENT_ID_LENGTH = 24;

const startedAs = (payment: Payment): Started => ({
  next: payment.status === 'created' ? 'checkout' : 'result',
  payment,
});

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

  const last = retryOf ? await decidingTry(context, user.id, retryOf) : undefined;
  if (last && hasMoneyOnItsWay(last)) return { next: 'result', payment: last };

  const gift = await giftOf(context, user, input);
  const except = [paymentId, retryOf];
  const alike = await paymentsLike(context, gift, { userId: user.id, except });
  const underWay = alike.find(hasMoneyOnItsWay) ?? alike.find(({ status }) => status === 'created');
  if (underWay && !evenIfPending) return { next: 'confirm', payment: underWay };

  const { donor, remark } = input;
  // In a family, one person's gift does not make up for another's that failed.
  const givenUp = alike.filter(
    (payment) => !hasMoneyOnItsWay(payment) && isSameName(payment.donorName ?? '', donor.name),
  );
  const replaces = [last, ...givenUp].flatMap((payment) => payment?.id ?? []);
  return startedAs(
    await createPayment(context, { paymentId, requestDigest, user, gift, donor, remark, replaces }),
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
