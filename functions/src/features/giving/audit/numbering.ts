import { financialYearOf } from '@domain/money/financialYear';
import { type Receipt, receiptNumberOf } from '@domain/receipts/receipt';

import { counterIdOf, receiptCounters } from '../records';
import type { Books } from './books';

/** Each trust's numbers in a year must run from 1 to its counter, with no gap and no repeat. */
export class Numbering {
  private readonly used = new Map<string, Set<number>>();

  constructor(private readonly books: Books) {}

  note(receipt: Receipt): void {
    const { id, number, sequence, financialYear, paidAt } = receipt;
    const used = this.used.get(counterIdOf(receipt)) ?? new Set();
    if (used.has(sequence))
      this.books.breaches.push(`receipts/${id} repeats the number ${number}.`);
    if (
      financialYear !== financialYearOf(paidAt) ||
      number !== receiptNumberOf(financialYear, sequence)
    ) {
      this.books.breaches.push(`receipts/${id} is wrongly numbered ${number}.`);
    }
    this.used.set(counterIdOf(receipt), used.add(sequence));
  }

  async compareWithCounters(): Promise<void> {
    const lasts = new Map<string, number>();
    for await (const { id, last } of this.books.rowsOf(receiptCounters)) lasts.set(id, last);
    for (const id of new Set([...lasts.keys(), ...this.used.keys()])) {
      const used = this.used.get(id) ?? new Set();
      const last = lasts.get(id) ?? 0;
      let firstUnused = 1;
      while (used.has(firstUnused)) firstUnused++;
      if (firstUnused <= Math.max(last, used.size)) {
        this.books.breaches.push(`receiptCounters/${id} has a gap at number ${firstUnused}.`);
      } else if (last < used.size) {
        this.books.breaches.push(`receiptCounters/${id} is at ${last}, behind its receipts.`);
      }
    }
  }
}
