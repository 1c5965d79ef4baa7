import * as logger from 'firebase-functions/logger';

import { type User, users } from '@domain/account/user';
import { Refusal } from '@domain/core/refusal';
import { HOUR, MINUTE } from '@domain/core/time';
import type { Donor } from '@domain/money/donor';
import { financialYearOf } from '@domain/money/financialYear';
import { maskPan } from '@domain/money/pan';
import { type Payment, PAYMENT_LIFETIME, paymentLinkOf, payments } from '@domain/payments/payment';
import { paymentDonors } from '@domain/payments/paymentDonor';

import type { Context } from '../../core/context';
import { type RateLimit, spend } from '../../core/rateLimits';
import { notAllowed } from '../../core/refusals';
import type { Order } from '../../providers/paymentGateway';
import { within } from './deadline';
import type { Gift } from './gifts';
import { commitGuarded, type GuardedBatch } from './guardedBatch';
import { GATEWAY_PATIENCE } from './settlement/results';

const ordersPerUser: RateLimit = { name: 'ordersPerUser', max: 100, per: HOUR };

export interface OrderRequest {
  paymentId: string;
  requestDigest: string;
  user: User;
  gift: Gift;
  donor: Donor;
  remark: string | null;
  /** The ids of earlier tries at this gift. */
  replaces: string[];
}

export const keyReused = () => new Refusal('already-exists', 'giving:error.keyReused');
export const gatewayUnavailable = () =>
  new Refusal('unavailable', 'giving:error.gatewayUnavailable');

/** Guarding the profile keeps a payment from slipping in behind the account's deletion. */
async function loadForOrder(batch: GuardedBatch, { paymentId, user }: OrderRequest): Promise<void> {
  await batch.load([
    [users, user.id],
    [payments, paymentId],
    [paymentDonors, paymentId],
  ]);
  if (batch.row(users, user.id)?.deleting !== false) throw notAllowed();
}

/** Comes before the order, so that of two requests with one key only one content reaches the gateway. */
const claimKey = ({ db }: Context, request: OrderRequest): Promise<void> =>
  commitGuarded(db, async (batch) => {
    const { paymentId: id, requestDigest, user, gift, donor } = request;
    await loadForOrder(batch, request);
    const claimed = batch.row(paymentDonors, id);
    if (claimed && claimed.requestDigest !== requestDigest) throw keyReused();
    const kept = gift.place.is80G ? donor : { ...donor, pan: null, address: null };
    if (!claimed) batch.put(paymentDonors, { id, userId: user.id, requestDigest, ...kept });
  });

async function orderAtGateway(
  { gateway }: Context,
  { paymentId, gift: { place, vendorId, amountPaise } }: OrderRequest,
  expiresAt: number,
): Promise<Order> {
  const details = { paymentId, vendorId, expiresAt, returnUrl: paymentLinkOf(paymentId) };
  try {
    return await within(GATEWAY_PATIENCE, gateway.createOrder(place.id, amountPaise, details));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logger.error(`The gateway made no order for payment ${paymentId}.`, error);
    throw gatewayUnavailable();
  }
}

/** An abandoned order ends here. If its page is paid all the same, that is a late confirmation. */
async function replaceEarlierTries(batch: GuardedBatch, { paymentId, replaces }: OrderRequest) {
  await batch.load(replaces.map((id) => [payments, id]));
  for (const id of replaces) {
    const { status } = batch.existing(payments, id);
    batch.update(payments, id, {
      replacedBy: paymentId,
      status: status === 'created' ? 'expired' : status,
    });
  }
}

/** The checkout address leaves the server only once its payment is stored, so no money goes unknown. */
export async function createPayment(context: Context, request: OrderRequest): Promise<Payment> {
  const { paymentId: id, user, gift, remark } = request;
  await spend(context, [ordersPerUser, user.id]);
  await claimKey(context, request);
  const createdAt = context.clock.now();
  const expiresAt = createdAt + PAYMENT_LIFETIME;
  const order = await orderAtGateway(context, request, expiresAt);

  return commitGuarded(context.db, async (batch) => {
    await loadForOrder(batch, request);
    const { name, pan } = batch.existing(paymentDonors, id);
    if (!batch.row(payments, id)) {
      await replaceEarlierTries(batch, request);
      batch.put(payments, {
        id,
        userId: user.id,
        placeId: gift.place.id,
        placeName: gift.place.name,
        kind: gift.shares.length > 0 ? 'pledge' : 'donation',
        amountPaise: gift.amountPaise,
        lines: gift.lines,
        shares: gift.shares,
        excessPaise: 0,
        donorName: name,
        panMasked: pan && maskPan(pan),
        remark,
        language: user.language,
        status: 'created',
        settlement: null,
        ...order,
        takenPaise: null,
        mode: null,
        bankReference: null,
        createdAt,
        expiresAt,
        paidAt: null,
        datedAt: createdAt,
        financialYear: financialYearOf(createdAt),
        replacedBy: null,
        nextCheckAt: createdAt + MINUTE,
      });
    }
    return batch.existing(payments, id);
  });
}
