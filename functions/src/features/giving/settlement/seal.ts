import { createHash } from 'node:crypto';

import type { Receipt } from '@domain/receipts/receipt';

// Stored seals depend on this list and its order.
const sealedFields = [
  'id',
  'number',
  'paymentId',
  'placeId',
  'placeName',
  'placeAddress',
  'is80G',
  'reg80GText',
  'categoryId',
  'categoryName',
  'amountPaise',
  'mode',
  'bankReference',
  'donorName',
  'panMasked',
  'remark',
  'paidAt',
  'issuedAt',
] as const;

export function sealOf(receipt: Omit<Receipt, 'seal'>): string {
  const { paidPaise, outstandingPaise, excessPaise } = receipt.pledge ?? {};
  const values = sealedFields.map((field) => receipt[field]);
  return createHash('sha256')
    .update(JSON.stringify([values, paidPaise, outstandingPaise, excessPaise]))
    .digest('base64url');
}
