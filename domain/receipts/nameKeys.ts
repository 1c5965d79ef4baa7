import { plainName } from '../money/donor';

const KEY_MAX = 20;

const lettersOf = (name: string): string[] => Array.from(name).slice(0, KEY_MAX);

/** What to look for in `nameKeys`, given what the treasurer typed. */
export const nameKeyOf = (typed: string): string => lettersOf(plainName(typed)).join('').trim();

/** Firestore has no text search, so a name is stored as its beginnings from each of its words. */
export function nameKeysOf(...names: (string | null)[]): string[] {
  const keys = names.flatMap((name) =>
    plainName(name ?? '')
      .split(' ')
      .map((_, index, words) => lettersOf(words.slice(index).join(' ')))
      .flatMap((letters) => letters.map((_, last) => letters.slice(0, last + 1).join(''))),
  );
  return [...new Set(keys.map((key) => key.trim()))];
}
