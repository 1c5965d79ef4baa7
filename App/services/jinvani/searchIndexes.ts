import type { LibraryEntry } from '@domain/jinvani/library';
import { firstLetters, TitleIndex } from '@domain/jinvani/search/titleIndex';
import { VerseIndex } from '@domain/jinvani/search/verseIndex';
import { versesOf } from '@domain/jinvani/text';

import { textOnPhone } from './texts';

const SLICE = 150;

/** Lets the keyboard's events through. */
const pause = () => new Promise((resume) => setTimeout(resume));

async function inSlices<Item>(
  items: readonly Item[],
  work: (slice: Item[], start: number) => void,
) {
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await pause();
    work(items.slice(start, start + SLICE), start);
  }
}

export async function indexTitles(entries: readonly LibraryEntry[]): Promise<TitleIndex> {
  const index = new TitleIndex();
  await inSlices(entries, (slice) => index.add(slice));
  if (entries.length > SLICE) {
    for (const letter of firstLetters) await pause().then(() => index.find(letter));
  }
  return index;
}

export async function indexVerses(entries: readonly LibraryEntry[]): Promise<VerseIndex> {
  const index = new VerseIndex();
  for (const { id } of entries.filter(({ keptIn }) => keptIn !== 'online')) {
    const text = await textOnPhone(id);
    if (text) await inSlices(versesOf(text), (slice, start) => index.add(text, start + 1, slice));
  }
  return index;
}
