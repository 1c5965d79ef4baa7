import { Refusal } from '@domain/core/refusal';
import type { PdfLink } from '@domain/payments/calls';
import { type Receipt, receipts } from '@domain/receipts/receipt';

import { type Caller, requireTrustAdmin, requireUser } from '../../core/caller';
import type { Context } from '../../core/context';
import { getRow } from '../../core/documents';
import { commitGuarded } from './guardedBatch';

export const PDF_TYPE = 'application/pdf';

/** Each state of a receipt has its own key, so that a slow render cannot overwrite a newer one. */
const keyOf = (id: string, isVoid: boolean, isAnonymous: boolean): string =>
  `receipts/${id}${isVoid ? '-void' : ''}${isAnonymous ? '-anonymous' : ''}.pdf`;

const currentKeyOf = ({ id, status, donorName }: Receipt): string =>
  keyOf(id, status === 'void', donorName === null);

export async function removeOutdatedPdfs({ media }: Context, receipt: Receipt): Promise<void> {
  const { id, status, donorName } = receipt;
  const earlier = new Set([
    keyOf(id, false, false),
    keyOf(id, status === 'void', false),
    keyOf(id, false, donorName === null),
  ]);
  earlier.delete(currentKeyOf(receipt));
  await Promise.all([...earlier].map((key) => media.remove(key)));
}

/** Makes sure that the stored PDF shows the receipt as it now is, and gives its key. */
export const storeReceiptPdf = (context: Context, receiptId: string): Promise<string> =>
  commitGuarded(context.db, async (batch) => {
    await batch.load([[receipts, receiptId]]);
    const receipt = batch.existing(receipts, receiptId);
    const pdfKey = currentKeyOf(receipt);
    await removeOutdatedPdfs(context, receipt);
    if (receipt.pdfKey !== pdfKey) {
      const { renderReceipt } = await import('./pdf/receiptPdf');
      await context.media.upload(
        { bytes: await renderReceipt(receipt), contentType: PDF_TYPE },
        pdfKey,
      );
      batch.update(receipts, receiptId, { pdfKey });
    }
    return pdfKey;
  });

export async function receiptPdf(
  context: Context,
  { receiptId }: { receiptId: string },
  caller: Caller,
): Promise<PdfLink> {
  const user = await requireUser(context, caller);
  const receipt = await getRow(context.db, receipts, receiptId);
  if (!receipt) throw new Refusal('not-found', 'giving:error.receiptNotFound');
  if (receipt.userId !== user.id) await requireTrustAdmin(context, caller, receipt.placeId);
  return {
    url: await context.media.urlFor(receipt.pdfKey ?? (await storeReceiptPdf(context, receiptId))),
    fileName: `Receipt-${receipt.number.replace('/', '-')}.pdf`,
  };
}
