import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { INDIA_ZONE, instantSchema } from '../core/time';
import type { Place } from './place';

export const postKinds = ['notice', 'news', 'event'] as const;
export type PostKind = (typeof postKinds)[number];

export const postSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  kind: z.enum(postKinds),
  title: z.string(),
  body: z.string(),
  startsAt: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
  publishedAt: instantSchema,
  /** See `eventOverAt`. */
  overAt: instantSchema.nullable(),
  // The rest is `copiedFromPlace`.
  visible: z.boolean(),
  placeName: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Post = z.infer<typeof postSchema>;
export const posts = defineCollection('posts', postSchema);

/**
 * What each post repeats of its trust, so that neither a rule nor Home has to look the trust up.
 * The server rewrites these whenever the trust's status, name or position changes.
 */
export const copiedFromPlace = (
  place: Place,
): Pick<Post, 'visible' | 'placeName' | 'lat' | 'lon'> => ({
  visible: place.status === 'approved',
  placeName: place.name,
  lat: place.lat,
  lon: place.lon,
});

/** When an event stops being listed as coming up. One with no stated end lasts out its day. */
export function eventOverAt({
  startsAt,
  endsAt,
}: Pick<Post, 'startsAt' | 'endsAt'>): number | null {
  if (startsAt === null) return null;
  return endsAt ?? endOfDay(startsAt, { in: tz(INDIA_ZONE) }).getTime();
}
