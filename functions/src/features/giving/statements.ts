import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '@domain/core/refusal';
import { maskPan } from '@domain/money/pan';
import { sumPaise } from '@domain/money/tally';
import type { PdfLink, StatementSummary } from '@domain/payments/calls';
import { paymentDonors } from '@domain/payments/paymentDonor';
import { receiptsOfUserInYear } from '@domain/receipts/queries';
import { type Statement, statementsOf } from '@domain/receipts/statement';

import { type Caller, liveUser, requireUser } from '../../core/caller';
import type { Context } from '../../core/context';
import { docRef, getRow, getRows } from '../../core/documents';
import { eachPage } from '../../core/queries';
import { notAllowed } from '../../core/refusals';
import { PDF_TYPE } from './receiptFiles';
import { statementFiles } from './records';

async function statementsInYear(
  { db }: Context,
  userId: string,
  year: string,
): Promise<Statement[]> {
  const gifts: Parameters<typeof statementsOf>[0] = [];
  for await (const page of eachPage(db, receiptsOfUserInYear, [userId, year])) {
    const paymentIds = new Set(page.map(({ paymentId }) => paymentId));
    const found = await getRows(db, paymentDonors, [...paymentIds]);
    const donors = new Map(found.map((donor) => [donor.id, donor]));
    for (const receipt of page) {
      const unknown = { name: receipt.donorName ?? '', pan: null, address: null };
      gifts.push({ receipt, donor: donors.get(receipt.paymentId) ?? unknown });
    }
  }
  return statementsOf(gifts);
}

export async function listStatements(
  context: Context,
  { financialYear }: { financialYear: string },
  caller: Caller,
): Promise<{ statements: StatementSummary[] }> {
  const user = await requireUser(context, caller);
  const statements = await statementsInYear(context, user.id, financialYear);
  return {
    statements: statements.map(({ donorKey, donor, receipts }) => ({
      donorKey,
      donorName: donor.name,
      panMasked: donor.pan && maskPan(donor.pan),
      totalPaise: sumPaise(receipts),
      total80GPaise: sumPaise(receipts.filter(({ is80G }) => is80G)),
      receiptCount: receipts.length,
    })),
  };
}

export async function removeStatements({ db, media }: Context, userId: string): Promise<void> {
  const stored = await getRow(db, statementFiles, userId);
  await Promise.all((stored?.keys ?? []).map((key) => media.remove(key)));
  await docRef(db, statementFiles, userId).delete();
}

export async function statementPdf(
  context: Context,
  { financialYear, donorKey }: { financialYear: string; donorKey: string },
  caller: Caller,
): Promise<PdfLink> {
  const { db, media } = context;
  const user = await requireUser(context, caller);
  const statement = (await statementsInYear(context, user.id, financialYear)).find(({ receipts }) =>
    receipts.some(({ paymentId }) => paymentId === donorKey),
  );
  if (!statement) throw new Refusal('not-found', 'giving:error.statementEmpty');

  const { renderStatement } = await import('./pdf/statementPdf');
  const bytes = await renderStatement(statement, financialYear, user.language);
  const key = `statements/${donorKey}.pdf`;
  await docRef(db, statementFiles, user.id).set(
    { keys: FieldValue.arrayUnion(key) },
    { merge: true },
  );
  await media.upload({ bytes, contentType: PDF_TYPE }, key);

  // The account may have been deleted while this was rendered.
  if (!(await liveUser(context, user.id))) {
    await Promise.all([media.remove(key), removeStatements(context, user.id)]);
    throw notAllowed();
  }
  return { url: await media.urlFor(key), fileName: `Statement-${financialYear}.pdf` };
}
