import { toLatinDigits } from '../core/digits';
import { countVerses, type SacredText, type Verse } from './text';

type NumberedText = Pick<SacredText, 'sections' | 'numbering'>;

export interface PlacedVerse extends Verse {
  /** Counts from 1 through the whole text. Places and bookmarks are positions. */
  position: number;
  /** The number that a printed book gives it: `17`, or `2.5` where each section counts afresh. */
  label: string;
  sectionTitle: string | null;
  opensSection: boolean;
}

export function verseAt(text: NumberedText, position: number): PlacedVerse | null {
  let offset = position - 1;
  for (const [index, section] of text.sections.entries()) {
    const verse = section.verses[offset];
    if (verse) {
      const label = text.numbering === 'bySection' ? `${index + 1}.${offset + 1}` : `${position}`;
      return { ...verse, position, label, sectionTitle: section.title, opensSection: offset === 0 };
    }
    offset -= section.verses.length;
  }
  return null;
}

export interface ContentsLine {
  title: string | null;
  first: number;
  last: number;
}

export function contentsOf(text: NumberedText): ContentsLine[] {
  let last = 0;
  return text.sections.map(({ title, verses }) => {
    const first = last + 1;
    last += verses.length;
    return { title, first, last };
  });
}

/** A stored place or a link may point past the end of a text that has since been corrected. */
export const nearestPosition = (text: NumberedText, position: number): number =>
  Math.min(Math.max(Math.trunc(position) || 1, 1), countVerses(text));

/** Reads `17` or `2.5` (section and verse), in any of the scripts' digits. */
export function findTypedVerse(text: NumberedText, typed: string): number | null {
  const match = /^(?:(\d+)\s*[.,:/\s-]\s*)?(\d+)\.?$/.exec(toLatinDigits(typed).trim());
  if (!match) return null;
  const range = match[1]
    ? contentsOf(text)[Number(match[1]) - 1]
    : { first: 1, last: countVerses(text) };
  if (!range) return null;
  const position = range.first + Number(match[2]) - 1;
  return position >= range.first && position <= range.last ? position : null;
}
