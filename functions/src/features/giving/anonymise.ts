import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import type { QueryShape } from '@domain/core/queryShape';
import { givingSummaries } from '@domain/payments/givingSummary';
import { paymentDonors } from '@domain/payments/paymentDonor';
import {
  allocationsOfUser,
  donationsOfUser,
  donorsOfUser,
  history,
} from '@domain/payments/queries';
import { receiptsOfUser } from '@domain/receipts/queries';
import type { Receipt } from '@domain/receipts/receipt';

import type { Context } from '../../core/context';
import { deleteRows, docRef, type Identified } from '../../core/documents';
import { eachPage } from '../../core/queries';
import { removeOutdatedPdfs } from './receiptFiles';
import { sealOf } from './settlement/seal';
import { removeStatements } from './statements';

const FILES_AT_ONCE = 50;
const nobody = { donorName: null, panMasked: null, remark: null };

async function changeEach<Row extends Identified>(
  db: Firestore,
  ofUser: QueryShape<Row>,
  userId: string,
  changeOf: (row: Row) => DocumentData,
  beforehand?: (page: Row[]) => Promise<void>,
): Promise<void> {
  for await (const page of eachPage(db, ofUser, [userId])) {
    await beforehand?.(page);
    const batch = db.batch();
    for (const row of page) batch.update(docRef(db, ofUser.from, row.id), changeOf(row));
    await batch.commit();
  }
}

function withoutDonor(receipt: Receipt): Partial<Receipt> {
  // Sealing anew must not hide an earlier edit from the audit.
  const isIntact = receipt.seal === sealOf(receipt);
  const seal = isIntact ? sealOf({ ...receipt, ...nobody }) : 'broken';
  return { ...nobody, nameKeys: [], pdfKey: null, seal };
}

async function removeNamedPdfs(context: Context, page: Receipt[]): Promise<void> {
  for (let from = 0; from < page.length; from += FILES_AT_ONCE) {
    const some = page.slice(from, from + FILES_AT_ONCE);
    await Promise.all(some.map((receipt) => removeOutdatedPdfs(context, receipt)));
  }
}

/**
 * Takes a person out of the ledger, and leaves every amount and number. A document loses its user id
 * last, so a second run finds whatever a failed one left.
 */
export async function anonymiseGiving(context: Context, userId: string): Promise<void> {
  const { db } = context;
  // Settlement copies from donors and payments, so once these are clean nothing new can appear.
  for await (const page of eachPage(db, donorsOfUser, [userId])) {
    await deleteRows(
      db,
      paymentDonors,
      page.map(({ id }) => id),
    );
  }
  await changeEach(db, history, userId, () => ({ ...nobody, userId: null }));

  await changeEach(db, donationsOfUser, userId, () => ({ pan: null, remark: null, userId: null }));
  await changeEach(db, allocationsOfUser, userId, () => ({ userId: null }));

  await changeEach(db, receiptsOfUser, userId, withoutDonor);
  await changeEach(
    db,
    receiptsOfUser,
    userId,
    () => ({ userId: null }),
    (page) => removeNamedPdfs(context, page),
  );

  await removeStatements(context, userId);
  await docRef(db, givingSummaries, userId).delete();
}
