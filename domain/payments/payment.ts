import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { languageSchema } from '../core/languages';
import { instantSchema, MINUTE, SECOND } from '../core/time';
import { paiseSchema } from '../money/amount';
import { financialYearSchema } from '../money/financialYear';

export const PAYMENT_LIFETIME = 30 * MINUTE;
export const RECHECK_EVERY = 10 * SECOND;
export const RECHECK_FOR = 2 * MINUTE;

/** `held`: the gateway took another amount than the order's, and the operator has to decide. */
const paymentStatuses = [
  'created',
  'pending',
  'held',
  'paid',
  'failed',
  'expired',
  'refunded',
] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];
/** Each of these can still become paid. */
export const unfinishedStatuses = ['created', 'pending', 'held', 'failed', 'expired'] as const;

const paymentModes = ['upi', 'card', 'netbanking', 'wallet', 'other'] as const;
export const paymentModeSchema = z.enum(paymentModes);
export type PaymentMode = z.infer<typeof paymentModeSchema>;

/** For papers and exports, which are in English for the tax office. */
export const modeNames: Record<PaymentMode, string> = {
  upi: 'UPI',
  card: 'Card',
  netbanking: 'Net banking',
  wallet: 'Wallet',
  other: 'Other electronic',
};

/** What a payment gives to one category. Each line gets one receipt. */
const paymentLineSchema = z.object({
  categoryId: idSchema,
  categoryName: z.string(),
  amountPaise: paiseSchema,
  receiptNumber: z.string().nullable(),
});
export type PaymentLine = z.infer<typeof paymentLineSchema>;

/** Also the row of My Donations, which phones keep, so it holds no full PAN and no address. */
export const paymentSchema = z.object({
  id: idSchema,
  /** `null` once the account is deleted, as are the name, the PAN and the remark. */
  userId: idSchema.nullable(),
  placeId: idSchema,
  placeName: z.string(),
  kind: z.enum(['donation', 'pledge']),
  amountPaise: paiseSchema,
  lines: z.array(paymentLineSchema),
  /** What the donor meant for each pledge. Empty for a donation. */
  shares: z.array(z.object({ pledgeId: idSchema, categoryId: idSchema, amountPaise: paiseSchema })),
  /** What the pledges could no longer take at settlement, and so became a donation. */
  excessPaise: paiseSchema,
  donorName: z.string().nullable(),
  panMasked: z.string().nullable(),
  remark: z.string().nullable(),
  language: languageSchema,

  status: z.enum(paymentStatuses),
  /** Where a paid payment stands with its receipts. */
  settlement: z.enum(['due', 'done', 'setAside']).nullable(),
  orderId: z.string(),
  checkoutUrl: z.string(),
  /** What the gateway took. It differs from `amountPaise` only for a payment that was held. */
  takenPaise: paiseSchema.nullable(),
  mode: paymentModeSchema.nullable(),
  bankReference: z.string().nullable(),

  createdAt: instantSchema,
  expiresAt: instantSchema,
  paidAt: instantSchema.nullable(),
  /** `paidAt`, or `createdAt` until then. It orders the history and decides `financialYear`. */
  datedAt: instantSchema,
  financialYear: financialYearSchema,
  /** The next try at the same gift. From then on the donor is not asked to pay this one. */
  replacedBy: idSchema.nullable().default(null),
  /** When the sweep next asks the gateway. */
  nextCheckAt: instantSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;
export const payments = defineCollection('payments', paymentSchema);

export const purposeOf = ({ lines }: Payment): string =>
  lines.map(({ categoryName }) => categoryName).join(', ');

/** What the donor is told. `unpaid`: the checkout is open, and nothing has been tried in it. */
export type PaymentOutcome = 'unpaid' | 'processing' | 'paid' | 'failed' | 'expired' | 'refunded';

export function outcomeOf({ status, settlement }: Payment): PaymentOutcome {
  if (status === 'created') return 'unpaid';
  if (status === 'pending' || status === 'held') return 'processing';
  return status === 'paid' && settlement !== 'done' ? 'processing' : status;
}

/** Where checkout returns to. The server builds it, so no caller can send a donor elsewhere. */
export const paymentLinkOf = (paymentId: string): string => `parvadeep://payment/${paymentId}`;
