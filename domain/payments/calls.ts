import { z } from 'zod';

import { defineCalls } from '../core/calls';
import { idSchema } from '../core/collections';
import { paiseSchema, payableSchema } from '../money/amount';
import { donorSchema } from '../money/donor';
import { financialYearSchema } from '../money/financialYear';
import { remarkSchema } from '../money/remark';
import { receiptSchema } from '../receipts/receipt';
import { paymentSchema } from './payment';

export const PLEDGES_PER_PAYMENT_MAX = 100;

const startSchema = z.strictObject({
  /** Made by the form, and renewed by each edit and by "Try again". */
  idempotencyKey: idSchema,
  placeId: idSchema,
  amountPaise: payableSchema,
  donor: donorSchema,
  remark: remarkSchema,
  /** The payment that "Try again" replaces. The server verifies it before it makes an order. */
  retryOf: idSchema.nullable().default(null),
  /** The donor was told that the same gift is pending, and wants to give it again. */
  evenIfPending: z.boolean().default(false),
});

const startDonationSchema = startSchema.extend({ categoryId: idSchema });
export type StartDonation = z.infer<typeof startDonationSchema>;

const startPledgePaymentSchema = startSchema.extend({
  /** A pledge that gets nothing is left out. */
  shares: z
    .array(z.strictObject({ pledgeId: idSchema, amountPaise: payableSchema }))
    .min(1)
    .max(PLEDGES_PER_PAYMENT_MAX, 'giving:error.tooManyPledges'),
});
export type StartPledgePayment = z.infer<typeof startPledgePaymentSchema>;

const startedSchema = z.object({
  /**
   * `checkout`: open `payment.checkoutUrl`. `result`: money is already taken or on its way for this
   * request, so show `payment`. `confirm`: nothing was made, as `payment` is the same gift, pending.
   */
  next: z.enum(['checkout', 'result', 'confirm']),
  payment: paymentSchema,
});
export type Started = z.infer<typeof startedSchema>;

const checkedSchema = z.object({ payment: paymentSchema, receipts: z.array(receiptSchema) });
export type Checked = z.infer<typeof checkedSchema>;

/** The link expires, so ask for it at the tap and keep it nowhere. */
export const fileLinkSchema = z.object({ url: z.string(), fileName: z.string() });
export type PdfLink = z.infer<typeof fileLinkSchema>;

const statementSummarySchema = z.object({
  /** Stands for the donor within that year, without showing their PAN. */
  donorKey: idSchema,
  donorName: z.string(),
  panMasked: z.string().nullable(),
  totalPaise: paiseSchema,
  total80GPaise: paiseSchema,
  receiptCount: z.int(),
});
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const givingCalls = defineCalls('giving', {
  startDonation: { input: startDonationSchema, output: startedSchema },
  startPledgePayment: { input: startPledgePaymentSchema, output: startedSchema },
  recheck: { input: z.strictObject({ paymentId: idSchema }), output: checkedSchema },
  receiptPdf: { input: z.strictObject({ receiptId: idSchema }), output: fileLinkSchema },
  statements: {
    input: z.strictObject({ financialYear: financialYearSchema }),
    output: z.object({ statements: z.array(statementSummarySchema) }),
  },
  statementPdf: {
    input: z.strictObject({ financialYear: financialYearSchema, donorKey: idSchema }),
    output: fileLinkSchema,
  },
});
