import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { LibraryEntry } from '@domain/jinvani/library';
import type { Excerpt } from '@domain/jinvani/recital';

import { indexTitles, indexVerses } from '@/services/jinvani/searchIndexes';
import { useLibraryStore } from '@/state/libraryStore';
import { useSect } from '@/state/settingsStore';

import { useLibrary, useLibraryRefresh, type Library } from './useLibrary';

const MOST_OF_A_KIND = 40;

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

export interface Search {
  /** Texts first and then verses. An empty query gives the library from its start. */
  find(query: string, most: number): Hit[];
  /** False while something is still being indexed. */
  isComplete: boolean;
}

/** Searches the names of all texts, and the verses of those on the phone. It needs no network. */
export function useSearch(): Search {
  const library = useLibrary();
  useLibraryRefresh();
  const titles = useIndex('titles', library, indexTitles);
  const verses = useIndex('verses', library, indexVerses);
  return useMemo(() => {
    const hitsIn = (textId: string, excerpt: Excerpt | null): Hit[] => {
      const entry = library?.get(textId);
      return entry ? [{ entry, excerpt }] : [];
    };
    function find(query: string, most: number): Hit[] {
      const ids = query ? (titles?.find(query) ?? []) : [...(library?.keys() ?? [])];
      const texts = ids.slice(0, Math.min(most, MOST_OF_A_KIND)).flatMap((id) => hitsIn(id, null));
      const excerpts = verses?.find(query, Math.min(most - texts.length, MOST_OF_A_KIND)) ?? [];
      return [...texts, ...excerpts.flatMap((excerpt) => hitsIn(excerpt.textId, excerpt))];
    }
    return { find, isComplete: titles !== undefined && verses !== undefined };
  }, [library, titles, verses]);
}
