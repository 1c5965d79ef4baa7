import { useCalendarStore } from '@/state/calendarStore';
import { useLanguage, useSect } from '@/state/settingsStore';
import type { Reckoning } from '@domain/panchang/lunarMonth';
import { MUMBAI, type CalendarPlace } from '@domain/panchang/place';
import { traditionFor, type TraditionId } from '@domain/panchang/traditions';

/** Null for a Shwetambar who has not chosen one yet. */
export function useTradition(): TraditionId | null {
  return traditionFor(
    useSect(),
    useCalendarStore((store) => store.tradition),
  );
}

export const useCalendarPlace = (): CalendarPlace =>
  useCalendarStore((store) => store.calendarPlace) ?? MUMBAI;

export function useReckoning(): Reckoning {
  const language = useLanguage();
  const chosen = useCalendarStore((store) => store.reckoning);
  return chosen ?? (language === 'hi' || language === 'en' ? 'purnimanta' : 'amanta');
}
