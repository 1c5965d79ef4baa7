import { getCalendars } from 'expo-localization';

import { device } from '@/services/outside';
import { useCalendarStore } from '@/state/calendarStore';
import { Refusal } from '@domain/core/refusal';
import { INDIA_ZONE } from '@domain/core/time';
import { distanceKm, type Point } from '@domain/geo/distance';
import { homePlaceAt } from '@domain/panchang/homePlace';

/** Over this distance sunset moves by about ten seconds. */
const MOVED_KM = 4;

export const phoneZone = (): string => getCalendars()[0].timeZone ?? INDIA_ZONE;

function settleAt(point: Point): void {
  useCalendarStore.setState({ homePlace: homePlaceAt(point, phoneZone(), Date.now()) });
}

export async function takeLocationAsHome(): Promise<void> {
  const answer = await device().locator.locate({ ask: true });
  if (answer.status === 'found') return settleAt(answer);
  throw answer.status === 'denied'
    ? new Refusal('permission-denied', 'calendar:error.locationDenied')
    : new Refusal('unavailable', 'calendar:error.locationUnavailable');
}

/** A pilgrim's sunset is that of where they are now. A town that the user chose stays as it is. */
export async function followLocation(): Promise<void> {
  if (useCalendarStore.getState().homePlace?.source !== 'device') return;
  const answer = await device().locator.locate({ ask: false });
  const { homePlace } = useCalendarStore.getState();
  if (answer.status !== 'found' || homePlace?.source !== 'device') return;
  // A phone can learn its new zone after its new position, and times are read against its clock.
  if (distanceKm(homePlace, answer) > MOVED_KM || homePlace.zone !== phoneZone()) settleAt(answer);
}
