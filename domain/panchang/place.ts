import { z } from 'zod';
import { INDIA_ZONE } from '../core/clock';
import { pointSchema } from '../geo/distance';

/** Where on earth a day is reckoned. */
export const siteSchema = pointSchema.extend({
  /** An IANA time zone. */
  zone: z.string().min(1),
});
export type Site = z.infer<typeof siteSchema>;

/** The city of an almanac, whose sunrise decides which day keeps a tithi. */
export const calendarPlaceSchema = siteSchema.extend({
  name: z.string(),
  localNames: z.array(z.string()).default([]),
});
export type CalendarPlace = z.infer<typeof calendarPlaceSchema>;

/** Where the user is. It decides the date, sunrise, sunset and the times for eating. */
export const homePlaceSchema = calendarPlaceSchema.extend({
  /** Null for a location with no known town nearby. */
  name: z.string().nullable(),
  source: z.enum(['device', 'town']),
});
export type HomePlace = z.infer<typeof homePlaceSchema>;

export const MUMBAI: CalendarPlace = {
  name: 'Mumbai',
  localNames: ['मुंबई', 'મુંબઈ', 'ಮುಂಬೈ', 'மும்பை'],
  lat: 19.076,
  lon: 72.8777,
  zone: INDIA_ZONE,
};
