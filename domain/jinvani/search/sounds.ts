import { foldSpelling } from '../../core/phonetic';

/** An inner `a` is left out, since नवकार has one where `navkar` has none. */
export const wordSounds = (text: string): string[] =>
  foldSpelling(text).replace(/\Ba/g, '').split(' ').filter(Boolean);

/**
 * A line as one run of sounds, since Sanskrit joins its words and people part them by ear. A
 * visarga is typed as `h` or not at all, and an anusvara as `m` or `n`.
 */
export const lineSound = (text: string): string =>
  foldSpelling(text)
    .replace(/[^a-gi-z]+/g, '')
    .replace(/m/g, 'n')
    .replace(/(.)\1+/g, '$1');

const voiceless: Record<string, string> = { g: 'k', j: 'c', d: 't', b: 'p' };

/** Tamil has one letter for k and g, one for t and d, and one for p and b. */
export const withoutVoicing = (sound: string): string =>
  sound.replace(/[gjdb]/g, (letter) => voiceless[letter] ?? letter);

/** What is left of a line's sound however its vowels were typed. */
export const consonantsOf = (sound: string): string =>
  withoutVoicing(sound.replace(/[aeiouy]+/g, ''));
