import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { type Tally, tallySchema, tallyUnder } from '../money/tally';

/** All that a user has given, under their id. It is absent until their first receipt. */
export const givingSummarySchema = z.object({
  id: idSchema,
  /** Receipted payments less refunds, by financial year and then by place id. */
  years: z.record(z.string(), z.record(z.string(), tallySchema)),
  placeNames: z.record(z.string(), z.string()),
});
export type GivingSummary = z.infer<typeof givingSummarySchema>;
export const givingSummaries = defineCollection('givingSummaries', givingSummarySchema);

/** Newest first. */
export const yearsOfGiving = (summary: GivingSummary): string[] =>
  Object.keys(summary.years).sort().reverse();

export const givenInYear = (
  summary: GivingSummary,
  financialYear: string,
  placeId: string | null = null,
): Tally => tallyUnder(summary.years[financialYear] ?? {}, placeId);
