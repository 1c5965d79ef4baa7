import type { LibraryEntry } from '@domain/jinvani/library';
import { isForSect } from '@domain/jinvani/text';

import { setSaved } from '@/services/jinvani/texts';
import { useLibraryStore } from '@/state/libraryStore';
import { setInPaath, useReadingLists } from '@/state/readingStore';
import { useSect } from '@/state/settingsStore';

/** Whatever its sect, since a shared link can open any text. */
export const useEntry = (textId: string): LibraryEntry | undefined =>
  useLibraryStore(({ entries }) => entries?.find(({ id }) => id === textId));

export function useTransfer(textId: string): { fraction?: number; error?: unknown } {
  return useLibraryStore(({ transfers }) => transfers[textId]) ?? {};
}

/** Saving a text on the phone, and having it in the daily paath, which saves it too. */
export function useTextKeeping({ id, keptIn }: LibraryEntry) {
  const { fraction, error } = useTransfer(id);
  return {
    isBusy: fraction !== undefined,
    error,
    setSaved: (isSaved: boolean) => void setSaved(id, isSaved),
    isInPaath: useReadingLists(({ paath }) => paath.includes(id)),
    setInPaath(isIn: boolean) {
      setInPaath(id, isIn);
      if (isIn && keptIn === 'online') void setSaved(id, true);
    },
  };
}

/** Texts saved before a change of sect are in no list, but still take room. */
export function useOtherSectsCopies() {
  const sect = useSect();
  const entries = useLibraryStore((library) => library.entries) ?? [];
  const copies = entries.filter((entry) => entry.keptIn === 'saved' && !isForSect(entry, sect));
  return {
    exist: copies.length > 0,
    remove: () => copies.forEach(({ id }) => void setSaved(id, false)),
  };
}
