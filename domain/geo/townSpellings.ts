import { foldSpelling } from '../core/phonetic';

/** From the strictest to the loosest. */
export type Spelling = 'sound' | 'consonants' | 'unvoiced';

const unvoicedLetters: Record<string, string> = { g: 'k', j: 'c', s: 'c', d: 't', b: 'p' };
const single = (letters: string) => letters.replace(/(.)\1+/g, '$1');

/**
 * The keys under which a name is found. Vowels are what scripts and old spellings disagree on
 * (अजमेर, Ajmer), and Tamil also writes k and g, t and d, p and b with one letter each.
 */
export function spell(name: string): Record<Spelling, string> {
  // The fold would write "mb" as "nb", and then "Mum" would not begin "Mumbai".
  const letters = foldSpelling(name.replace(/m(?=[bp])/gi, 'm '))
    .replace(/^sri (?=.)/, '')
    // English leaves out the glide of નડિયાદ, Nadiad.
    .replace(/iy/g, 'i')
    .replace(/[^a-z]/g, '');
  const consonants = single(
    letters.slice(0, 1).replace(/[aeiou]/, 'a') +
      letters
        .slice(1)
        .replace(/m(?=[bp])/g, 'n')
        .replace(/[aeiouyh]/g, ''),
  );
  return {
    sound: letters.replace(/(...)a$/, '$1'),
    consonants,
    unvoiced: single(consonants.replace(/./g, (letter) => unvoicedLetters[letter] ?? letter)),
  };
}
