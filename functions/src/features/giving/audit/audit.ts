import { MINUTE } from '@domain/core/time';
import { indiaDateOf } from '@domain/money/financialYear';
import { sumPaise } from '@domain/money/tally';
import { donations } from '@domain/payments/donation';
import { givingSummaries } from '@domain/payments/givingSummary';
import { type Payment, payments } from '@domain/payments/payment';
import { pledgeAllocations, pledges, pledgeStatusOf } from '@domain/pledges/pledge';
import { receiptIdOf, receipts } from '@domain/receipts/receipt';
import { trustTotalId, trustTotals } from '@domain/receipts/trustTotal';

import type { Context } from '../../../core/context';
import { sealOf } from '../settlement/seal';
import { Balance, type Books, openBooks } from './books';
import { Numbering } from './numbering';

/** A payment is marked paid a moment before it gets its receipts. */
const SETTLING_GRACE = 5 * MINUTE;

export interface AuditReport {
  payments: number;
  receipts: number;
  breaches: string[];
  /** No breach, but each waits for the operator. */
  held: Payment[];
}

interface Audit extends Books, AuditReport {
  refunded: Set<string>;
  balances: Record<'payments' | 'receipts' | 'pledges' | 'totals', Balance>;
}

async function checkPayments(audit: Audit, now: number): Promise<void> {
  for await (const payment of audit.rowsOf(payments)) {
    const { id, status, settlement, amountPaise, takenPaise } = payment;
    audit.payments++;
    if (status === 'held') audit.held.push(payment);
    if (status === 'refunded') audit.refunded.add(id);
    if (status !== 'paid') continue;
    if (takenPaise !== amountPaise || sumPaise(payment.lines) !== amountPaise) {
      audit.breaches.push(`payments/${id} records another amount than was taken.`);
    }
    if (settlement === 'setAside') {
      audit.breaches.push(`payments/${id} was set aside without receipts.`);
    } else if (settlement !== 'due' || payment.datedAt < now - SETTLING_GRACE) {
      audit.balances.payments.add(`payments/${id}`, 'stated', amountPaise);
    }
  }
}

const trustSubject = (id: string, categoryId: string) => `trustTotals/${id} for ${categoryId}`;
const donorSubject = (userId: string, year: string, placeId: string) =>
  `givingSummaries/${userId} for ${placeId} in ${year}`;

async function checkReceipts(audit: Audit): Promise<void> {
  const { breaches, balances } = audit;
  const numbering = new Numbering(audit);
  for await (const receipt of audit.rowsOf(receipts)) {
    const { id, paymentId, userId, placeId, categoryId, financialYear, amountPaise } = receipt;
    audit.receipts++;
    numbering.note(receipt);
    if (receipt.seal !== sealOf(receipt)) breaches.push(`receipts/${id} changed after its issue.`);
    if (id !== receiptIdOf(paymentId, categoryId)) {
      breaches.push(`receipts/${id} is not the one receipt of its payment and category.`);
    }
    if (receipt.status === 'void') {
      if (!audit.refunded.has(paymentId)) breaches.push(`receipts/${id} is void without a refund.`);
      continue;
    }
    balances.payments.add(`payments/${paymentId}`, 'found', amountPaise);
    balances.receipts.add(`receipts/${id}`, 'stated', amountPaise);
    for (const period of [financialYear, indiaDateOf(receipt.paidAt)]) {
      balances.totals.add(
        trustSubject(trustTotalId(placeId, period), categoryId),
        'found',
        amountPaise,
      );
    }
    if (userId)
      balances.totals.add(donorSubject(userId, financialYear, placeId), 'found', amountPaise);
  }
  await numbering.compareWithCounters();
}

async function checkPledgesAndDonations({ rowsOf, breaches, balances }: Audit): Promise<void> {
  for await (const pledge of rowsOf(pledges)) {
    const { id, paidPaise, status } = pledge;
    balances.pledges.add(`pledges/${id}`, 'stated', paidPaise);
    if (paidPaise > pledge.amountPaise) breaches.push(`pledges/${id} is overpaid.`);
    if (status !== pledgeStatusOf(pledge) || (status === 'cancelled' && paidPaise > 0)) {
      breaches.push(`pledges/${id} cannot be ${status} with what is paid on it.`);
    }
  }
  for await (const { status, pledgeId, receiptId, amountPaise } of rowsOf(pledgeAllocations)) {
    if (status !== 'settled') continue;
    balances.pledges.add(`pledges/${pledgeId}`, 'found', amountPaise);
    balances.receipts.add(`receipts/${receiptId}`, 'found', amountPaise);
  }
  for await (const { id, status, amountPaise } of rowsOf(donations)) {
    if (status === 'settled') balances.receipts.add(`receipts/${id}`, 'found', amountPaise);
  }
}

async function checkTotals({ rowsOf, balances }: Audit): Promise<void> {
  for await (const { id, categories } of rowsOf(trustTotals)) {
    for (const [categoryId, { paise }] of Object.entries(categories)) {
      balances.totals.add(trustSubject(id, categoryId), 'stated', paise);
    }
  }
  for await (const { id, years } of rowsOf(givingSummaries)) {
    for (const [year, trusts] of Object.entries(years)) {
      for (const [placeId, { paise }] of Object.entries(trusts)) {
        balances.totals.add(donorSubject(id, year, placeId), 'stated', paise);
      }
    }
  }
}

/** Checks the ledger's invariants, and that the totals which screens show agree with the receipts. */
export async function auditLedger({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>): Promise<AuditReport> {
  const balances = {
    payments: new Balance(),
    receipts: new Balance(),
    pledges: new Balance(),
    totals: new Balance(),
  };
  const books = await openBooks(db);
  const audit: Audit = {
    ...books,
    balances,
    payments: 0,
    receipts: 0,
    held: [],
    refunded: new Set(),
  };
  await checkPayments(audit, clock.now());
  await Promise.all([checkReceipts(audit), checkPledgesAndDonations(audit), checkTotals(audit)]);
  return {
    payments: audit.payments,
    receipts: audit.receipts,
    held: audit.held,
    breaches: [
      ...audit.breaches,
      ...balances.payments.differences('receipts'),
      ...balances.receipts.differences('donation and pledge shares'),
      ...balances.pledges.differences('settled shares'),
      ...balances.totals.differences('receipts'),
    ],
  };
}
