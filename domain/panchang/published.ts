import { z } from 'zod';
import { defineCollection, idSchema } from '../core/collections';
import { translatedSchema } from '../core/languages';
import { pakshas } from './tithi';
import { traditionIds } from './traditions';

export const traditionIdSchema = z.enum(traditionIds);

/** In the order in which the observances of one day are listed. */
export const observanceKinds = [
  'parv',
  'kalyanak',
  'parva_tithi',
  'acharya_tithi',
  'muni_tithi',
] as const;
export type ObservanceKind = (typeof observanceKinds)[number];

/** The operator's word on which tithi a tradition keeps on a date. */
export const publishedDaySchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  tradition: traditionIdSchema,
  paksha: z.enum(pakshas),
  tithi: z.int().min(1).max(15),
  nakshatra: z.int().min(1).max(27).nullable(),
  /** Amanta, with Chaitra as 1. Null leaves the computed month. */
  jainMonth: z.int().min(1).max(12).nullable(),
});
export type PublishedDay = z.infer<typeof publishedDaySchema>;

/** How many days from its computed date a row may put an observance. Sanghs can be a month apart. */
export const FURTHEST_MOVE = 45;

export const LONGEST_OBSERVANCE_DAYS = 35;

/** Moves the computed observance with its `observanceId`, or adds one that the tables lack. */
export const publishedObservanceSchema = z.object({
  id: idSchema,
  observanceId: idSchema,
  date: z.iso.date(),
  tradition: traditionIdSchema,
  kind: z.enum(observanceKinds),
  title: translatedSchema,
  /** Null leaves the computed length, or one day. */
  days: z.int().min(1).max(LONGEST_OBSERVANCE_DAYS).nullable(),
});
export type PublishedObservance = z.infer<typeof publishedObservanceSchema>;

export interface PublishedRows {
  days: readonly PublishedDay[];
  observances: readonly PublishedObservance[];
}

/** One malformed row must not cost a phone the rest of the year's corrections. */
const soundRows = <Row>(row: z.ZodType<Row>) =>
  z.array(row.nullable().catch(null)).transform((rows) => rows.flatMap((one) => one ?? []));

/** All that is published for a tradition in a civil year, so that a phone reads it as one document. */
export const almanacYearSchema = z.object({
  id: idSchema,
  tradition: traditionIdSchema,
  year: z.int(),
  days: soundRows(publishedDaySchema),
  observances: soundRows(publishedObservanceSchema),
});

export const calendarDays = defineCollection('calendarDays', publishedDaySchema);
export const observances = defineCollection('observances', publishedObservanceSchema);
export const almanacYears = defineCollection('almanacYears', almanacYearSchema);
