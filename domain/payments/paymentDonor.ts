import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

/**
 * A payment's donor in full, under the payment's id. Only its owner reads it, for Donate again,
 * and it must never be kept on the phone. It is removed with the account.
 */
const paymentDonorSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  pan: z.string().nullable(),
  address: z.string().nullable(),
  /** Tells a repeated request from another one that reuses its idempotency key. */
  requestDigest: z.string(),
});
export type PaymentDonor = z.infer<typeof paymentDonorSchema>;
export const paymentDonors = defineCollection('paymentDonors', paymentDonorSchema);
