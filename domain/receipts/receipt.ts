import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { languageSchema } from '../core/languages';
import { instantSchema } from '../core/time';
import { paiseSchema } from '../money/amount';
import { financialYearSchema } from '../money/financialYear';
import { type Payment, paymentModeSchema } from '../payments/payment';

/** Everything that is printed, frozen at settlement. The trust's admins read it too. */
export const receiptSchema = z.object({
  id: idSchema,
  number: z.string(),
  financialYear: financialYearSchema,
  sequence: z.int(),
  paymentId: idSchema,
  /** `null` once the account is deleted, as are the name, the PAN and the remark. */
  userId: idSchema.nullable(),

  placeId: idSchema,
  placeName: z.string(),
  placeAddress: z.string(),
  is80G: z.boolean(),
  reg80GText: z.string().nullable(),
  categoryId: idSchema,
  categoryName: z.string(),

  amountPaise: paiseSchema,
  /** Of a pledge payment: what the pledges took, what they still lack, and what was given beyond. */
  pledge: z
    .object({ paidPaise: paiseSchema, outstandingPaise: paiseSchema, excessPaise: paiseSchema })
    .nullable(),
  mode: paymentModeSchema,
  bankReference: z.string().nullable(),

  donorName: z.string().nullable(),
  panMasked: z.string().nullable(),
  remark: z.string().nullable(),
  /** Finds it by the donor's name, or by the name on a pledge that it paid. */
  nameKeys: z.array(z.string()),
  /** The PDF is in English and in this language. */
  language: languageSchema,

  /** The gateway's time of payment, which is the receipt's date. */
  paidAt: instantSchema,
  issuedAt: instantSchema,
  status: z.enum(['issued', 'void']),
  voidedAt: instantSchema.nullable(),
  /** A digest of what may never change, by which the audit finds an edit. */
  seal: z.string(),
  /** `null` until the PDF is stored. */
  pdfKey: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
export const receipts = defineCollection('receipts', receiptSchema);

export const receiptIdOf = (paymentId: string, categoryId: string): string =>
  `${paymentId}_${categoryId}`;

export const receiptIdsOf = ({ id, lines }: Payment): string[] =>
  lines.map(({ categoryId }) => receiptIdOf(id, categoryId));

/** Empty until settlement. After a refund these are void. */
export const issuedReceiptIdsOf = (payment: Payment): string[] =>
  payment.lines.some(({ receiptNumber }) => receiptNumber) ? receiptIdsOf(payment) : [];

export const receiptNumberOf = (financialYear: string, sequence: number): string =>
  `${financialYear}/${String(sequence).padStart(6, '0')}`;
