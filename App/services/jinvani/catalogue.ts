import { Refusal } from '@domain/core/refusal';
import type { Sect } from '@domain/core/sects';
import type { LibraryEntry } from '@domain/jinvani/library';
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

import { isUnreachable } from '../failures';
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

function isDue(entry: LibraryEntry): boolean {
  const transfer = useLibraryStore.getState().transfers[entry.id];
  // One is under way, or has failed for a cause that trying again will not cure.
  if (transfer && !('error' in transfer && isUnreachable(transfer.error))) return false;
  if (entry.keptIn === 'online') return useReadingLists.getState().paath.includes(entry.id);
  return entry.isOutdated;
}

/** Fetches the operator's corrections, and any text that joined the daily paath while offline. */
export async function refreshCopies(sect: Sect): Promise<void> {
  const tried = new Set<string>();
  while (isOnline(useConnection.getState())) {
    const due = useLibraryStore
      .getState()
      .entries?.find((entry) => !tried.has(entry.id) && isForSect(entry, sect) && isDue(entry));
    if (!due) return;
    tried.add(due.id);
    await setSaved(due.id, true);
  }
}
