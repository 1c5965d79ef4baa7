import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

/** Counts retired categories too, so that one page holds all of a trust's. */
export const MAX_CATEGORIES = 100;

export const donationCategorySchema = z.object({
  id: idSchema,
  placeId: idSchema,
  name: z.string(),
  active: z.boolean(),
});
export type DonationCategory = z.infer<typeof donationCategorySchema>;
export const donationCategories = defineCollection('donationCategories', donationCategorySchema);
