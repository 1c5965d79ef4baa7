import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';

/** A stored image, with enough to lay it out and sketch it before it arrives. */
export const pictureSchema = z.object({
  storageKey: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  blurhash: z.string(),
});
export type Picture = z.infer<typeof pictureSchema>;

export const photoSchema = pictureSchema.extend({
  id: idSchema,
  placeId: idSchema,
  createdAt: instantSchema,
  /** Kept by the server: true only while the trust is approved. */
  visible: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;
export const photos = defineCollection('photos', photoSchema);
