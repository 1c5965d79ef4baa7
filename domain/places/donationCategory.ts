import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

export const donationCategorySchema = z.object({
  id: idSchema,
  placeId: idSchema,
  name: z.string(),
  active: z.boolean(),
});
export type DonationCategory = z.infer<typeof donationCategorySchema>;
export const donationCategories = defineCollection('donationCategories', donationCategorySchema);
