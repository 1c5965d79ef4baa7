import { z } from 'zod';

import {
  excerptSchema,
  isSamePlace,
  placeSchema,
  type Excerpt,
  type Place,
} from '@domain/jinvani/recital';

import { createStoredState } from '@/services/storage/storedState';

const MAX_PLACES = 500;

const lastPlaceSchema = placeSchema.extend({ label: z.string(), inPaath: z.boolean() });
export type LastPlace = z.infer<typeof lastPlaceSchema>;

/** Where each text was left, the latest first. It is written often, so it is stored apart. */
export const useLastPlaces = createStoredState({
  name: 'lastPlaces',
  scope: 'device',
  schema: z.object({ places: z.array(lastPlaceSchema) }),
  initial: { places: [] },
});

/** Texts that are read straight through share one place, so those already finished begin afresh. */
export function rememberPlace(place: LastPlace, readWith: string[]): void {
  useLastPlaces.setState(({ places }) => ({
    places: [place, ...places.filter(({ textId }) => !readWith.includes(textId))].slice(
      0,
      MAX_PLACES,
    ),
  }));
}

export const useReadingLists = createStoredState({
  name: 'readingLists',
  scope: 'device',
  schema: z.object({ bookmarks: z.array(excerptSchema), paath: z.array(z.string()) }),
  initial: { bookmarks: [], paath: [] },
});

export const useIsBookmarked = (place: Place): boolean =>
  useReadingLists(({ bookmarks }) => bookmarks.some((mark) => isSamePlace(mark, place)));

export function addBookmark(bookmark: Excerpt): void {
  useReadingLists.setState(({ bookmarks }) => ({
    bookmarks: [bookmark, ...bookmarks.filter((mark) => !isSamePlace(mark, bookmark))],
  }));
}

export function removeBookmark(place: Place): void {
  useReadingLists.setState(({ bookmarks }) => ({
    bookmarks: bookmarks.filter((mark) => !isSamePlace(mark, place)),
  }));
}

export function setInPaath(textId: string, isIn: boolean): void {
  useReadingLists.setState(({ paath }) => ({
    paath: paath.filter((id) => id !== textId).concat(isIn ? textId : []),
  }));
}

export function swapInPaath(one: string, other: string): void {
  useReadingLists.setState(({ paath }) => ({
    paath: paath.map((id) => (id === one ? other : id === other ? one : id)),
  }));
}
