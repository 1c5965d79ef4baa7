import { z } from 'zod';

import { typedPaiseSchema } from '@domain/money/amount';
import type { DonationCategory } from '@domain/places/donationCategory';
import { devoteeNameSchema, pledgedPaiseSchema } from '@domain/pledges/fields';

export const pledgeFormSchema = z.object({
  categoryId: z.string().min(1, 'pledges:error.categoryMissing'),
  devoteeName: devoteeNameSchema,
  amountPaise: typedPaiseSchema.pipe(pledgedPaiseSchema),
});

/** A category is chosen beforehand only where there is no other. */
export const blankPledge = ([first, second]: readonly DonationCategory[]) => ({
  categoryId: first && !second ? first.id : '',
  devoteeName: '',
  amountPaise: '',
});
