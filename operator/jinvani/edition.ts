import { createHash } from 'node:crypto';

import type { Edition, StoredSection } from '@domain/jinvani/published';
import { countVerses, textDetailsSchema, type SacredText, type Verse } from '@domain/jinvani/text';

// Far below Firestore's 1 MiB, so that one document arrives in time on a weak network.
const SECTION_BYTES = 64_000;

export const hashOf = (content: unknown): string =>
  createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12);

export const bytesOf = (content: unknown): number => Buffer.byteLength(JSON.stringify(content));

function cut(verses: Verse[]): Verse[][] {
  const pieces: Verse[][] = [];
  let room = 0;
  for (const verse of verses) {
    const bytes = bytesOf(verse);
    if (bytes > room) {
      pieces.push([]);
      room = SECTION_BYTES;
    }
    pieces.at(-1)?.push(verse);
    room -= bytes;
  }
  return pieces;
}

function storedSectionsOf(text: SacredText): StoredSection[] {
  return text.sections.flatMap((section) =>
    cut(section.verses).map((verses, piece) => {
      const content = {
        title: section.title,
        continues: piece > 0,
        verses: verses.map((verse) => verse.text),
        meanings: Object.fromEntries(
          verses.flatMap(({ meaning }, index) => (meaning ? [[index, meaning]] : [])),
        ),
      };
      return { id: `${text.id}_${hashOf(content)}`, ...content };
    }),
  );
}

export function editionOf(text: SacredText): Edition {
  const sections = storedSectionsOf(text);
  const details = { ...textDetailsSchema.parse(text), sectionIds: sections.map(({ id }) => id) };
  const size = { verseCount: countVerses(text), bytes: bytesOf([details, sections]) };
  return { head: { ...details, ...size, version: hashOf(details) }, sections };
}
