import { z } from 'zod';
import { nearestPosition, type PlacedVerse, verseAt } from './numbering';
import { countVerses, type SacredText } from './text';

/** A place is a verse, never a scroll offset, so it holds at any size and in any script. */
export const placeSchema = z.object({ textId: z.string(), position: z.int() });
export type Place = z.infer<typeof placeSchema>;

/** A place with its verse's number and one of its lines, so that a list of them opens no text. */
export const excerptSchema = placeSchema.extend({ label: z.string(), line: z.string() });
export type Excerpt = z.infer<typeof excerptSchema>;

export const isSamePlace = (one: Place, other: Place): boolean =>
  one.textId === other.textId && one.position === other.position;

/** An opening row stands at its text's first verse, and a closing row at its last. */
export interface RecitalRow {
  kind: 'opening' | 'verse' | 'closing';
  text: SacredText;
  verse: PlacedVerse;
}

export const excerptOf = ({ text, verse }: RecitalRow): Excerpt => ({
  textId: text.id,
  position: verse.position,
  label: verse.label,
  line: verse.text.replace(/\n[^]*/, ''),
});

/** One text, or several read straight through, as numbered rows. A row is made only when asked for. */
export class Recital {
  readonly texts: readonly SacredText[];
  readonly rowCount: number;
  private readonly spans: { text: SacredText; opening: number; closing: number }[];

  constructor(texts: readonly SacredText[]) {
    let rows = 0;
    this.texts = texts;
    this.spans = texts.map((text) => {
      const opening = rows;
      rows += countVerses(text) + 2;
      return { text, opening, closing: rows - 1 };
    });
    this.rowCount = rows;
  }

  rowAt(index: number): RecitalRow {
    const span = this.spans.find(({ closing }) => index <= closing);
    const verse = span && verseAt(span.text, nearestPosition(span.text, index - span.opening));
    if (!span || !verse) throw new RangeError(`The recital has no row ${index}`);
    const kind = index === span.opening ? 'opening' : index === span.closing ? 'closing' : 'verse';
    return { kind, text: span.text, verse };
  }

  /** A text's first verse is shown under its title. */
  indexOf({ textId, position }: Place): number {
    const span = this.spans.find(({ text }) => text.id === textId);
    if (!span) return 0;
    const nearest = nearestPosition(span.text, position);
    return span.opening + (nearest === 1 ? 0 : nearest);
  }
}
