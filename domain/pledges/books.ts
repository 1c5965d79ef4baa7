import { z } from 'zod';

import { NAME_MAX } from '../account/user';
import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';
import { paiseSchema } from '../money/amount';
import { periodSchema } from './period';
import { dueStatuses, pledgeSchema, pledgeStatuses } from './pledge';

export const BOOK_PAGE_SIZE = 20;
export const EXPORT_ROWS_MAX = 100_000;

/** What narrows a trust's book of pledges or of payments. */
export const bookFilterSchema = z.strictObject({
  placeId: idSchema,
  period: periodSchema.nullable(),
  categoryId: idSchema.nullable(),
  /** The beginning of any word of a devotee's name. */
  name: z.string().max(NAME_MAX, 'common:error.nameTooLong'),
});
export type BookFilter = z.infer<typeof bookFilterSchema>;

export const pledgeViews = ['due', 'fulfilled', 'cancelled', 'all', 'disowned'] as const;
export type PledgeView = (typeof pledgeViews)[number];

export const statusesInView = {
  due: dueStatuses,
  fulfilled: ['fulfilled'],
  cancelled: ['cancelled'],
  all: pledgeStatuses,
} as const;

export const pledgeFilterSchema = bookFilterSchema.extend({ view: z.enum(pledgeViews) });
export type PledgeFilter = z.infer<typeof pledgeFilterSchema>;

/** A pledge as its trust sees it: nothing here depends on whether the number has an account. */
export const trustPledgeSchema = pledgeSchema.pick({
  id: true,
  placeId: true,
  devoteeName: true,
  contactHint: true,
  categoryId: true,
  categoryName: true,
  amountPaise: true,
  paidPaise: true,
  status: true,
  adjustments: true,
  recordedBy: true,
  disowned: true,
  createdAt: true,
});
export type TrustPledge = z.infer<typeof trustPledgeSchema>;

/** Cancelled pledges are counted apart, so that pledged less paid is what is outstanding. */
export const pledgeTotalsSchema = z.object({
  count: z.int(),
  pledgedPaise: paiseSchema,
  paidPaise: paiseSchema,
  cancelledPaise: paiseSchema,
  /** In the whole trust, whatever the filter. */
  disownedCount: z.int(),
});
export type PledgeTotals = z.infer<typeof pledgeTotalsSchema>;

/** An export holds full PANs, so its file is removed once its link has expired. */
export const exportFiles = defineCollection(
  'exportFiles',
  z.object({ id: idSchema, key: z.string(), expiresAt: instantSchema }),
);
