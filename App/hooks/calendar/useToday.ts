import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { phoneZone } from '@/services/calendar/whereabouts';
import { useCalendarStore } from '@/state/calendarStore';
import { MINUTE } from '@domain/core/time';
import type { CivilDay } from '@domain/panchang/civilDay';
import { wallClock } from '@domain/panchang/zone';

// A single timer for midnight would be late after the phone has slept or its clock was reset.
function onEachMinute(check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    check();
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  tick();
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const useHomePlace = () => useCalendarStore((store) => store.homePlace);

/** The civil date at the user's place. It turns at midnight while the app is open. */
export function useToday(): CivilDay {
  const zone = useHomePlace()?.zone;
  return useSyncExternalStore(onEachMinute, () => wallClock(Date.now(), zone ?? phoneZone()).day);
}

/** The start of the present minute. */
export const useNow = (): number =>
  useSyncExternalStore(onEachMinute, () => Math.floor(Date.now() / MINUTE) * MINUTE);
