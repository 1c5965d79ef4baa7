import { Refusal } from '@domain/core/refusal';
import type { Sect } from '@domain/core/sects';
import {
  CATALOGUE_ID,
  catalogueHeads,
  cataloguePageId,
  cataloguePages,
  type CataloguePage,
} from '@domain/jinvani/published';
import { isForSect } from '@domain/jinvani/text';

import { isOnline, useConnection } from '@/state/connectionStore';
import { updateLibrary, useLibraryStore } from '@/state/libraryStore';
import { useReadingLists } from '@/state/readingStore';

import { readDocument } from '../firebase/documents';
import { keepCataloguePage, restoreLibrary } from './phoneCopies';
import { setSaved } from './texts';

async function downloadPage(id: string): Promise<CataloguePage> {
  const page = await readDocument(cataloguePages, id);
  if (!page) throw new Refusal('unavailable', 'jinvani:error.incomplete');
  // On a full phone the page still serves until the app closes.
  await keepCataloguePage(page).catch(console.warn);
  return page;
}

/** Costs one read while nothing has changed. */
export async function refreshCatalogue(): Promise<void> {
  const [head] = await Promise.all([readDocument(catalogueHeads, CATALOGUE_ID), restoreLibrary()]);
  const kept = useLibraryStore.getState().pages;
  const pages = await Promise.all(
    (head?.pageVersions ?? []).map((version, index) => {
      const id = cataloguePageId(index);
      return kept.find((page) => page.id === id && page.version === version) ?? downloadPage(id);
    }),
  );
  if (pages.some((page) => !kept.includes(page))) updateLibrary({ pages });
}

/** Fetches the operator's corrections, and any text that joined the daily paath while offline. */
export async function refreshCopies(sect: Sect): Promise<void> {
  for (const entry of useLibraryStore.getState().entries ?? []) {
    if (!isOnline(useConnection.getState())) return;
    const isAwaited =
      entry.keptIn === 'online' && useReadingLists.getState().paath.includes(entry.id);
    if ((entry.isOutdated || isAwaited) && isForSect(entry, sect)) await setSaved(entry.id, true);
  }
}
