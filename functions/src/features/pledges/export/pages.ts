import type { Firestore } from 'firebase-admin/firestore';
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

/** Reads only the schema's fields: the keys for a search by name are most of a document. */
async function* pagesOf<Schema extends z.ZodObject>(
  db: Firestore,
  search: Search<Identified>,
  schema: Schema,
) {
  const query = buildQuery(db, ...search)
    .select(...Object.keys(schema.shape))
    .limit(PAGE_SIZE);
  let { docs } = await query.get();
  while (docs.length > 0) {
    yield docs.map((each) => schema.parse({ ...each.data(), id: each.id }));
    docs = docs.length < PAGE_SIZE ? [] : (await query.startAfter(docs.at(-1)).get()).docs;
  }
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
