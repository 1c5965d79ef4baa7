import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';
import { paiseSchema } from '../money/amount';
import type { DonationCategory } from '../places/donationCategory';
import type { Place } from '../places/place';
import { nameKeysOf } from '../receipts/nameKeys';

export const pledgeStatuses = ['open', 'partly_paid', 'fulfilled', 'cancelled'] as const;
export type PledgeStatus = (typeof pledgeStatuses)[number];

export const dueStatuses = ['open', 'partly_paid'] as const;
export const closedStatuses = ['fulfilled', 'cancelled'] as const;

const adjustmentSchema = z.object({
  fromPaise: paiseSchema,
  toPaise: paiseSchema,
  /** `null` once anonymised. */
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
  recordedBy: z.enum(['trust', 'devotee']),
  /** The user code, or the end of the number, that the treasurer typed. */
  contactHint: z.string().nullable(),
  /** Its latest delivery. An earlier one, to a number since corrected, can no longer claim it. */
  deliveryId: idSchema.nullable(),
  /** Someone marked it "not mine", and the trust has yet to correct or cancel it. */
  disowned: z.boolean(),
  /** Tells a repeated request from another one that reuses its idempotency key. */
  requestDigest: z.string().nullable(),
  createdBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Pledge = z.infer<typeof pledgeSchema>;
export const pledges = defineCollection('pledges', pledgeSchema);

type Particulars = Pick<Pledge, 'id' | 'amountPaise' | 'createdAt'> & {
  devoteeName: string;
} & Partial<Pledge>;

export const newPledge = (
  place: Pick<Place, 'id' | 'name'>,
  category: Pick<DonationCategory, 'id' | 'name'>,
  particulars: Particulars,
): Pledge => ({
  placeId: place.id,
  placeName: place.name,
  categoryId: category.id,
  categoryName: category.name,
  userId: null,
  nameKeys: nameKeysOf(particulars.devoteeName),
  paidPaise: 0,
  status: 'open',
  adjustments: [],
  recordedBy: 'trust',
  contactHint: null,
  deliveryId: null,
  disowned: false,
  requestDigest: null,
  createdBy: null,
  ...particulars,
});

type Standing = Pick<Pledge, 'amountPaise' | 'paidPaise' | 'status'>;

export function pledgeStatusOf({ amountPaise, paidPaise, status }: Standing): PledgeStatus {
  if (status === 'cancelled') return 'cancelled';
  if (paidPaise >= amountPaise) return 'fulfilled';
  return paidPaise > 0 ? 'partly_paid' : 'open';
}

export const outstandingOf = ({ amountPaise, paidPaise, status }: Standing): number =>
  status === 'cancelled' ? 0 : amountPaise - paidPaise;

/** Only then can it be cancelled, withdrawn, disowned or given another number. */
export const isUnpaid = ({ status }: Standing): boolean => status === 'open';

export const originalPaiseOf = (pledge: Pick<Pledge, 'amountPaise' | 'adjustments'>): number =>
  pledge.adjustments[0]?.fromPaise ?? pledge.amountPaise;

const isAnonymised = ({ devoteeName }: Pledge): boolean => devoteeName === null;

/** The fields that end a pledge at what has been paid on it. */
export const closingAt = (paidPaise: number): Partial<Pledge> =>
  paidPaise > 0 ? { amountPaise: paidPaise, status: 'fulfilled' } : { status: 'cancelled' };

/** The fields that change when settlement adds a share, or a refund takes one back (negative). */
export function pledgeChangeAfter(pledge: Pledge, sharePaise: number): Partial<Pledge> {
  const paidPaise = pledge.paidPaise + sharePaise;
  // A refund must not reopen the pledge of a deleted account, which nobody could pay.
  if (isAnonymised(pledge)) return { paidPaise, ...closingAt(paidPaise) };
  return { paidPaise, status: pledgeStatusOf({ ...pledge, paidPaise }) };
}

/** What one pledge took of one payment. Written at settlement, and only if it took something. */
const pledgeAllocationSchema = z.object({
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
