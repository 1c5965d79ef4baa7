import { sumPaise } from '@domain/money/tally';
import { donations } from '@domain/payments/donation';
import { type Payment, type PaymentLine, payments } from '@domain/payments/payment';
import { paymentDonors } from '@domain/payments/paymentDonor';
import { type Place, places } from '@domain/places/place';
import { nameKeysOf } from '@domain/receipts/nameKeys';
import {
  type Receipt,
  receiptIdOf,
  receiptIdsOf,
  receiptNumberOf,
  receipts,
} from '@domain/receipts/receipt';

import type { GuardedBatch, Wanted } from '../guardedBatch';
import { counterIdOf, leaveNotice, receiptCounters } from '../records';
import { payPledges, pledgesOf } from './pledgeShares';
import { sealOf } from './seal';
import { countInTotals, totalsOf } from './totals';

/** What a batch must have loaded before `settle`. */
export const neededToSettle = (payment: Payment): Wanted[] => [
  [places, payment.placeId],
  [paymentDonors, payment.id],
  [receiptCounters, counterIdOf(payment)],
  ...receiptIdsOf(payment).map((id): Wanted => [receipts, id]),
  ...pledgesOf(payment),
  ...totalsOf(payment),
];

function takeSequence(batch: GuardedBatch, payment: Payment): number {
  const id = counterIdOf(payment);
  const last = (batch.row(receiptCounters, id)?.last ?? 0) + 1;
  batch.put(receiptCounters, { id, last });
  return last;
}

function issueReceipt(
  batch: GuardedBatch,
  { payment, place, line, now }: { payment: Payment; place: Place; line: PaymentLine; now: number },
): Omit<Receipt, 'seal'> {
  const { id: paymentId, userId, placeId, financialYear, donorName, remark } = payment;
  const { categoryId, categoryName, amountPaise } = line;
  const id = receiptIdOf(paymentId, categoryId);
  if (batch.row(receipts, id)) throw new Error(`Receipt ${id} exists already.`);

  const sequence = takeSequence(batch, payment);
  const number = receiptNumberOf(financialYear, sequence);
  const { names, ...pledged } = payPledges(batch, payment, { id, number, categoryId });
  const donatedPaise = amountPaise - pledged.paidPaise;
  const shared = { id, paymentId, userId, placeId, categoryId, remark };

  const receipt: Omit<Receipt, 'seal'> = {
    ...shared,
    number,
    financialYear,
    sequence,
    placeName: place.name,
    placeAddress: `${place.addressText}, ${place.city} ${place.pincode}`,
    is80G: place.is80G,
    reg80GText: place.is80G ? place.reg80GText : null,
    categoryName,
    amountPaise,
    pledge: payment.kind === 'pledge' ? { ...pledged, excessPaise: donatedPaise } : null,
    mode: payment.mode ?? 'other',
    bankReference: payment.bankReference,
    donorName,
    panMasked: payment.panMasked,
    nameKeys: nameKeysOf(donorName, ...names),
    language: payment.language,
    paidAt: payment.datedAt,
    issuedAt: now,
    status: 'issued',
    voidedAt: null,
    pdfKey: null,
  };
  batch.put(receipts, { ...receipt, seal: sealOf(receipt) });

  if (donatedPaise > 0) {
    const pan = batch.row(paymentDonors, paymentId)?.pan ?? null;
    batch.put(donations, { ...shared, amountPaise: donatedPaise, pan, status: 'settled' });
  }
  return receipt;
}

/** Writes all that follows from one paid payment. The trust counts as it is now, even suspended. */
export function settle(batch: GuardedBatch, paymentId: string, now: number): void {
  const place = batch.existing(places, batch.existing(payments, paymentId).placeId);
  batch.update(payments, paymentId, { settlement: 'done', placeName: place.name });
  if (!place.is80G && batch.row(paymentDonors, paymentId)) {
    batch.update(payments, paymentId, { panMasked: null });
    batch.update(paymentDonors, paymentId, { pan: null, address: null });
  }

  const payment = batch.existing(payments, paymentId);
  if (sumPaise(payment.lines) !== payment.takenPaise) {
    throw new Error('Its lines do not add up to what the gateway took.');
  }
  const lines: PaymentLine[] = [];
  let excessPaise = 0;
  for (const line of payment.lines) {
    const { number, pledge } = issueReceipt(batch, { payment, place, line, now });
    lines.push({ ...line, receiptNumber: number });
    excessPaise += pledge?.excessPaise ?? 0;
  }
  batch.update(payments, paymentId, { lines, excessPaise });
  countInTotals(batch, payment, 1);
  leaveNotice(batch, paymentId, 'paid');
}
