import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { paymentDonors, type PaymentDonor } from '@domain/payments/paymentDonor';
import { trustPledgeSchema, type BookFilter, type PledgeFilter } from '@domain/pledges/books';
import { pledgeSearch, receiptSearch, type Search } from '@domain/pledges/bookSearch';
import { receiptSchema } from '@domain/receipts/receipt';

import { getRows, type Identified } from '../../../core/documents';
import { buildQuery } from '../../../core/queries';

const PAGE_SIZE = 500;

const exportedReceiptSchema = receiptSchema.pick({
  number: true,
  paymentId: true,
  paidAt: true,
  donorName: true,
  categoryName: true,
  amountPaise: true,
  pledge: true,
  mode: true,
  bankReference: true,
  is80G: true,
  status: true,
  remark: true,
});
export type ExportedReceipt = z.infer<typeof exportedReceiptSchema> & { donor?: PaymentDonor };

/**
 * One streamed query, so that the file is of one instant. It reads only the schema's fields: the
 * keys for a search by name are most of a document.
 */
async function* pagesOf<Schema extends z.ZodObject>(
  db: Firestore,
  search: Search<Identified>,
  schema: Schema,
) {
  const query = buildQuery(db, ...search).select(...Object.keys(schema.shape));
  let page: z.infer<Schema>[] = [];
  for await (const each of query.stream() as AsyncIterable<QueryDocumentSnapshot>) {
    page.push(schema.parse({ ...each.data(), id: each.id }));
    if (page.length < PAGE_SIZE) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}

export const pledgePages = (db: Firestore, filter: PledgeFilter) =>
  pagesOf(db, pledgeSearch(filter), trustPledgeSchema);

export async function* receiptPages(
  db: Firestore,
  filter: BookFilter,
): AsyncGenerator<ExportedReceipt[]> {
  for await (const page of pagesOf(db, receiptSearch(filter), exportedReceiptSchema)) {
    const paymentIds = new Set(page.filter(({ is80G }) => is80G).map(({ paymentId }) => paymentId));
    const found = await getRows(db, paymentDonors, [...paymentIds]);
    const donors = new Map(found.map((donor) => [donor.id, donor]));
    yield page.map((receipt) => ({ ...receipt, donor: donors.get(receipt.paymentId) }));
  }
}
