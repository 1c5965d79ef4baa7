import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { MINUTE } from '@domain/core/time';
import type { LibraryEntry } from '@domain/jinvani/library';
import { isForSect } from '@domain/jinvani/text';

import { refreshCatalogue, refreshCopies } from '@/services/jinvani/catalogue';
import { restoreLibrary } from '@/services/jinvani/phoneCopies';
import { useIsOnline } from '@/state/connectionStore';
import { useLibraryStore } from '@/state/libraryStore';
import { useReadingLists } from '@/state/readingStore';
import { useSect } from '@/state/settingsStore';

export type Library = ReadonlyMap<string, LibraryEntry>;

/**
 * The texts of the user's sect and of all sects, by id and in order. Every list, search and
 * bookmark goes through this, so none can show another sect's text.
 */
export function useLibrary(): Library | undefined {
  const sect = useSect();
  const entries = useLibraryStore((library) => library.entries);
  useEffect(() => void restoreLibrary(), []);
  return useMemo(() => {
    const own = entries?.filter((entry) => isForSect(entry, sect));
    return own && new Map(own.map((entry) => [entry.id, entry]));
  }, [entries, sect]);
}

/** Looks for new texts and corrections. What is on the phone shows meanwhile. */
export function useLibraryRefresh() {
  const sect = useSect();
  const check = useQuery({
    queryKey: ['jinvani', 'catalogue'],
    queryFn: () => refreshCatalogue().then(() => null),
    staleTime: 30 * MINUTE,
  });
  const isOnline = useIsOnline();
  const checkedAt = check.dataUpdatedAt;
  useEffect(() => {
    if (checkedAt && isOnline) void refreshCopies(sect);
  }, [checkedAt, isOnline, sect]);
  return check;
}

export function usePaath(library: Library | undefined): LibraryEntry[] | undefined {
  const ids = useReadingLists((lists) => lists.paath);
  return useMemo(() => library && ids.flatMap((id) => library.get(id) ?? []), [ids, library]);
}

/** Rows from the phone as a list that a pull refreshes. It never waits for the network. */
export function useLibraryList<Row>(rows: Row[] | undefined) {
  return { data: rows, error: null, refetch: useLibraryRefresh().refetch };
}
