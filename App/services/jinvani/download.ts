import { Refusal } from '@domain/core/refusal';
import { texts, textSections, type Edition, type StoredSection } from '@domain/jinvani/published';

import { readDocument } from '../firebase/documents';
import { readSavedSection } from './phoneCopies';

// More at once would share a weak network so thinly that each runs out of time.
const SECTIONS_AT_ONCE = 4;

async function fetchSection(textId: string, id: string): Promise<StoredSection> {
  const section = (await readSavedSection(textId, id)) ?? (await readDocument(textSections, id));
  // The operator corrected the text during the download.
  if (!section) throw new Refusal('unavailable', 'jinvani:error.incomplete');
  return section;
}

/** Asks the server only for the sections that the phone does not have. */
export async function downloadEdition(
  textId: string,
  onProgress: (fraction: number) => void,
): Promise<Edition> {
  const head = await readDocument(texts, textId);
  if (!head) throw new Refusal('not-found', 'common:error.notFound');
  const sections: StoredSection[] = [];
  while (sections.length < head.sectionIds.length) {
    const ids = head.sectionIds.slice(sections.length, sections.length + SECTIONS_AT_ONCE);
    sections.push(...(await Promise.all(ids.map((id) => fetchSection(textId, id)))));
    onProgress(sections.length / head.sectionIds.length);
  }
  return { head, sections };
}
