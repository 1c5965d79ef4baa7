import { z } from 'zod';

import { defineCollection, idSchema } from '@domain/core/collections';

import { newId } from '../../core/documents';
import type { GuardedBatch } from './guardedBatch';

/** The last receipt number of one trust in one financial year. */
export const receiptCounters = defineCollection(
  'receiptCounters',
  z.object({ id: idSchema, last: z.int().positive() }),
);

export const counterIdOf = (at: { placeId: string; financialYear: string }): string =>
  `${at.placeId}_${at.financialYear}`;

const paymentNoticeSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  status: z.enum(['paid', 'failed', 'expired', 'refunded']),
  pushed: z.boolean(),
});
export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;

/** The push and PDFs still owed for a change. It is committed with the change, so none is lost. */
export const paymentNotices = defineCollection('paymentNotices', paymentNoticeSchema);

export function leaveNotice(
  batch: GuardedBatch,
  paymentId: string,
  status: PaymentNotice['status'],
): void {
  batch.put(paymentNotices, { id: newId(), paymentId, status, pushed: false });
}

/** The keys of a user's stored statements, since a MediaStore cannot be listed. */
export const statementFiles = defineCollection(
  'statementFiles',
  z.object({ id: idSchema, keys: z.array(z.string()) }),
);
