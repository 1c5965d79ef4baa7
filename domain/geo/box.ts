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

/** In the order in which the box queries compare them. */
export const edgesOf = (box: Box): number[] => [box.south, box.north, box.west, box.east];
