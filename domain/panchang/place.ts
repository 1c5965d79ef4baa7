import { z } from 'zod';
import { INDIA_ZONE } from '../core/time';

/** Where on earth a day is reckoned. */
export const siteSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** An IANA time zone. */
  zone: z.string().min(1),
});
export type Site = z.infer<typeof siteSchema>;

/** The city of an almanac, whose sunrise decides which day keeps a tithi. */
export const calendarPlaceSchema = siteSchema.extend({ name: z.string() });
export type CalendarPlace = z.infer<typeof calendarPlaceSchema>;

/** Where the user is. It decides the date, sunrise, sunset and the times for eating. */
export const homePlaceSchema = siteSchema.extend({
  name: z.string().nullable(),
  source: z.enum(['device', 'town']),
});
export type HomePlace = z.infer<typeof homePlaceSchema>;

export const MUMBAI: Site = { lat: 19.076, lon: 72.8777, zone: INDIA_ZONE };
