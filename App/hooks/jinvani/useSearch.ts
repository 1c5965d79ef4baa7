import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { LibraryEntry } from '@domain/jinvani/library';
import type { Excerpt } from '@domain/jinvani/recital';

import { indexTitles, indexVerses } from '@/services/jinvani/searchIndexes';
import { useLibraryStore } from '@/state/libraryStore';
import { useSect } from '@/state/settingsStore';

import { useLibrary, useLibraryRefresh, type Library } from './useLibrary';

const MOST_HITS = 40;

export interface Hit {
  entry: LibraryEntry;
  /** Null when the text's name or author matched. */
  excerpt: Excerpt | null;
}

function useIndex<Index>(
  name: string,
  library: Library | undefined,
  build: (entries: LibraryEntry[]) => Promise<Index>,
): Index | undefined {
  const revision = useLibraryStore((store) => store.revision);
  return useQuery({
    queryKey: ['jinvani', name, useSect(), revision],
    queryFn: () => build([...(library?.values() ?? [])]),
    enabled: library !== undefined,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  }).data;
}

/** Searches the names of all texts, and the verses of those on the phone. It needs no network. */
export function useSearch(query: string): { hits: Hit[]; isComplete: boolean } {
  const library = useLibrary();
  useLibraryRefresh();
  const titles = useIndex('titles', library, indexTitles);
  const verses = useIndex('verses', library, indexVerses);
  const hits = useMemo(() => {
    const hitsIn = (textId: string, excerpt: Excerpt | null): Hit[] => {
      const entry = library?.get(textId);
      return entry ? [{ entry, excerpt }] : [];
    };
    return [
      ...(titles?.find(query).slice(0, MOST_HITS) ?? []).flatMap((id) => hitsIn(id, null)),
      ...(verses?.find(query, MOST_HITS) ?? []).flatMap((found) => hitsIn(found.textId, found)),
    ];
  }, [library, query, titles, verses]);
  return { hits, isComplete: titles !== undefined && verses !== undefined };
}
