import { useMutation } from '@tanstack/react-query';

import { shareIcsFile, shareToWhatsApp } from '@/services/calendar/sharing';
import type { Almanac } from '@domain/panchang/almanac';
import type { Observance } from '@domain/panchang/observances/schedule';

import { useCalendarWords } from './useCalendarWords';

export const useWhatsAppSharing = () => useMutation({ mutationFn: shareToWhatsApp });

export function useIcsSharing(almanac: Almanac) {
  const { t, title, lunarDate } = useCalendarWords();
  const name = t('ofTradition', { tradition: t(`tradition.${almanac.tradition}`) });
  return useMutation({
    mutationFn: (observances: readonly Observance[]) =>
      shareIcsFile(name, observances, (observance) => ({
        title: title(observance),
        description: `${lunarDate(almanac.day(observance.from))}\n${name}`,
      })),
  });
}
