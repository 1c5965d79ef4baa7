import { idSchema } from '@domain/core/collections';
import { Refusal } from '@domain/core/refusal';
import type { Donor } from '@domain/money/donor';
import {
  givingCalls,
  type Checked,
  type StartDonation,
  type Started,
  type StartPledgePayment,
} from '@domain/payments/calls';
import { outcomeOf, payments, type Payment } from '@domain/payments/payment';
import { paymentDonors } from '@domain/payments/paymentDonor';

import { callServer } from '../firebase/calls';
import { readDocument } from '../firebase/documents';

const notFound = () => new Refusal('not-found', 'giving:error.paymentNotFound');

export const isUndecided = (payment: Payment): boolean =>
  ['unpaid', 'processing'].includes(outcomeOf(payment));

export const startPayment = (request: StartDonation | StartPledgePayment): Promise<Started> =>
  'shares' in request
    ? callServer(givingCalls, 'startPledgePayment', request)
    : callServer(givingCalls, 'startDonation', request);

/** The server asks the gateway. The app itself never decides that a payment went through. */
export async function recheckPayment(paymentId: string): Promise<Checked> {
  if (!idSchema.safeParse(paymentId).success) throw notFound();
  return callServer(givingCalls, 'recheck', { paymentId });
}

export interface EarlierGift {
  payment: Payment;
  donor: Donor;
}

export async function readEarlierGift(paymentId: string): Promise<EarlierGift> {
  const [payment, donor] = await Promise.all([
    readDocument(payments, paymentId),
    readDocument(paymentDonors, paymentId),
  ]);
  if (!payment || !donor) throw notFound();
  return { payment, donor };
}
