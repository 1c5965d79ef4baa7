import { create } from 'zustand';

import { listTexts, type LibraryEntry } from '@domain/jinvani/library';
import type { CataloguePage, TextHead } from '@domain/jinvani/published';

interface OnPhone {
  pages: readonly CataloguePage[];
  saved: readonly TextHead[];
}

export type Transfer = { fraction: number } | { error: unknown };

interface Library extends OnPhone {
  /** Of every sect. Undefined until the phone's store has been read. */
  entries: LibraryEntry[] | undefined;
  /** Grows whenever `entries` changes. */
  revision: number;
  /** By text id. */
  transfers: Partial<Record<string, Transfer>>;
}

export const useLibraryStore = create<Library>(() => ({
  pages: [],
  saved: [],
  entries: undefined,
  revision: 0,
  transfers: {},
}));

export function updateLibrary(changes: Partial<OnPhone>): void {
  useLibraryStore.setState((library) => {
    const { pages, saved } = { ...library, ...changes };
    const published = pages.flatMap((page) => page.entries);
    return { pages, saved, entries: listTexts(published, saved), revision: library.revision + 1 };
  });
}

export function noteTransfer(textId: string, transfer: Transfer | undefined): void {
  useLibraryStore.setState(({ transfers }) => ({
    transfers: { ...transfers, [textId]: transfer },
  }));
}
