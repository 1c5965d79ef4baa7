import { payments } from '@domain/payments/payment';
import { issuedReceiptIdsOf } from '@domain/receipts/receipt';

import type { Context } from '../../core/context';
import { docRef, getRow, updateRow } from '../../core/documents';
import { notify } from '../../core/notify';
import { pushWordsFor } from './pushWords';
import { storeReceiptPdf } from './receiptFiles';
import { paymentNotices } from './records';

/** Few, since each holds a PDF in memory. */
export const NOTICES_AT_ONCE = 8;

/** Sends the push and stores the PDFs. It is retried on failure, and the receipts never wait for it. */
export async function serveNotice(context: Context, { id }: { id: string }): Promise<void> {
  const { db } = context;
  const notice = await getRow(db, paymentNotices, id);
  const payment = notice && (await getRow(db, payments, notice.paymentId));
  if (!notice || !payment) return;

  const receiptIds = issuedReceiptIdsOf(payment);
  // "Failed" must not reach someone whose second attempt has gone through meanwhile.
  if (!notice.pushed && notice.status === payment.status) {
    const link = receiptIds.length === 1 ? `receipt/${receiptIds[0]}` : `payment/${payment.id}`;
    await notify(context, payment.userId, 'payments', pushWordsFor(payment, notice.status), link);
    await updateRow(db, paymentNotices, id, { pushed: true });
  }
  for (const receiptId of receiptIds) await storeReceiptPdf(context, receiptId);
  await docRef(db, paymentNotices, id).delete();
}
