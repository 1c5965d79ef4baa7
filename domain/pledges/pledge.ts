import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';
import { paiseSchema } from '../money/amount';

export const pledgeStatuses = ['open', 'partly_paid', 'fulfilled', 'cancelled'] as const;
export type PledgeStatus = (typeof pledgeStatuses)[number];

const adjustmentSchema = z.object({
  fromPaise: paiseSchema,
  toPaise: paiseSchema,
  reason: z.string().nullable(),
  at: instantSchema,
});

export const pledgeSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  placeName: z.string(),
  /** `null` while no account owns it. */
  userId: idSchema.nullable(),
  /** The name that the treasurer typed or the devotee gave. `null` once anonymised. */
  devoteeName: z.string().nullable(),
  nameKeys: z.array(z.string()),
  categoryId: idSchema,
  categoryName: z.string(),
  amountPaise: paiseSchema,
  paidPaise: paiseSchema,
  status: z.enum(pledgeStatuses),
  adjustments: z.array(adjustmentSchema),
  createdBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Pledge = z.infer<typeof pledgeSchema>;
export const pledges = defineCollection('pledges', pledgeSchema);

type Standing = Pick<Pledge, 'amountPaise' | 'paidPaise' | 'status'>;

export function pledgeStatusOf({ amountPaise, paidPaise, status }: Standing): PledgeStatus {
  if (status === 'cancelled') return 'cancelled';
  if (paidPaise >= amountPaise) return 'fulfilled';
  return paidPaise > 0 ? 'partly_paid' : 'open';
}

export const outstandingOf = ({ amountPaise, paidPaise, status }: Standing): number =>
  status === 'cancelled' ? 0 : amountPaise - paidPaise;

/** The fields that change when settlement adds a share, or a refund takes one back (negative). */
export function pledgeChangeAfter(pledge: Pledge, sharePaise: number): Partial<Pledge> {
  const paidPaise = pledge.paidPaise + sharePaise;
  return { paidPaise, status: pledgeStatusOf({ ...pledge, paidPaise }) };
}

/** What one pledge took of one payment. Written at settlement, and only if it took something. */
export const pledgeAllocationSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  pledgeId: idSchema,
  placeId: idSchema,
  userId: idSchema.nullable(),
  amountPaise: paiseSchema,
  status: z.enum(['settled', 'reversed']),
  receiptId: idSchema,
  receiptNumber: z.string(),
  paidAt: instantSchema,
});
export type PledgeAllocation = z.infer<typeof pledgeAllocationSchema>;
export const pledgeAllocations = defineCollection('pledgeAllocations', pledgeAllocationSchema);

export const allocationIdOf = (paymentId: string, pledgeId: string): string =>
  `${paymentId}_${pledgeId}`;
