import {
  FieldPath,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

import type { Collection } from '@domain/core/collections';
import { formatRupees } from '@domain/money/amount';
import { payments } from '@domain/payments/payment';

import type { Identified } from '../../../core/documents';

const PAGE_SIZE = 2000;

/** The ledger as it stood at one instant, so that payments which settle meanwhile raise no alarm. */
export interface Books {
  breaches: string[];
  /** Every well-formed row. A malformed one is a breach. */
  rowsOf<Row extends Identified>(from: Collection<Row>): AsyncGenerator<Row>;
}

export async function openBooks(db: Firestore): Promise<Books> {
  const { readTime } = await db.collection(payments.name).limit(1).get();
  const readThen = (query: Query) =>
    db.runTransaction((transaction) => transaction.get(query), { readOnly: true, readTime });
  const breaches: string[] = [];
  return {
    breaches,
    async *rowsOf(from) {
      const firstPage = db.collection(from.name).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
      for (let page: Query | null = firstPage; page;) {
        const { docs }: QuerySnapshot = await readThen(page);
        for (const snapshot of docs) {
          const parsed = from.schema.safeParse({ ...snapshot.data(), id: snapshot.id });
          if (parsed.success) yield parsed.data;
          else
            breaches.push(
              `${snapshot.ref.path} has a bad ${parsed.error.issues[0]?.path.join('.')}.`,
            );
        }
        page = docs.length === PAGE_SIZE ? firstPage.startAfter(docs.at(-1)) : null;
      }
    },
  };
}

/** Two sums for each subject, which must agree. */
export class Balance {
  private readonly sums = new Map<string, { stated: number; found: number }>();

  add(subject: string, side: 'stated' | 'found', paise: number): void {
    const sums = this.sums.get(subject) ?? { stated: 0, found: 0 };
    sums[side] += paise;
    this.sums.set(subject, sums);
  }

  /** `evidence` names what the found side was summed from. */
  differences(evidence: string): string[] {
    return [...this.sums]
      .filter(([, { stated, found }]) => stated !== found)
      .map(
        ([subject, { stated, found }]) =>
          `${subject} stands at ${formatRupees(stated)}, but its ${evidence} add up to ${formatRupees(found)}.`,
      );
  }
}
