import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from './distance';

/** Holds its south and west edges but not the other two, so neighbours share no point. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The smallest box that holds the circle. It is not wrapped at the date line, far from any trust. */
export function boxAround({ lat, lon }: Point, radiusKm: number): Box {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const halfHeight = angle / RADIANS_PER_DEGREE;
  const spread = Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE);
  const halfWidth = spread < 1 ? Math.asin(spread) / RADIANS_PER_DEGREE : 360;
  return {
    south: lat - halfHeight,
    north: lat + halfHeight,
    west: lon - halfWidth,
    east: lon + halfWidth,
  };
}

/** The four strips that `outer` adds around `inner`. */
export const frameBetween = (inner: Box, outer: Box): Box[] => [
  { ...outer, north: inner.south },
  { ...outer, south: inner.north },
  { ...inner, west: outer.west, east: inner.west },
  { ...inner, west: inner.east, east: outer.east },
];

const STRIPS_EACH_SIDE = 3;

/**
 * Strips that cover what a circle adds around the box of a smaller one. They narrow to the north
 * and south, so that they overreach it by under a sixth of its radius, and not by a box's two fifths.
 */
export function stripsToCircle(centre: Point, boxKm: number, radiusKm: number): Box[] {
  const [, , ...beside] = frameBetween(boxAround(centre, boxKm), boxAround(centre, radiusKm));
  // Even steps in the square of the distance put every strip's corner equally far out.
  const step = (radiusKm ** 2 - boxKm ** 2) / STRIPS_EACH_SIDE;
  const edge = (strip: number) => boxAround(centre, Math.sqrt(boxKm ** 2 + step * strip));

  function chordAt(lat: number) {
    const [here, there] = [centre.lat * RADIANS_PER_DEGREE, lat * RADIANS_PER_DEGREE];
    const cosine =
      (Math.cos(radiusKm / EARTH_RADIUS_KM) - Math.sin(here) * Math.sin(there)) /
      (Math.cos(here) * Math.cos(there));
    const halfWidth = Math.abs(cosine) < 1 ? Math.acos(cosine) / RADIANS_PER_DEGREE : 360;
    return { west: centre.lon - halfWidth, east: centre.lon + halfWidth };
  }

  const aboveAndBelow = Array.from({ length: STRIPS_EACH_SIDE }, (_, strip) => {
    const [near, far] = [edge(strip), edge(strip + 1)];
    return [
      { south: near.north, north: far.north, ...chordAt(near.north) },
      { south: far.south, north: near.south, ...chordAt(near.south) },
    ];
  });
  return [...beside, ...aboveAndBelow.flat()];
}

/** In the order in which the box queries compare them. */
export const edgesOf = (box: Box): number[] => [box.south, box.north, box.west, box.east];
