import { z } from 'zod';

import { typedPaiseSchema } from '@domain/money/amount';
import type { DonationCategory } from '@domain/places/donationCategory';
import { devoteeNameSchema, pledgedPaiseSchema } from '@domain/pledges/fields';

import { onlyCategoryId } from '@/components/common/CategoryField';

export const pledgeFormSchema = z.object({
  categoryId: z.string().min(1, 'pledges:error.categoryMissing'),
  devoteeName: devoteeNameSchema,
  amountPaise: typedPaiseSchema.pipe(pledgedPaiseSchema),
});

export const blankPledge = (categories: readonly DonationCategory[]) => ({
  categoryId: onlyCategoryId(categories),
  devoteeName: '',
  amountPaise: '',
});
