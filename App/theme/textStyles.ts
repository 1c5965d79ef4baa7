import type { Script } from '@domain/core/scripts';

import type { Face } from './typefaces';

/** Text that is already large grows less, as it does under Android's and iOS's own scaling. */
export const textStyles = {
  display: { size: 28, face: 'heading', maxScale: 1.3 },
  title: { size: 22, face: 'heading', maxScale: 1.5 },
  heading: { size: 18, face: 'heading', maxScale: 1.75 },
  body: { size: 15, face: 'regular', maxScale: 2 },
  strong: { size: 15, face: 'strong', maxScale: 2 },
  caption: { size: 13, face: 'regular', maxScale: 2 },
  label: { size: 13, face: 'strong', maxScale: 2 },
  tiny: { size: 11, face: 'strong', maxScale: 1.15 },
  reading: { size: 20, face: 'reading', maxScale: 2 },
} as const satisfies Record<string, { size: number; face: Face; maxScale: number }>;
export type TextVariant = keyof typeof textStyles;

// Less than this clips vowel marks.
const leading: Record<Script, { controls: number; reading: number }> = {
  latin: { controls: 1.47, reading: 1.7 },
  devanagari: { controls: 1.6, reading: 1.8 },
  gujarati: { controls: 1.6, reading: 1.8 },
  tamil: { controls: 1.6, reading: 1.8 },
  kannada: { controls: 1.7, reading: 1.9 },
};

export const leadingOf = (script: Script, face: Face): number =>
  leading[script][face === 'reading' ? 'reading' : 'controls'];
