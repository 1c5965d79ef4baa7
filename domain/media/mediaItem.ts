import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';
import { storageKeySchema } from '../storage/keys';

export const mediaKinds = ['audio', 'video'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const mediaItemSchema = z.object({
  id: idSchema,
  kind: z.enum(mediaKinds),
  title: z.string(),
  storageKey: storageKeySchema,
  durationSec: z.int().nonnegative(),
  publishedAt: instantSchema,
});
export type MediaItem = z.infer<typeof mediaItemSchema>;
export const mediaItems = defineCollection('mediaItems', mediaItemSchema);

/** `4:05`, or `1:04:05` for a discourse. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = Math.floor(totalSeconds) % 60;
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}
