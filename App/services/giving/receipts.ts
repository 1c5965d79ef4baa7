import { Refusal } from '@domain/core/refusal';
import { givingCalls, type PdfLink, type StatementSummary } from '@domain/payments/calls';
import { receipts, type Receipt } from '@domain/receipts/receipt';

import { callServer } from '../firebase/calls';
import { readDocument } from '../firebase/documents';
import { device } from '../outside';

export async function readReceipt(receiptId: string): Promise<Receipt> {
  const receipt = await readDocument(receipts, receiptId);
  if (!receipt) throw new Refusal('not-found', 'giving:error.receiptNotFound');
  return receipt;
}

export const readStatements = async (financialYear: string): Promise<StatementSummary[]> =>
  (await callServer(givingCalls, 'statements', { financialYear })).statements;

/** A receipt, or one donor's statement. */
export type Paper = { receiptId: string } | { financialYear: string; donorKey: string };

const linkTo = (paper: Paper): Promise<PdfLink> =>
  'receiptId' in paper
    ? callServer(givingCalls, 'receiptPdf', paper)
    : callServer(givingCalls, 'statementPdf', paper);

export async function sharePaper(paper: Paper): Promise<void> {
  const { url, fileName } = await linkTo(paper);
  await device().documents.share({ name: fileName, mimeType: 'application/pdf', content: { url } });
}

export async function printPaper(paper: Paper): Promise<void> {
  await device().documents.printPdf((await linkTo(paper)).url);
}
