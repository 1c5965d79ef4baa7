import type { Point } from './distance';
import indiaTable from './tables/indiaTowns.table.json';
import worldTable from './tables/worldCities.table.json';
import type { Town } from './town';
import { remoteness } from './townReach';
import { readTownRow } from './townTable';

/** The town that a point is in, or else the one whose edge is nearest, anywhere in the world. */
export function nearestTown(point: Point): Town {
  return [...indiaTable.rows, ...worldTable.rows]
    .map(readTownRow)
    .map(({ town, people }) => ({ town, away: remoteness(point, town, people) }))
    .reduce((best, next) => (next.away < best.away ? next : best)).town;
}
