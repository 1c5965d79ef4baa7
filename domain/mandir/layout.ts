import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

export const backgroundIds = ['marble', 'golden', 'hills', 'lamps'] as const;
export type BackgroundId = (typeof backgroundIds)[number];

/** Height over width. Both are fixed, so a layout looks the same on any phone. */
export const CANVAS_SHAPE = 1.15;
export const IDOL_SHAPE = 1.45;

export const SMALLEST_IDOL = 0.18;
export const LARGEST_IDOL = 0.66;

const fraction = z.number().min(0).max(1);

/** `x` and `y` are the idol's centre, and `scale` its width, as fractions of the canvas. */
const placedIdolSchema = z.object({
  idolId: z.string(),
  x: fraction,
  y: fraction,
  scale: fraction,
});
export type PlacedIdol = z.infer<typeof placedIdolSchema>;

export const layoutSchema = z.object({
  backgroundId: z.enum(backgroundIds),
  /** From back to front. Each Tirthankar stands at most once. */
  idols: z.array(placedIdolSchema).max(24),
});
export type Layout = z.infer<typeof layoutSchema>;

/** Stored under its user's id. */
export const mandirLayouts = defineCollection(
  'mandirLayouts',
  layoutSchema.extend({ id: idSchema }),
);

export const emptyLayout: Layout = { backgroundId: 'marble', idols: [] };

export const idolIdOf = (tirthankar: { number: number }): string => `jina-${tirthankar.number}`;
