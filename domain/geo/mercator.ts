import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from './distance';

/** A position on the Web Mercator square: 0 to 1 from its west and north edges. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const project = ({ lat, lon }: Point): WorldPoint => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
});

export const unproject = ({ x, y }: WorldPoint): Point => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
  lon: (x - 0.5) * 360,
});

/** The length on the ground of the square's whole width, at this latitude. */
export const worldWidthKm = (lat: number): number =>
  2 * Math.PI * EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
