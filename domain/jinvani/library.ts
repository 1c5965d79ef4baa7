import type { CatalogueEntry, TextHead } from './published';
import { consonantsOf, lineSound } from './search/sounds';
import { shelf } from './shelf';
import {
  countVerses,
  hasMeanings,
  type SacredText,
  type TextLabel,
  type Verse,
  versesOf,
} from './text';

export interface LibraryEntry extends TextLabel {
  /** Where the reader finds it. A shelf text stays `shelf` when the operator corrects it. */
  keptIn: 'shelf' | 'saved' | 'online';
  /** Of the edition that would open now. */
  version: string;
  verseCount: number;
  /** The operator has published another edition than the one on this phone. */
  isOutdated: boolean;
}

export const onShelf = (id: string): SacredText | undefined => shelf.find((text) => text.id === id);

// Hermes's localeCompare crosses into the platform for each pair, which takes seconds for a catalogue.
const byLatinTitle = (one: TextLabel, other: TextLabel): number =>
  one.titleLatin.toLowerCase() < other.titleLatin.toLowerCase() ? -1 : 1;

/** A shelf text's id stands for one sect's wording, whatever a later edition of it is marked with. */
export function withShelfSect<Text extends TextLabel>(text: Text): Text {
  const original = onShelf(text.id);
  return original ? { ...text, sect: original.sect, recension: original.recension } : text;
}

/** The shelf in its own order, then all other texts by title. The catalogue's names prevail. */
export function listTexts(
  published: readonly CatalogueEntry[],
  saved: readonly TextHead[],
): LibraryEntry[] {
  const entries = new Map<string, LibraryEntry>();
  for (const text of shelf) {
    const edition = { version: 'shelf', verseCount: countVerses(text) };
    entries.set(text.id, { ...text, ...edition, keptIn: 'shelf', isOutdated: false });
  }
  for (const head of saved) {
    const keptIn = entries.get(head.id)?.keptIn ?? 'saved';
    entries.set(head.id, { ...head, keptIn, isOutdated: false });
  }
  for (const entry of published) {
    const { keptIn, version, verseCount } = entries.get(entry.id) ?? { ...entry, keptIn: 'online' };
    const isOutdated = version !== entry.version;
    entries.set(entry.id, { ...entry, keptIn, version, verseCount, isOutdated });
  }
  const all = [...entries.values()];
  return [
    ...all.slice(0, shelf.length).map(withShelfSect),
    ...all.slice(shelf.length).sort(byLatinTitle),
  ];
}

const outlineOf = (verse: Verse): string => consonantsOf(lineSound(verse.text));

/** An operator's edition of a shelf text keeps the shelf's meaning for each verse that they share. */
export function withShelfMeanings(text: SacredText): SacredText {
  const original = onShelf(text.id);
  if (!original?.modelWrittenMeanings || hasMeanings(text)) return text;
  const meanings = new Map(versesOf(original).map((verse) => [outlineOf(verse), verse.meaning]));
  const sections = text.sections.map(({ title, verses }) => ({
    title,
    verses: verses.map((verse) => ({ ...verse, meaning: meanings.get(outlineOf(verse)) ?? null })),
  }));
  return { ...text, sections, modelWrittenMeanings: hasMeanings({ sections }) };
}
