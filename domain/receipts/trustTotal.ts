import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { financialYearSchema } from '../money/financialYear';
import { sumTallies, type Tally, tallySchema, tallyUnder } from '../money/tally';

/** A trust's receipts, less void ones, in one financial year or on one day. */
const trustTotalSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  financialYear: financialYearSchema,
  /** The date in India, or `null` for the whole year. */
  date: z.string().nullable(),
  /** By category id. */
  categories: z.record(z.string(), tallySchema),
});
export type TrustTotal = z.infer<typeof trustTotalSchema>;
export const trustTotals = defineCollection('trustTotals', trustTotalSchema);

export const trustTotalId = (placeId: string, yearOrDate: string): string =>
  `${placeId}_${yearOrDate}`;

export const receivedIn = (totals: readonly TrustTotal[], categoryId: string | null): Tally =>
  sumTallies(totals.map((total) => tallyUnder(total.categories, categoryId)));
