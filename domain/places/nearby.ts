import { boxAround, frameBetween, type Box } from '../geo/box';
import { distanceKm, type Point } from '../geo/distance';
import type { Place, PlaceType } from './place';

export const NEAR_KM = 25;
export const WIDE_KM = 100;
const FIRST_RADIUS_KM = 2;
/** With fewer places than this found so far, the area is thinly served and the box grows fast. */
const FEW_PLACES = 15;

export const templeSects = ['digambar', 'shwetambar'] as const;

export interface PlaceFilter {
  type: PlaceType | null;
  sect: (typeof templeSects)[number] | null;
}

/** Every approved place in the box around a circle, corners included. */
export interface Survey {
  centre: Point;
  radiusKm: number;
  places: Place[];
}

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
  /** Where to extend the survey for more rows, or null when the whole range has been read. */
  nextRadiusKm: number | null;
}

export const emptySurvey = (centre: Point): Survey => ({ centre, radiusKm: 0, places: [] });

const byDistance = (centre: Point, places: Place[]): NearbyPlace[] =>
  places
    .map((place) => ({ place, distanceKm: distanceKm(centre, place) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);

function grownRadius({ radiusKm, places }: Survey): number {
  if (radiusKm === 0) return FIRST_RADIUS_KM;
  if (radiusKm >= NEAR_KM) return radiusKm + NEAR_KM;
  return Math.ceil(radiusKm * (places.length < FEW_PLACES ? 4 : 1.5));
}

export function nearbyPlaces(survey: Survey, { type, sect }: PlaceFilter): Nearby {
  const matches = byDistance(
    survey.centre,
    survey.places.filter(
      (place) => (!type || place.type === type) && (!sect || place.sect === sect),
    ),
  );
  const nearestKm = matches[0]?.distanceKm ?? Infinity;
  const widened = survey.radiusKm >= NEAR_KM && nearestKm > NEAR_KM;
  const rangeKm = widened ? WIDE_KM : NEAR_KM;
  // A place in a corner of the box waits, since a nearer one may lie just outside an edge.
  const radiusKm = Math.min(survey.radiusKm, rangeKm);
  return {
    rows: matches.filter((row) => row.distanceKm <= radiusKm),
    radiusKm,
    widened,
    nextRadiusKm: radiusKm < rangeKm ? Math.min(grownRadius(survey), rangeKm) : null,
  };
}

/**
 * Reads only what the larger box adds. Each box is read in full, because a limit would cut it by
 * latitude and not by distance.
 */
export async function extendSurvey(
  survey: Survey,
  radiusKm: number,
  readBox: (box: Box) => Promise<Place[]>,
): Promise<Survey> {
  const { centre } = survey;
  const outer = boxAround(centre, radiusKm);
  const boxes =
    survey.radiusKm > 0 ? frameBetween(boxAround(centre, survey.radiusKm), outer) : [outer];
  const added = await Promise.all(boxes.map((box) => readBox(box)));
  // A trust that moved its pin between two reads turns up twice.
  const places = new Map([...survey.places, ...added.flat()].map((place) => [place.id, place]));
  return { centre, radiusKm, places: [...places.values()] };
}
