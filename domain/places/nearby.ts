import { z } from 'zod';

import { boxAround, frameBetween, type Box } from '../geo/box';
import { distanceKm, type Point } from '../geo/distance';
import { placeSchema, type Place, type PlaceType } from './place';

export const NEAR_KM = 25;
const WIDE_KM = 100;
/** Rings are read unasked until the list is this long. */
export const FIRST_ROWS = 30;
/** With fewer places than this found so far, the area is thinly served and the box grows fast. */
const FEW_PLACES = 15;

export const templeSects = ['digambar', 'shwetambar'] as const;

export interface PlaceFilter {
  type: PlaceType | 'all';
  sect: (typeof templeSects)[number] | 'all';
}

/** The approved places that the box around a circle adds to the box before it, corners included. */
export const ringSchema = z.object({ radiusKm: z.number(), places: z.array(placeSchema) });
export type Ring = z.infer<typeof ringSchema>;

export const spanSchema = z.object({ fromKm: z.number(), toKm: z.number() });
export type Span = z.infer<typeof spanSchema>;

export const firstSpan: Span = { fromKm: 0, toKm: 2 };

export interface NearbyPlace {
  place: Place;
  distanceKm: number;
}

export interface Nearby {
  /** Every match within `radiusKm`, nearest first. */
  rows: NearbyPlace[];
  radiusKm: number;
  /** Nothing matched within 25 km, so the range is 100 km. */
  widened: boolean;
  /** What to read for more rows, or null when the whole range has been read. */
  next: Span | null;
}

function grownRadius(radiusKm: number, placesRead: number): number {
  if (radiusKm >= NEAR_KM) return radiusKm + NEAR_KM;
  return Math.ceil(radiusKm * (placesRead < FEW_PLACES ? 4 : 1.5));
}

export function nearbyPlaces(centre: Point, rings: Ring[], { type, sect }: PlaceFilter): Nearby {
  const places = rings.flatMap((ring) => ring.places);
  // A trust that moved its pin between two reads turns up twice.
  const matches = [...new Map(places.map((place) => [place.id, place])).values()]
    .filter(
      (place) => (type === 'all' || place.type === type) && (sect === 'all' || place.sect === sect),
    )
    .map((place) => ({ place, distanceKm: distanceKm(centre, place) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const readKm = rings.at(-1)?.radiusKm ?? 0;
  const widened = readKm >= NEAR_KM && (matches[0]?.distanceKm ?? Infinity) > NEAR_KM;
  const rangeKm = widened ? WIDE_KM : NEAR_KM;
  // A place in a corner of the box waits, since a nearer one may lie just outside an edge.
  const radiusKm = Math.min(readKm, rangeKm);
  const toKm = Math.min(grownRadius(readKm, places.length), rangeKm);
  return {
    rows: matches.filter((row) => row.distanceKm <= radiusKm),
    radiusKm,
    widened,
    next: readKm < rangeKm ? { fromKm: readKm, toKm } : null,
  };
}

/** Each box is read in full, because a limit would cut it by latitude and not by distance. */
export async function readRing(
  centre: Point,
  { fromKm, toKm }: Span,
  readBox: (box: Box) => Promise<Place[]>,
): Promise<Ring> {
  const outer = boxAround(centre, toKm);
  const boxes = fromKm > 0 ? frameBetween(boxAround(centre, fromKm), outer) : [outer];
  const found = await Promise.all(boxes.map((box) => readBox(box)));
  return { radiusKm: toKm, places: found.flat() };
}
