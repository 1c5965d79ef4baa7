import { toLatinDigits } from '../core/digits';
import { distanceKm, type Point } from '../geo/distance';

/** Wide enough for a desert district, and still catches swapped numbers or another city. */
export const PIN_WITHIN_KM = 150;

const degrees =
  /^(\d{1,2}(?:\.\d+)?) ?(?:° ?(?:(\d{1,2}(?:\.\d+)?) ?['′’] ?(?:(\d{1,2}(?:\.\d+)?) ?["″”] ?)?)?)?[NE]?$/i;

/** `26.9205`, `26,9205`, `26.9205° N` or `26°55'13.8"N`. All of India is north and east. */
export function readDegrees(typed: string): number | null {
  const text = toLatinDigits(typed).trim().replace(',', '.');
  const [, whole, minutes = 0, seconds = 0] = degrees.exec(text) ?? [];
  return whole ? Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600 : null;
}

/** A latitude and a longitude, as a maps app copies them. */
export function readPosition(typed: string): Point | null {
  const halves = toLatinDigits(typed)
    .replace(/[()]/g, '')
    .trim()
    // The longitude begins at a number of degrees, and never at one of minutes or seconds.
    .split(/[,;\s]+(?=\d{1,2}(?:\.\d+(?![\d'′’"″”])|°))/);
  const [lat, lon, extra] = halves.map(readDegrees);
  return lat && lon && extra === undefined ? { lat, lon } : null;
}

export const formatPosition = ({ lat, lon }: Point): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

const isAroundIndia = ({ lat, lon }: Point): boolean => lat > 6 && lat < 38 && lon > 68 && lon < 98;

/** Where a trust's pin goes: its pincode's `area`, unless it gives a position near there. */
export function pinOf(area: Point | null, position: Point | null): Point | null {
  // New pincodes are in no table, and must not keep a trust out.
  if (!area) return position && isAroundIndia(position) ? position : null;
  const { lat, lon } = position ?? area;
  return distanceKm(area, { lat, lon }) <= PIN_WITHIN_KM ? { lat, lon } : null;
}
