import { z } from 'zod';

import { donorSchema } from '@domain/money/donor';
import { remarkSchema } from '@domain/money/remark';

import type { EarlierGift } from '@/services/giving/payments';

/** The part of a payment's form that `DonorFields` fills. */
export const donorFormSchema = z.object({
  donor: donorSchema,
  remark: remarkSchema,
  remember: z.boolean(),
});
export type DonorForm = z.input<typeof donorFormSchema>;

export const donorFormValues = (earlier?: EarlierGift | null): DonorForm => ({
  donor: {
    name: earlier?.donor.name ?? '',
    pan: earlier?.donor.pan ?? '',
    address: earlier?.donor.address ?? '',
  },
  remark: earlier?.payment.remark ?? '',
  remember: false,
});
