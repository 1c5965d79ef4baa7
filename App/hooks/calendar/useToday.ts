import { useClockReading } from '@/hooks/useNow';
import { phoneZone } from '@/services/calendar/whereabouts';
import { useCalendarStore } from '@/state/calendarStore';
import type { CivilDay } from '@domain/panchang/civilDay';
import { wallClock } from '@domain/panchang/zone';

export const useHomePlace = () => useCalendarStore((store) => store.homePlace);

/** The civil date at the user's place. It turns at midnight while the app is open. */
export function useToday(): CivilDay {
  const zone = useHomePlace()?.zone;
  return useClockReading((now) => wallClock(now, zone ?? phoneZone()).day);
}
