import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY, INDIA_ZONE, MINUTE } from '../core/clock';
import { type CivilDay, cyclic } from './civilDay';

const INDIA_OFFSET = 330 * MINUTE;

/** How far the zone's clocks are ahead of UTC, in milliseconds. NaN for an unknown zone. */
export function zoneOffset(zone: string, instant: number): number {
  // India's clocks have not changed since 1945. Skipping Intl saves its set-up at launch, and
  // some releases of Hermes on iOS know this zone under only one of its two names.
  if (zone === INDIA_ZONE || zone === 'Asia/Calcutta') return INDIA_OFFSET;
  return tzOffset(zone, new Date(instant)) * MINUTE;
}

/** What the calendar and the clock on a wall in the zone show at an instant. */
export function wallClock(instant: number, zone: string): { day: CivilDay; minutes: number } {
  const local = instant + zoneOffset(zone, instant);
  return { day: Math.floor(local / DAY), minutes: Math.floor(cyclic(local, DAY) / MINUTE) };
}

/** The instant at which the zone's clocks show `minutes` past midnight on a day. */
export function instantAt(day: CivilDay, minutes: number, zone: string): number {
  const local = day * DAY + minutes * MINUTE;
  return local - zoneOffset(zone, local - zoneOffset(zone, local));
}
