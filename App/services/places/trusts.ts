import { Refusal } from '@domain/core/refusal';
import { edgesOf, type Box } from '@domain/geo/box';
import { MAX_CATEGORIES, type DonationCategory } from '@domain/places/donationCategory';
import { MAX_FACILITIES, type Facility } from '@domain/places/facility';
import type { Photo } from '@domain/places/photo';
import { places, type Place } from '@domain/places/place';
import {
  categoriesOfPlace,
  facilitiesOfPlace,
  photosOfPlace,
  placesInBox,
} from '@domain/places/queries';

import { readDocument } from '../firebase/documents';
import type { Cursor, RowPage } from '../firebase/pages';
import { readPage } from '../firebase/queries';

const PLACES_PER_PAGE = 200;
const PHOTOS_PER_PAGE = 12;

/** To a devotee, what the rules hide is simply not there. */
export function hiddenAsMissing(error: unknown): null {
  if (error instanceof Refusal && error.kind === 'permission-denied') return null;
  throw error;
}

export const readPlace = (placeId: string): Promise<Place | null> =>
  readDocument(places, placeId).catch(hiddenAsMissing);

export async function readPlacesIn(box: Box, after: Cursor | null = null): Promise<Place[]> {
  const values = ['approved', ...edgesOf(box)];
  const { rows, next } = await readPage(placesInBox, values, PLACES_PER_PAGE, after);
  return next ? [...rows, ...(await readPlacesIn(box, next))] : rows;
}

export const readCategories = async (placeId: string): Promise<DonationCategory[]> =>
  (await readPage(categoriesOfPlace, [placeId], MAX_CATEGORIES)).rows;

export const readFacilities = async (placeId: string): Promise<Facility[]> =>
  (await readPage(facilitiesOfPlace, [placeId], MAX_FACILITIES)).rows;

export const readPhotos = (placeId: string, after: Cursor | null): Promise<RowPage<Photo>> =>
  readPage(photosOfPlace, [true, placeId], PHOTOS_PER_PAGE, after);
