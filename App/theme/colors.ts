import type { ColorName } from '@domain/look/palettes';

export * from '@domain/look/palettes';

/** A meaning, as a text colour on its own ground. */
export const tones = {
  brand: { ink: 'brand', ground: 'tint' },
  good: { ink: 'good', ground: 'goodTint' },
  caution: { ink: 'caution', ground: 'cautionTint' },
  bad: { ink: 'bad', ground: 'badTint' },
  info: { ink: 'info', ground: 'infoTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;
