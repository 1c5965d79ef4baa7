import type { SacredText, TextDetails, Verse } from '../text';

type Named = 'id' | 'title' | 'titleLatin' | 'aliases' | 'category' | 'sect' | 'language';
type Optional = 'author' | 'authorNative' | 'century' | 'recension';
type ShelfDetails = Pick<TextDetails, Named> & Partial<Pick<TextDetails, Optional>>;

/** Verses without meanings, with a blank line between one and the next. */
export const plainVerses = (body: string): Verse[] =>
  body
    .trim()
    .split('\n\n')
    .map((text) => ({ text, meaning: null }));

export const explained = (text: string, meaning: Record<'en' | 'hi' | 'gu', string>): Verse => ({
  text: text.trim(),
  meaning,
});

export function shelfText(details: ShelfDetails, verses: Verse[]): SacredText {
  return {
    author: null,
    authorNative: null,
    century: null,
    recension: null,
    ...details,
    script: 'devanagari',
    numbering: 'continuous',
    credit: null,
    modelWrittenMeanings: verses.some((verse) => verse.meaning !== null),
    sections: [{ title: null, verses }],
  };
}
