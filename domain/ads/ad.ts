import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { DAY, instantSchema } from '../core/time';
import { pictureSchema } from '../places/photo';
import { contactSchema } from './contact';

export const TITLE_MAX = 60;
export const BODY_MAX = 500;
export const AD_DAYS = 30;
export const AD_LIFE = AD_DAYS * DAY;

export const adCategories = ['shop', 'food', 'services', 'education', 'travel', 'other'] as const;
export const adStatuses = ['pending', 'approved', 'rejected', 'expired'] as const;
export type AdStatus = (typeof adStatuses)[number];

// The rules count UTF-16 units, as `length` does.
const fitsIn = (most: number) => (text: string) => text.length <= most;

/** What the poster writes. */
export const adTextSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'ads:error.titleMissing')
    .refine(fitsIn(TITLE_MAX), 'ads:error.titleTooLong'),
  body: z
    .string()
    .trim()
    .min(1, 'ads:error.bodyMissing')
    .refine(fitsIn(BODY_MAX), 'ads:error.bodyTooLong'),
  category: z.enum(adCategories),
  city: z.string().min(1, 'ads:error.cityMissing'),
  contact: contactSchema,
});
export type AdText = z.infer<typeof adTextSchema>;

/** No stricter than the rules, or one odd ad would stop the operator's whole list. */
export const adSchema = adTextSchema.extend({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  contact: z.string(),
  status: z.enum(adStatuses),
  submittedAt: z.number(),
  // Only the server writes these, so a new ad lacks them.
  image: pictureSchema.nullable().default(null),
  reason: z.string().nullable().default(null),
  expiresAt: instantSchema.nullable().default(null),
});
export type Ad = z.infer<typeof adSchema>;
export const ads = defineCollection('ads', adSchema);

/** Towns share names, so an ad's city carries its state. */
export const cityOf = (town: { name: string; region: string }): string =>
  `${town.name}, ${town.region}`;

/** An ad has expired on the minute, however late the sweep is. */
export const statusAt = ({ status, expiresAt }: Ad, now: number): AdStatus =>
  status === 'approved' && (expiresAt ?? 0) <= now ? 'expired' : status;
