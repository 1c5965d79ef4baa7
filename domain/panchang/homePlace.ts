import { HOUR } from '../core/clock';
import { type Point, distanceKm } from '../geo/distance';
import { nearestTown } from '../geo/nearestTown';
import type { HomePlace } from './place';
import { zoneOffset } from './zone';

const NEARBY_KM = 50;

/** Names a position, and gives it the zone of the clock that its user will read times against. */
export function homePlaceAt({ lat, lon }: Point, phoneZone: string, now: number): HomePlace {
  const town = nearestTown({ lat, lon });
  const position = { lat, lon, source: 'device' } as const;
  if (distanceKm(town, position) > NEARBY_KM) {
    return { ...position, name: null, localNames: [], zone: phoneZone };
  }
  // A town just over a border can be an hour off. Any more, and the phone is still on home time.
  const apart = Math.abs(zoneOffset(town.zone, now) - zoneOffset(phoneZone, now));
  const zone = apart > HOUR ? town.zone : phoneZone;
  return { ...position, name: town.name, localNames: town.localNames, zone };
}
