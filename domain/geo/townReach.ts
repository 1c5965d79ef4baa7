import { distanceKm, type Point } from './distance';

/** Roughly how far a town's streets run from its middle: 11 km for Jaipur, 1.5 km for Palitana. */
const reachKm = (people: number) => Math.max(1, Math.sqrt(people) / 150);

/** Kilometres beyond a town's edge; inside it, from 0 at the edge to -1 at the middle. */
export function remoteness(point: Point, middle: Point, people: number): number {
  const distance = distanceKm(point, middle);
  const reach = reachKm(people);
  return distance < reach ? distance / reach - 1 : distance - reach;
}
