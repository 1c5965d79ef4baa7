import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { paiseSchema } from '../money/amount';

/** The part of a receipt that went to no pledge. Written at settlement, under the receipt's id. */
const donationSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  userId: idSchema.nullable(),
  placeId: idSchema,
  categoryId: idSchema,
  amountPaise: paiseSchema,
  remark: z.string().nullable(),
  pan: z.string().nullable(),
  status: z.enum(['settled', 'reversed']),
});
export const donations = defineCollection('donations', donationSchema);
