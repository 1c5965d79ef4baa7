import { z } from 'zod';

import { boxAround, frameBetween, stripsToCircle, type Box } from '../geo/box';
import { distanceKm, type Point } from '../geo/distance';
import { placeSchema, type Place, type PlaceType } from './place';

export const NEAR_KM = 25;
const WIDE_KM = 100;
/** The box around this circle is the largest that has no corner beyond the near range. */
const INNER_BOX_KM = NEAR_KM / Math.SQRT2;
/** Rings are read unasked until the list is this long. */
export const FIRST_ROWS = 30;
/** With fewer places than this found so far, the area is thinly served and the box grows fast. */
const FEW_PLACES = 15;

export const templeSects = ['digambar', 'shwetambar'] as const;

export interface PlaceFilter {
  type: PlaceType | 'all';
  sect: (typeof templeSects)[number] | 'all';
}

/** The approved places that were read to reach a radius, some of them beyond it. */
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
  if (radiusKm >= NEAR_KM) return radiusKm * 2;
  const grown = Math.ceil(radiusKm * (placesRead < FEW_PLACES ? 4 : 1.5));
  return grown > INNER_BOX_KM ? NEAR_KM : grown;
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

/** A box's corners serve the next ring. The last ring of a range has no next, so it leaves them out. */
function boxesOf(centre: Point, { fromKm, toKm }: Span): Box[] {
  if (fromKm === 0) return [boxAround(centre, toKm)];
  if (toKm === NEAR_KM || toKm === WIDE_KM) return stripsToCircle(centre, fromKm, toKm);
  const readInFull = boxAround(centre, fromKm === NEAR_KM ? INNER_BOX_KM : fromKm);
  return frameBetween(readInFull, boxAround(centre, toKm));
}

/** Each box is read in full, because a limit would cut it by latitude and not by distance. */
export async function readRing(
  centre: Point,
  span: Span,
  readBox: (box: Box) => Promise<Place[]>,
): Promise<Ring> {
  const found = await Promise.all(boxesOf(centre, span).map((box) => readBox(box)));
  return { radiusKm: span.toKm, places: found.flat() };
}
