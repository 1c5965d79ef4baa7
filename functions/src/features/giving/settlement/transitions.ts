import { DAY, MINUTE } from '@domain/core/time';
import { financialYearOf } from '@domain/money/financialYear';
import type { Payment, PaymentStatus } from '@domain/payments/payment';

import type { Capture, OrderState } from '../../../providers/paymentGateway';

/** A bank may confirm days late. */
const LATE_CONFIRMATION_WINDOW = 7 * DAY;

export const awaitsMoney = ({ status }: Payment): boolean =>
  ['created', 'pending', 'failed', 'expired'].includes(status);

function captured(payment: Payment, capture: Capture): Partial<Payment> {
  const isExact = capture.amountPaise === payment.amountPaise;
  return {
    status: isExact ? 'paid' : 'held',
    settlement: isExact ? 'due' : null,
    takenPaise: capture.amountPaise,
    mode: capture.mode,
    bankReference: capture.bankReference,
    paidAt: capture.paidAt,
    datedAt: capture.paidAt,
    financialYear: financialYearOf(capture.paidAt),
    nextCheckAt: null,
  };
}

/** Each wait is half the order's age, but one check falls on its expiry and one on the last day. */
function nextCheckOf({ createdAt, expiresAt }: Payment, now: number): number | null {
  const milestone = [expiresAt, expiresAt + LATE_CONFIRMATION_WINDOW].find((at) => at > now);
  const wait = Math.max(MINUTE, Math.round((now - createdAt) / 2));
  return milestone === undefined ? null : Math.min(now + wait, milestone);
}

function unpaidStatus(payment: Payment, reported: PaymentStatus, now: number): PaymentStatus {
  // "No attempt yet" can only be stale news for a payment that has had one.
  const status = reported === 'created' ? payment.status : reported;
  return status !== 'failed' && now >= payment.expiresAt ? 'expired' : status;
}

/** What the gateway's word changes in a payment. `null` stands for a gateway that did not answer. */
export function changeAfter(
  payment: Payment,
  state: OrderState | null,
  now: number,
): Partial<Payment> {
  if (!awaitsMoney(payment)) return {};
  if (state?.status === 'paid') return captured(payment, state);

  const status = state ? unpaidStatus(payment, state.status, now) : payment.status;
  const isCheckDue = payment.nextCheckAt !== null && payment.nextCheckAt <= now;
  const nextCheckAt = state ? nextCheckOf(payment, now) : now + 5 * MINUTE;
  return { ...(status !== payment.status && { status }), ...(isCheckDue && { nextCheckAt }) };
}
